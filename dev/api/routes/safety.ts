import type {Routes} from '../types';

export const safetyRoutes: Routes = {};
