import {randomInt} from 'node:crypto';
import {normalizeIdentifier} from '../../lib/text.js';

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 10;

const pickCharacter = () =>
  CROCKFORD_ALPHABET[randomInt(CROCKFORD_ALPHABET.length)];

/** Returns 10 random characters of Crockford's Base32. */
export function generateTicketCode() {
  return Array.from({length: CODE_LENGTH}, pickCharacter).join('');
}

/** Reads typed Base32: ignores case and separators, and takes O as 0 and I or L as 1. */
export function normalizeBase32(text) {
  return normalizeIdentifier(text).replace(/O/g, '0').replace(/[IL]/g, '1');
}
