import type {Routes} from '../types';

export const pollsRoutes: Routes = {};
