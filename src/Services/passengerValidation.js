import {i18n} from '../Localization/i18n';
import {parsePhone} from './phone';
import {normalizeIdentifier} from './text';

/**
 * Returns the message for an invalid ID number, or undefined for a valid one.
 * @param {{idType: 'nik' | 'passport', idNumber: string}} passenger As typed.
 * @param {import('./Api/baseApi').Schemas['Config']} config
 * @param {string[]} otherIdNumbers The normalized ID numbers of the other passengers.
 */
export function findIdNumberError({idType, idNumber}, config, otherIdNumbers) {
  const {nikLength, passportMinLength, passportMaxLength} = config;
  const pattern = new RegExp(
    idType === 'nik'
      ? `^\\d{${nikLength}}$`
      : `^[A-Z0-9]{${passportMinLength},${passportMaxLength}}$`,
  );
  const normalizedNumber = normalizeIdentifier(idNumber);
  if (!pattern.test(normalizedNumber)) {
    return i18n.t(`passengers.idNumberErrors.${idType}`, {
      nikLength,
      passportMinLength,
      passportMaxLength,
    });
  }
  return otherIdNumbers.includes(normalizedNumber)
    ? i18n.t('errors.duplicate_id_number')
    : undefined;
}

/**
 * Returns the message for an invalid or missing phone number, or undefined for a valid one.
 * @param {import('./phone').PhoneInput} phone
 */
export function findPhoneError(phone, {isRequired}) {
  if (phone.number.trim() === '') {
    return isRequired ? i18n.t('errors.contact_phone_required') : undefined;
  }
  return parsePhone(phone) ? undefined : i18n.t('errors.invalid_phone');
}
