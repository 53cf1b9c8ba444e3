import {readFileSync} from 'node:fs';
import i18next from 'i18next';
import {convertToWib} from '../lib/wibTime.js';

const readTranslation = language => ({
  translation: JSON.parse(
    readFileSync(new URL(`${language}.json`, import.meta.url)),
  ),
});

await i18next.init({
  resources: {id: readTranslation('id'), en: readTranslation('en')},
  fallbackLng: 'id',
  // These texts go into SMS, notifications and spreadsheet cells, never into HTML.
  interpolation: {escapeValue: false},
});

const createDateFormat = locale =>
  new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'short',
    timeZone: 'Asia/Jakarta',
  });
const DATE_FORMATS = {
  id: createDateFormat('id'),
  en: createDateFormat('en-GB'),
};

/** Returns i18next's `t` for `id` or `en`. */
export const getTranslator = language => i18next.getFixedT(language);

/** Formats an instant as a WIB date, such as `12 Jan`. */
export const formatDate = (time, language) =>
  DATE_FORMATS[language].format(new Date(time));

/** Formats an instant as `12 Jan 09:00 WIB`. */
export const formatDateTime = (time, language) =>
  `${formatDate(time, language)} ${convertToWib(time).format('HH:mm')} WIB`;
