import type {ShelfImport} from '../../../src/services/api/generated/types.gen';
import {buildShelfImport} from '../fixtures/imports';
import {findRecord, toPage} from '../responses';
import type {Routes} from '../types';

const addShelfImport = (shelfImports: ShelfImport[]): ShelfImport => {
  const shelfImport = buildShelfImport({state: 'matching'});
  shelfImports.push(shelfImport);
  return shelfImport;
};

export const importsRoutes: Routes = {
  createShelfImport: ({records}) => addShelfImport(records.shelfImports),
  createIsbnImport: ({records}) => addShelfImport(records.shelfImports),
  listShelfImports: ({records}) => toPage(records.shelfImports),
  getShelfImport: ({path, records}) =>
    findRecord(records.shelfImports, path.importId),
  deleteShelfImport: ({path, records}) => {
    records.shelfImports = records.shelfImports.filter(
      ({id}) => id !== path.importId,
    );
  },
  listShelfImportRows: ({query, records}) =>
    toPage(
      records.shelfImportRows.filter(
        row => row.status === query?.status || row.outcome === query?.outcome,
      ),
    ),
  setShelfImportRowBook: () => undefined,
  confirmShelfImport: ({path, records}) => {
    const shelfImport = findRecord(records.shelfImports, path.importId);
    shelfImport.state = 'applying';
    return shelfImport;
  },
  exportShelf: () => 'Title,Authors',
};
