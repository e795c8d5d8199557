import {spawnSync, type SpawnSyncOptions} from 'node:child_process';
import {existsSync} from 'node:fs';

import {PYTHON_PATH, ROOT_DIRECTORY} from './paths';

/** Makes `runCommand` return the standard output instead of printing it. */
export const CAPTURE_OUTPUT: SpawnSyncOptions = {
  stdio: ['ignore', 'pipe', 'inherit'],
  maxBuffer: Infinity,
};

export const exitWithError = (message: string): never => {
  console.error(message);
  process.exit(1);
};

/** Runs `command` to completion and ends this process if it fails. */
export const runCommand = (
  command: string,
  args: string[],
  options: SpawnSyncOptions = {},
): string => {
  const {error, status, stdout} = spawnSync(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    ...options,
  });
  if (error) {
    exitWithError(`Cannot run ${command}: ${error.message}`);
  }
  const capturedOutput = stdout?.toString() ?? '';
  if (status !== 0) {
    process.stderr.write(capturedOutput);
    process.exit(status ?? 1);
  }
  return capturedOutput;
};

/** Like `runCommand`, with the interpreter of the server's environment. */
export const runPython = (
  args: string[],
  options: SpawnSyncOptions = {},
): string => {
  if (!existsSync(PYTHON_PATH)) {
    exitWithError(
      "The server's packages are missing: run `poetry -C server install`.",
    );
  }
  return runCommand(PYTHON_PATH, args, options);
};
