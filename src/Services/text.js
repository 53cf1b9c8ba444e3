// White space, dots, dashes, and the invisible marks that chat apps add.
const SEPARATOR_PATTERN =
  /[\s.\-\u2010-\u2015\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const ACCENT_OR_APOSTROPHE_PATTERN = /[\u0300-\u036f]|['`\u2018\u2019\u02bc]/g;

/** Upper-cases a typed number or code, and drops the separators in it. */
export const normalizeIdentifier = text =>
  text.normalize('NFKC').replace(SEPARATOR_PATTERN, '').toUpperCase();

const normalizeSearchText = text =>
  text
    .normalize('NFKD')
    .replace(ACCENT_OR_APOSTROPHE_PATTERN, '')
    .toLowerCase();

/** Tells whether every word of `query` is in one of `texts`, ignoring case, accents and apostrophes. */
export function matchesSearch(query, texts) {
  const searchableText = normalizeSearchText(texts.join(' '));
  return normalizeSearchText(query)
    .split(/[\s-]+/)
    .every(word => searchableText.includes(word));
}

/** Inserts a space after every `groupSize` characters. */
export const groupCharacters = (text, groupSize) =>
  text.replace(new RegExp(`(.{${groupSize}})(?=.)`, 'g'), '$1 ');

/** Joins the parts that are present with a middle dot. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

/** `SR` for `Siti Rahmawati` */
export const getInitials = name =>
  name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
