import type {BrowserContextOptions} from '@playwright/test';

import {TOKEN_STORAGE_KEY} from '../../dev/preview/standIns/storage';
import type {Language} from '../../src/i18n/languages';
import type {ThemePreference} from '../../src/stores/preferencesStore';
import {PREVIEW_URL} from './stack';

export type Preferences = {theme: ThemePreference; language: Language};

/** Returns the preview's storage for a device that is signed in with `token`. */
export const createStorageState = (
  token: string | undefined,
  preferences: Preferences,
): BrowserContextOptions['storageState'] => {
  const localStorage = [
    {
      name: 'preferences',
      value: JSON.stringify({state: preferences, version: 1}),
    },
  ];
  if (token) {
    localStorage.push({name: TOKEN_STORAGE_KEY, value: token});
  }
  return {cookies: [], origins: [{origin: PREVIEW_URL, localStorage}]};
};
