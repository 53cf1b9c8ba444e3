import {i18n} from '../Localization/i18n';

// Digits, plain or grouped in threes by one separator, then an optional ",00" or ",-".
const TYPED_AMOUNT_PATTERN =
  /^(?:rp\.?|idr)?\s*(\d+|\d{1,3}([., ])\d{3}(?:\2\d{3})*)(?:[.,](?:00|-))?$/i;

/** Groups a whole number: `305.000` in Indonesian, `305,000` in English. */
export function formatInteger(value) {
  const separator = i18n.language === 'id' ? '.' : ',';
  return String(value).replace(/\B(?=(\d{3})+$)/g, separator);
}

/** Formats with one decimal: `2,8` in Indonesian, `2.8` in English. */
export function formatDecimal(value) {
  return value.toFixed(1).replace('.', i18n.language === 'id' ? ',' : '.');
}

export const formatRupiah = amountIdr => `Rp${formatInteger(amountIdr)}`;

/**
 * Reads an amount as people type it: `150.000`, `150,000` or `Rp 150000`.
 * @returns {number | null} Null for anything else, such as `150.5` or the ambiguous `150.00`.
 */
export function parseRupiah(text) {
  const amount = text.trim().replace(/\s/g, ' ');
  const [, digits] = TYPED_AMOUNT_PATTERN.exec(amount) ?? [];
  if (!digits || (digits.length <= 3 && /[.,]00$/.test(amount))) {
    return null;
  }
  return Number(digits.replace(/\D/g, ''));
}
