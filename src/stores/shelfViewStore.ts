import type {ShelfSort} from '../services/api/generated/types.gen';
import {createPersistedStore} from './createPersistedStore';

type ShelfView = {layout: 'grid' | 'list'; sort: ShelfSort};

export const useShelfViewStore = createPersistedStore<ShelfView>({
  name: 'shelfView',
  version: 1,
  initialState: {layout: 'grid', sort: 'recent'},
});
