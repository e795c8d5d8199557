import type {Routes} from '../types';

export const usersRoutes: Routes = {};
