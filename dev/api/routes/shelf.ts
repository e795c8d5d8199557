import type {Routes} from '../types';

export const shelfRoutes: Routes = {};
