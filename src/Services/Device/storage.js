import {createAsyncStorage} from '@react-native-async-storage/async-storage';

const database = createAsyncStorage('layar-bawean');

/** Unencrypted key-value cache, excluded from backups by both native projects. */
export const storage = {
  /** @type {(key: string) => Promise<string | null>} */
  getItem: key => database.getItem(key),

  /**
   * @param {string[]} keys
   * @returns {Promise<Record<string, string | null>>} Null for each missing key.
   */
  async getMany(keys) {
    const values = await database.getMany(keys);
    return Object.fromEntries(keys.map(key => [key, values[key] ?? null]));
  },

  /** @type {() => Promise<string[]>} */
  getAllKeys: () => database.getAllKeys(),

  /** @type {(key: string, value: string) => Promise<void>} */
  setItem: (key, value) => database.setItem(key, value),

  /** @type {(keys: string[]) => Promise<void>} */
  removeMany: keys => database.removeMany(keys),
};
