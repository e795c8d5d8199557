import type {Language} from '../i18n/languages';
import {createPersistedStore} from './createPersistedStore';

export const THEME_PREFERENCES = ['dark', 'light', 'system'] as const;

export type ThemePreference = (typeof THEME_PREFERENCES)[number];

type Preferences = {
  theme: ThemePreference;
  /** Null until the user chooses; the device's language applies meanwhile. */
  language: Language | null;
};

export const usePreferencesStore = createPersistedStore<Preferences>({
  name: 'preferences',
  version: 1,
  initialState: {theme: 'dark', language: null},
});

export const setThemePreference = (theme: ThemePreference): void => {
  usePreferencesStore.setState({theme});
};

export const setLanguagePreference = (language: Language): void => {
  usePreferencesStore.setState({language});
};
