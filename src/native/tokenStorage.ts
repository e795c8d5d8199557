import * as Keychain from 'react-native-keychain';

import type {TokenStorage} from '../services/device/storage';
import {keyValueStorage} from './keyValueStorage';

const KEYCHAIN_ENTRY = {service: 'app.derkenar.session'};

// The iOS keychain outlives an uninstall and key-value storage does not. A token
// without this marker belongs to an earlier installation.
const TOKEN_MARKER_KEY = 'derkenar:token-marker:v1';

export const tokenStorage: TokenStorage = {
  async getToken() {
    if ((await keyValueStorage.getItem(TOKEN_MARKER_KEY)) === null) {
      return null;
    }
    try {
      const credentials = await Keychain.getGenericPassword(KEYCHAIN_ENTRY);
      return credentials ? credentials.password : null;
    } catch (error) {
      // Android rejects the read after its keystore loses the key. A new sign-in
      // replaces the entry, so the app starts signed out.
      console.warn(
        `Keychain read failed for service ${KEYCHAIN_ENTRY.service}`,
        error,
      );
      return null;
    }
  },

  async setToken(token) {
    const result = await Keychain.setGenericPassword('session', token, {
      ...KEYCHAIN_ENTRY,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(
        `Keychain write failed for service ${KEYCHAIN_ENTRY.service}`,
      );
    }
    await keyValueStorage.setItem(TOKEN_MARKER_KEY, 'true');
  },

  async deleteToken() {
    await Keychain.resetGenericPassword(KEYCHAIN_ENTRY);
  },
};
