import type {Routes} from '../types';

export const booksRoutes: Routes = {};
