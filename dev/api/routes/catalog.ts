import type {Routes} from '../types';

export const catalogRoutes: Routes = {};
