import type {
  KeyValueStorage,
  TokenStorage,
} from '../../../src/services/device/storage';

export const createFakeTokenStorage = (
  initialToken: string | null,
): TokenStorage => {
  let storedToken = initialToken;
  return {
    getToken: async () => storedToken,
    async setToken(token) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
  };
};

export const createFakeKeyValueStorage = (): KeyValueStorage & {
  items: Map<string, string>;
} => {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async key => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
  };
};
