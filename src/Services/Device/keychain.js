import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const SERVICE = 'id.layarbawean.app.session';
const USERNAME = 'token';

export const keychain = {
  /** @returns {Promise<string | null>} The session token, if one is stored. */
  async getToken() {
    const credentials = await getGenericPassword({service: SERVICE});
    return credentials ? credentials.password : null;
  },

  /**
   * Stores the token on this device only, readable by background fetch while
   * the device is locked.
   * @param {string} token
   */
  async setToken(token) {
    await setGenericPassword(USERNAME, token, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  /** Deletes the session token. */
  async clearToken() {
    await resetGenericPassword({service: SERVICE});
  },
};
