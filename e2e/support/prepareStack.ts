// Recreates the end-to-end data. Usage: tsx prepareStack.ts catalog|seed
import path from 'node:path';

import {
  buildVideoRoom,
  deleteStorage,
  prepareStorage,
  seedEmptyDatabase,
} from '../../dev/scripts/stack';
import {E2E_ENVIRONMENT, E2E_STACK, runFlask} from './stack';

const environment = {...process.env, ...E2E_ENVIRONMENT};

deleteStorage(E2E_STACK, environment);
prepareStorage(E2E_STACK, environment);
buildVideoRoom();

if (process.argv[2] === 'seed') {
  seedEmptyDatabase(environment);
} else {
  runFlask('catalog', 'import', path.join(__dirname, 'catalog.csv'));
}
