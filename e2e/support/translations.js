import {readdirSync, readFileSync} from 'node:fs';
import i18next from 'i18next';

/** Returns the app's `t` for a language, so that one script can drive both. */
export async function loadTranslator(language) {
  const directory = new URL(
    `../../src/Localization/translations/${language}/`,
    import.meta.url,
  );
  const names = readdirSync(directory).filter(name => name.endsWith('.json'));
  const translation = Object.fromEntries(
    names.map(name => [
      name.replace('.json', ''),
      JSON.parse(readFileSync(new URL(name, directory))),
    ]),
  );
  return i18next.createInstance().init({
    lng: language,
    resources: {[language]: {translation}},
    interpolation: {escapeValue: false},
  });
}
