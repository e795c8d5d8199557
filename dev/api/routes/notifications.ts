import type {Routes} from '../types';

export const notificationsRoutes: Routes = {};
