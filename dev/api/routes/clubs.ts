import type {Routes} from '../types';

export const clubsRoutes: Routes = {};
