import path from 'node:path';
import type {PlaywrightTestConfig} from '@playwright/test';

import {ROOT_DIRECTORY} from '../../dev/scripts/paths';
import {getServerCommands} from '../../dev/scripts/stack';
import {LAUNCH_OPTIONS} from './chromium';
import {API_URL, E2E_ENVIRONMENT, E2E_STACK, PREVIEW_URL} from './stack';

/** A run starts from `catalog.csv` alone, or from the development seed. */
type InitialData = 'catalog' | 'seed';

export const PHONE_VIEWPORT = {width: 390, height: 844};

const createWebServers = (
  initialData: InitialData,
): PlaywrightTestConfig['webServer'] => {
  const {worker, scheduler, mail} = getServerCommands(E2E_STACK);
  const env = E2E_ENVIRONMENT;
  const api = `npx tsx e2e/support/startApi.ts ${initialData}`;
  const build = 'npx vite build dev/preview --logLevel warn';
  const serve = `npx vite preview dev/preview --port ${E2E_STACK.previewPort}`;
  // Playwright starts these in order, so the later ones find the database.
  return [
    {name: 'api', command: api, url: `${API_URL}/health`},
    {name: 'mail', command: mail, port: E2E_STACK.mailPort},
    {name: 'worker', command: worker, env},
    {name: 'scheduler', command: scheduler, env},
    {name: 'preview', command: `${build} && ${serve}`, url: PREVIEW_URL, env},
  ].map(server => ({
    ...server,
    cwd: ROOT_DIRECTORY,
    timeout: 240_000,
  }));
};

export const createBaseConfig = (
  initialData: InitialData,
): PlaywrightTestConfig => ({
  outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 15_000},
  use: {
    baseURL: PREVIEW_URL,
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 15_000,
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    timezoneId: 'Europe/Istanbul',
    contextOptions: {reducedMotion: 'reduce'},
  },
  webServer: createWebServers(initialData),
});
