import {existsSync} from 'node:fs';
import path from 'node:path';

import {getJanusEnvironment} from '../janus/janusProcess';
import {DATA_DIRECTORY, ROOT_DIRECTORY} from './paths';

export type Environment = Record<string, string>;

/** One set of local processes, with its own ports and data. */
export type Stack = {
  apiHost: string;
  apiPort: number;
  previewPort: number;
  mailPort: number;
  janusPort: number;
  databaseUrl: string;
  redisKeyPrefix: string;
  dataDirectory: string;
};

const ENV_FILE_PATH = path.join(ROOT_DIRECTORY, '.env');

if (existsSync(ENV_FILE_PATH)) {
  process.loadEnvFile(ENV_FILE_PATH);
}

export const getPort = (variableName: string, defaultPort: number): number =>
  Number(process.env[variableName] ?? defaultPort);

export const getLocalUrl = (port: number): string => `http://localhost:${port}`;

export const getMailDirectory = (stack: Stack): string =>
  path.join(stack.dataDirectory, 'mail');

export const DEVELOPMENT_STACK: Stack = {
  apiHost: process.env.API_HOST ?? '127.0.0.1',
  apiPort: getPort('API_PORT', 8000),
  previewPort: getPort('PREVIEW_PORT', 5173),
  mailPort: getPort('MAIL_PORT', 8025),
  janusPort: getPort('JANUS_PORT', 8188),
  databaseUrl: process.env.DATABASE_URL ?? 'postgresql:///derkenar_development',
  redisKeyPrefix: process.env.REDIS_KEY_PREFIX ?? 'derkenar_development',
  dataDirectory: path.join(DATA_DIRECTORY, 'development'),
};

/** Returns the settings that connect the processes of `stack` to each other. */
export const getStackEnvironment = (stack: Stack): Environment => ({
  FLASK_APP: 'derkenar.app:create_app',
  PYTHONUNBUFFERED: '1',
  LOG_LEVEL: 'WARNING',
  DATABASE_URL: stack.databaseUrl,
  REDIS_URL: process.env.REDIS_URL ?? 'redis://127.0.0.1:6379/0',
  REDIS_KEY_PREFIX: stack.redisKeyPrefix,
  SECRET_KEY: 'insecure-key-for-local-development-only',
  PUBLIC_URL: getLocalUrl(stack.apiPort),
  CORS_ORIGINS: JSON.stringify([getLocalUrl(stack.previewPort)]),
  MEDIA_STORAGE_URL: path.join(stack.dataDirectory, 'media'),
  MAIL_SERVER: '127.0.0.1',
  MAIL_PORT: String(stack.mailPort),
  MAIL_USE_TLS: 'false',
  MAIL_DEFAULT_SENDER: 'Derkenar <derkenar@example.com>',
  OPERATOR_NAME: 'Derkenar',
  OPERATOR_EMAIL: 'destek@example.com',
  VITE_API_URL: getLocalUrl(stack.apiPort),
  ...getJanusEnvironment(stack.janusPort),
});

/** Returns the development defaults, overridden by `.env` and the shell. */
export const getDevelopmentEnvironment = (): NodeJS.ProcessEnv => ({
  ...getStackEnvironment(DEVELOPMENT_STACK),
  ...process.env,
});
