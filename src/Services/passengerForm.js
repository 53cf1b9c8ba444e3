/** Converts between a passenger of the API and the values of its form. */
import {buildPhoneInput, parsePhone} from './phone';
import {groupCharacters, normalizeIdentifier} from './text';

/** @typedef {import('./Api/baseApi').Schemas['PassengerInput']} PassengerInput */

const NIK_GROUP_SIZE = 4;

/** `3525 1712 0590 0003` or `A1234567` */
export function formatIdNumber(idType, idNumber) {
  const normalizedNumber = normalizeIdentifier(idNumber);
  return idType === 'nik'
    ? groupCharacters(normalizedNumber, NIK_GROUP_SIZE)
    : normalizedNumber;
}

/** @param {Partial<PassengerInput>} [passenger] */
export const buildPassengerValues = ({
  fullName = '',
  idType = 'nik',
  idNumber = '',
  phone,
} = {}) => ({
  fullName,
  idType,
  idNumber: formatIdNumber(idType, idNumber),
  phone: buildPhoneInput(phone),
});

/** @returns {PassengerInput} */
export const parsePassengerValues = ({fullName, idType, idNumber, phone}) => ({
  fullName: fullName.trim(),
  idType,
  idNumber: normalizeIdentifier(idNumber),
  phone: parsePhone(phone),
});

/** Tells whether one of `passengers` has this ID number, however it was typed. */
export const includesIdNumber = (passengers, idNumber) =>
  passengers.some(
    passenger => passenger.idNumber === normalizeIdentifier(idNumber),
  );

/** Returns the `passengers` whose ID number is not among `excludedPassengers`. */
export const excludePassengers = (passengers, excludedPassengers) =>
  passengers.filter(
    ({idNumber}) => !includesIdNumber(excludedPassengers, idNumber),
  );
