import type {Routes} from '../types';

export const moderationRoutes: Routes = {};
