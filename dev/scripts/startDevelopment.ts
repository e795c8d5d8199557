import {PassThrough} from 'node:stream';
import concurrently from 'concurrently';

import {findMediaAddress, isJanusInstalled} from '../janus/janusProcess';
import {moderatorHandle, password} from '../seed/users.json';
import {exitWithError} from './commands';
import {
  DEVELOPMENT_STACK,
  getDevelopmentEnvironment,
  getPort,
} from './environment';
import {ROOT_DIRECTORY} from './paths';
import {
  buildVideoRoom,
  getServerCommands,
  prepareStorage,
  seedEmptyDatabase,
} from './stack';

const {previewPort, janusPort} = DEVELOPMENT_STACK;
const serverCommands = getServerCommands(DEVELOPMENT_STACK);

const COMMANDS = {
  ...serverCommands,
  api: `${serverCommands.api} --reload`,
  metro: `react-native start --port ${getPort('METRO_PORT', 8081)} --no-interactive`,
  preview: `vite dev/preview --port ${previewPort} --strictPort`,
  janus: `tsx dev/janus/main.ts ${janusPort}`,
};

const findJanusProblem = (): string | undefined => {
  if (!isJanusInstalled()) {
    return 'Janus is not installed';
  }
  if (!findMediaAddress()) {
    return 'Janus needs a network interface with an IPv4 address';
  }
  return undefined;
};

/** Returns the processes to start: all that can run, if none is requested. */
const selectProcessNames = (requestedNames: string[]): string[] => {
  const knownNames = Object.keys(COMMANDS);
  const unknownName = requestedNames.find(name => !knownNames.includes(name));
  if (unknownName) {
    exitWithError(
      `Unknown process "${unknownName}"; expected any of: ${knownNames.join(', ')}.`,
    );
  }
  const names = requestedNames.length > 0 ? requestedNames : knownNames;
  const janusProblem = names.includes('janus') && findJanusProblem();
  if (janusProblem) {
    console.warn(`Video calls are unavailable: ${janusProblem}.`);
    return names.filter(name => name !== 'janus');
  }
  return names;
};

/**
 * Prints until Ctrl-C. Each process then receives SIGINT from both the terminal
 * and concurrently, and gunicorn logs the second one as a crash.
 */
const createOutputStream = (): PassThrough => {
  const stream = new PassThrough();
  stream.pipe(process.stdout);
  process.once('SIGINT', () => stream.unpipe().resume());
  return stream;
};

const startProcesses = (names: string[], env: NodeJS.ProcessEnv): void => {
  const processes = Object.entries(COMMANDS)
    .filter(([name]) => names.includes(name))
    .map(([name, command]) => ({name, command, env}));
  const {result} = concurrently(processes, {
    cwd: ROOT_DIRECTORY,
    killOthersOn: 'failure',
    outputStream: createOutputStream(),
    padPrefix: true,
    prefixColors: ['auto'],
  });
  // concurrently has already printed which process failed.
  result.catch(() => {
    process.exitCode = 1;
  });
};

const processNames = selectProcessNames(process.argv.slice(2));
const environment = getDevelopmentEnvironment();

prepareStorage(DEVELOPMENT_STACK, environment);
seedEmptyDatabase(environment);
buildVideoRoom();
console.log(
  `Sign in as elifokur@example.com or ${moderatorHandle}@example.com (moderator) with the password ${password}.`,
);
startProcesses(processNames, environment);
