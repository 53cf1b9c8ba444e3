import {getLocales} from 'react-native-localize';

export const locale = {
  /** @returns {string[]} ISO 639-1 codes, in the user's order of preference. */
  getLanguageCodes: () => getLocales().map(({languageCode}) => languageCode),
};
