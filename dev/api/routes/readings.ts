import type {Routes} from '../types';

export const readingsRoutes: Routes = {};
