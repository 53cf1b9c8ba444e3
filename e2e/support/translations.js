import {readFile} from 'node:fs/promises';
import i18next from 'i18next';

/** Returns the app's `t` for a language, so that one script can drive both. */
export async function loadTranslator(language) {
  const fileUrl = new URL(
    `../../src/Localization/translations/${language}.json`,
    import.meta.url,
  );
  const translation = JSON.parse(await readFile(fileUrl));
  return i18next.createInstance().init({
    lng: language,
    resources: {[language]: {translation}},
    interpolation: {escapeValue: false},
  });
}
