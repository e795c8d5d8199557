import type {Routes} from '../types';

export const videoRoutes: Routes = {};
