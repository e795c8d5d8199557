import {execFile} from 'node:child_process';
import path from 'node:path';
import {promisify} from 'node:util';

import {
  DEVELOPMENT_STACK,
  getLocalUrl,
  getPort,
  getStackEnvironment,
  type Stack,
} from '../../dev/scripts/environment';
import {DATA_DIRECTORY, PYTHON_PATH} from '../../dev/scripts/paths';

const apiPort = getPort('E2E_API_PORT', 8100);
const databaseUrl = new URL(DEVELOPMENT_STACK.databaseUrl);
databaseUrl.pathname += '_e2e';

/** Shares the PostgreSQL and Redis servers with development, but no data. */
export const E2E_STACK: Stack = {
  apiHost: '127.0.0.1',
  apiPort,
  previewPort: getPort('E2E_PREVIEW_PORT', apiPort + 1),
  mailPort: getPort('E2E_MAIL_PORT', apiPort + 3),
  janusPort: getPort('E2E_JANUS_PORT', apiPort + 4),
  databaseUrl: databaseUrl.href,
  redisKeyPrefix: `${DEVELOPMENT_STACK.redisKeyPrefix}_e2e`,
  dataDirectory: path.join(DATA_DIRECTORY, 'e2e'),
};

export const E2E_ENVIRONMENT = getStackEnvironment(E2E_STACK);
export const API_URL = getLocalUrl(E2E_STACK.apiPort);
export const PREVIEW_URL = getLocalUrl(E2E_STACK.previewPort);

/** Runs a command of the server's CLI on the end-to-end database. */
export const runFlask = async (...args: string[]): Promise<void> => {
  await promisify(execFile)(PYTHON_PATH, ['-m', 'flask', ...args], {
    env: {...process.env, ...E2E_ENVIRONMENT},
  });
};
