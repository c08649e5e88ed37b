import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import type { TokenStore } from './TokenStore';

const TOKEN_KEY = 'sessionToken';
/** The iOS keychain outlives an uninstall. This AsyncStorage item does not. */
const INSTALLATION_MARKER_KEY = 'tokenStore.installation';
/** With the default accessibility, a locked iPhone cannot read the token. */
const KEYCHAIN_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

function deleteToken(): Promise<void> {
  return deleteItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS);
}

export const deviceTokenStore: TokenStore = {
  deleteToken,

  async readToken() {
    if (await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) {
      return getItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS);
    }
    await deleteToken();
    return null;
  },

  async writeToken(token) {
    await setItemAsync(TOKEN_KEY, token, KEYCHAIN_OPTIONS);
    await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, '1');
  },
};
