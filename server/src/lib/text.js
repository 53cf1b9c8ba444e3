import {InvalidRequestError} from './errors.js';

// Pasted text carries soft hyphens, zero-width spaces and direction marks.
const INVISIBLE_PATTERN =
  /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export const isUuid = text => UUID_PATTERN.test(text);

/** Trims one line of typed text and collapses its white space. */
export const normalizeLine = text =>
  (text ?? '')
    .replace(INVISIBLE_PATTERN, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** Like `normalizeLine`, but refuses a blank value of `field`. */
export function requireLine(text, field) {
  const line = normalizeLine(text);
  if (line === '') {
    throw new InvalidRequestError(
      'invalid_request',
      `${field} must not be blank`,
      {field},
    );
  }
  return line;
}

/** Upper-cases a typed number or code, and drops the spaces, dots and dashes in it. */
export const normalizeIdentifier = text =>
  text
    .normalize('NFKC')
    .replace(/[\s.\p{Pd}\p{Cf}]/gu, '')
    .toUpperCase();
