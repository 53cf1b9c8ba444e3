import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import en from '../../src/Localization/translations/en.json';
import id from '../../src/Localization/translations/id.json';

function flattenTexts(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenTexts(value, `${prefix}${key}.`),
  );
}

const getPlaceholdersByKey = texts =>
  Object.fromEntries(
    flattenTexts(texts).map(([key, text]) => [
      key,
      new Set(text.match(/{{(?!count)\w+/g)),
    ]),
  );

function findMatches(directory, pattern) {
  return readdirSync(directory, {recursive: true})
    .filter(fileName => fileName.endsWith('.js'))
    .flatMap(fileName => [
      ...readFileSync(path.join(directory, fileName), 'utf8').matchAll(pattern),
    ])
    .map(([, match]) => match);
}

const definedKeys = new Set(
  flattenTexts(en).map(([key]) => key.replace(/_other$/, '')),
);
const isMissing = key => !definedKeys.has(key);

describe('translations', () => {
  it('have the same keys and placeholders in both languages', () => {
    expect(getPlaceholdersByKey(id)).toEqual(getPlaceholdersByKey(en));
  });

  it('define every literal key that the app uses', () => {
    const usedKeys = findMatches('src', /\bt\(\s*'([\w.]+)'/g);

    expect(usedKeys).toContain('common.retry');
    expect(usedKeys.filter(isMissing)).toEqual([]);
  });

  it('explain every refusal that the server throws', () => {
    const codes = findMatches(
      'server/src',
      /new (?:Conflict|InvalidRequest|Unavailable)Error\(\s*'(\w+)'/g,
    );

    expect(codes).toContain('price_changed');
    expect(codes.map(code => `errors.${code}`).filter(isMissing)).toEqual([]);
  });
});
