import type {Routes} from '../types';

export const importsRoutes: Routes = {};
