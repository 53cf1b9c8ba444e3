import {BUSINESS_RULES} from '../../businessRules.js';
import {InvalidRequestError} from '../../lib/errors.js';
import {requirePhone} from '../../lib/phone.js';
import {
  normalizeIdentifier,
  normalizeLine,
  requireLine,
} from '../../lib/text.js';

const {nikLength, passportMinLength, passportMaxLength} = BUSINESS_RULES;

const ID_FORMATS = {
  nik: {
    pattern: new RegExp(`^\\d{${nikLength}}$`),
    description: `${nikLength} digits`,
  },
  passport: {
    pattern: new RegExp(
      `^[A-Z0-9]{${passportMinLength},${passportMaxLength}}$`,
    ),
    description: `${passportMinLength} to ${passportMaxLength} letters or digits`,
  },
};

function requireIdNumber({idType, idNumber}, field) {
  const {pattern, description} = ID_FORMATS[idType];
  const normalizedNumber = normalizeIdentifier(idNumber);
  if (!pattern.test(normalizedNumber)) {
    throw new InvalidRequestError(
      'invalid_id_number',
      `${field} must have ${description} for idType=${idType}`,
      {field},
    );
  }
  return normalizedNumber;
}

/**
 * Validates a passenger as typed and returns the values to store.
 * @param {string} [fieldPrefix] Locates the passenger in an error, such as `passengers.0.`.
 */
export function parsePassenger(passenger, fieldPrefix = '') {
  return {
    fullName: requireLine(passenger.fullName, `${fieldPrefix}fullName`),
    idType: passenger.idType,
    idNumber: requireIdNumber(passenger, `${fieldPrefix}idNumber`),
    phone: normalizeLine(passenger.phone)
      ? requirePhone(passenger.phone, `${fieldPrefix}phone`)
      : null,
  };
}

/** Parses the passengers of one booking: the first has a phone, and no ID number repeats. */
export function parseBookingPassengers(typedPassengers) {
  const passengers = typedPassengers.map((passenger, index) =>
    parsePassenger(passenger, `passengers.${index}.`),
  );
  if (!passengers[0].phone) {
    const field = 'passengers.0.phone';
    throw new InvalidRequestError(
      'contact_phone_required',
      `${field} is required`,
      {field},
    );
  }
  const idNumbers = passengers.map(passenger => passenger.idNumber);
  const duplicateIndex = idNumbers.findIndex(
    (idNumber, index) => idNumbers.indexOf(idNumber) < index,
  );
  if (duplicateIndex !== -1) {
    const field = `passengers.${duplicateIndex}.idNumber`;
    throw new InvalidRequestError(
      'duplicate_id_number',
      `${field} repeats an earlier idNumber`,
      {field},
    );
  }
  return passengers;
}
