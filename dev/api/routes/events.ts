import type {Routes} from '../types';

export const eventsRoutes: Routes = {};
