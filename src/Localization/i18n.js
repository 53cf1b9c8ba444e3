import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import en from './translations/en.json';
import id from './translations/id.json';

const LANGUAGES = ['id', 'en'];

export const i18n = i18next.createInstance();

i18n.use(initReactI18next).init({
  resources: {id: {translation: id}, en: {translation: en}},
  lng: 'id',
  fallbackLng: 'id',
  // React Native renders text as text, so nothing needs HTML escaping.
  interpolation: {escapeValue: false},
});

/** Returns the first of the device's languages that the app has, or Indonesian. */
export function selectDeviceLanguage(languageCodes) {
  return languageCodes.find(code => LANGUAGES.includes(code)) ?? 'id';
}

/**
 * Returns a bilingual field in the current language, or in the other one when it is empty.
 * @param {string} field The name without its suffix: `title` reads `titleId` or `titleEn`.
 */
export function getLocalizedField(listing, field) {
  const [preferred, other] =
    i18n.language === 'id' ? ['Id', 'En'] : ['En', 'Id'];
  const value = listing[field + preferred];
  return value.length > 0 ? value : listing[field + other];
}
