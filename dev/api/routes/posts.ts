import type {Routes} from '../types';

export const postsRoutes: Routes = {};
