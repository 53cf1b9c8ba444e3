import {parsePhoneNumberFromString} from 'libphonenumber-js/mobile';
import {InvalidRequestError} from './errors.js';
import {normalizeIdentifier} from './text.js';

/** Returns a typed mobile number in E.164 format, or null. The default country is Indonesia. */
export function parsePhone(text) {
  const number = normalizeIdentifier(text)
    .replace(/[()]/g, '')
    .replace(/^00/, '+');
  const phone = parsePhoneNumberFromString(number, {
    defaultCountry: 'ID',
    extract: false,
  });
  return phone?.isValid() ? phone.number : null;
}

/** Like `parsePhone`, but refuses an invalid value of `field`. */
export function requirePhone(text, field = 'phone') {
  const phone = parsePhone(text);
  if (!phone) {
    throw new InvalidRequestError(
      'invalid_phone',
      `${field} is not a valid mobile number`,
      {field},
    );
  }
  return phone;
}
