import {mkdirSync, rmSync} from 'node:fs';
import path from 'node:path';

import {runCommand, runPython} from './commands';
import {getMailDirectory, type Stack} from './environment';
import {PYTHON_PATH, ROOT_DIRECTORY} from './paths';

type ServerCommands = Record<'api' | 'worker' | 'scheduler' | 'mail', string>;

// Relative paths need no shell quoting, wherever the project is checked out.
const getRelativePath = (absolutePath: string): string =>
  path.relative(ROOT_DIRECTORY, absolutePath);

/** Returns the server's shell commands, to be run in `ROOT_DIRECTORY`. */
export const getServerCommands = (stack: Stack): ServerCommands => {
  const python = getRelativePath(PYTHON_PATH);
  const celery = `${python} -m celery --app derkenar.worker:celery_app --quiet`;
  const dataDirectory = getRelativePath(stack.dataDirectory);
  const mailDirectory = getRelativePath(getMailDirectory(stack));
  return {
    api: [
      `${python} -m gunicorn derkenar.wsgi:app`,
      '--config python:derkenar.gunicorn_config',
      `--bind ${stack.apiHost}:${stack.apiPort}`,
      '--workers 1 --graceful-timeout 1 --no-control-socket',
    ].join(' '),
    worker: `${celery} worker --pool solo --without-mingle --without-gossip`,
    scheduler: `${celery} beat --schedule ${dataDirectory}/celery-schedule`,
    mail: [
      `${python} -m aiosmtpd --nosetuid --listen 127.0.0.1:${stack.mailPort}`,
      `--class aiosmtpd.handlers.Mailbox ${mailDirectory}`,
    ].join(' '),
  };
};

/** Creates the data directory and the database if absent, then migrates. */
export const prepareStorage = (stack: Stack, env: NodeJS.ProcessEnv): void => {
  mkdirSync(stack.dataDirectory, {recursive: true});
  runPython(['dev/scripts/storage.py', 'create'], {env});
  runPython(['-m', 'flask', 'db', 'upgrade'], {env});
};

export const seedEmptyDatabase = (env: NodeJS.ProcessEnv): void => {
  runPython(['-m', 'dev.seed'], {env});
};

export const buildVideoRoom = (): void => {
  runCommand('npm', ['run', '--silent', 'build:video-room']);
};

/** Deletes the database, the Redis keys and the data directory of `stack`. */
export const deleteStorage = (stack: Stack, env: NodeJS.ProcessEnv): void => {
  runPython(['dev/scripts/storage.py', 'delete'], {env});
  rmSync(stack.dataDirectory, {recursive: true, force: true});
};
