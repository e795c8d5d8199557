import type {Routes} from '../types';

export const photosRoutes: Routes = {};
