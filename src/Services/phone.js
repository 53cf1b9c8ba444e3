import {
  getCountryCallingCode,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/mobile';
import {normalizeIdentifier} from './text';

/** The countries in the picker. Any other number is typed with its `+` prefix. */
export const PHONE_COUNTRIES = [
  'ID',
  'MY',
  'SG',
  'BN',
  'SA',
  'AU',
  'VN',
  'HK',
  'TW',
  'CN',
  'JP',
  'KR',
  'IN',
  'NL',
  'DE',
  'FR',
  'GB',
  'US',
];

/** @typedef {{country: string, number: string}} PhoneInput The value of a PhoneField. */

export const formatCallingCode = country =>
  `+${getCountryCallingCode(country)}`;

/**
 * Returns a typed mobile number in E.164 format, or null.
 * @param {PhoneInput} input
 */
export function parsePhone({country, number}) {
  const text = normalizeIdentifier(number)
    .replace(/[()]/g, '')
    .replace(/^00/, '+');
  const phone = parsePhoneNumberFromString(text, {
    defaultCountry: country,
    extract: false,
  });
  return phone?.isValid() ? phone.number : null;
}

/**
 * Returns the PhoneField value for an E.164 number, or an empty one.
 * @returns {PhoneInput}
 */
export function buildPhoneInput(e164Number) {
  const phone = parsePhoneNumberFromString(e164Number ?? '');
  return PHONE_COUNTRIES.includes(phone?.country)
    ? {
        country: phone.country,
        number: phone.formatNational().replace(/-/g, ' '),
      }
    : {country: 'ID', number: e164Number ?? ''};
}

/** `+62 812 5550 0101` */
export const formatPhone = number =>
  parsePhoneNumberFromString(number, 'ID')?.formatInternational() ?? number;
