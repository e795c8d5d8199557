// Recreates the end-to-end data, then serves it. Usage: tsx startApi.ts catalog|seed
import path from 'node:path';

import {runCommand, runPython} from '../../dev/scripts/commands';
import {
  buildVideoRoom,
  deleteStorage,
  getServerCommands,
  prepareStorage,
  seedEmptyDatabase,
} from '../../dev/scripts/stack';
import {E2E_ENVIRONMENT, E2E_STACK} from './stack';

const CATALOG_PATH = path.join(__dirname, 'catalog.csv');

const env = {...process.env, ...E2E_ENVIRONMENT};

deleteStorage(E2E_STACK, env);
prepareStorage(E2E_STACK, env);
if (process.argv[2] === 'seed') {
  seedEmptyDatabase(env);
} else {
  runPython(['-m', 'flask', 'catalog', 'import', CATALOG_PATH], {env});
}
buildVideoRoom();

const {api} = getServerCommands(E2E_STACK);
runCommand(`${api} --log-level warning`, [], {env, shell: true});
