import type {
  KeyValueStorage,
  TokenStorage,
} from '../../../src/services/device/storage';

export const TOKEN_STORAGE_KEY = 'derkenar-preview:token';

export const keyValueStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

export const tokenStorage: TokenStorage = {
  getToken: () => keyValueStorage.getItem(TOKEN_STORAGE_KEY),
  setToken: token => keyValueStorage.setItem(TOKEN_STORAGE_KEY, token),
  deleteToken: () => keyValueStorage.removeItem(TOKEN_STORAGE_KEY),
};
