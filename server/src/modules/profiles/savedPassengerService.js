import {isUniqueViolation} from '../../db/databaseErrors.js';
import {runTransaction} from '../../db/transaction.js';
import {ConflictError, NotFoundError} from '../../lib/errors.js';
import {parsePassenger} from './passengerValidation.js';
import {lockActiveProfile} from './profileService.js';
import {
  deleteSavedPassenger,
  selectSavedPassengers,
  updateSavedPassenger,
  upsertSavedPassenger,
} from './savedPassengerRepository.js';

// Keeps the list small enough to need no pagination.
const MAX_SAVED_PASSENGER_COUNT = 50;

/** Lists the caller's saved passengers, with unmasked ID numbers. */
export function listSavedPassengers({db}, profile) {
  return selectSavedPassengers(db, profile.id);
}

/** Saves a passenger, or replaces the saved passenger who has the same ID number. */
export function savePassenger(context, profile, typedPassenger) {
  const passenger = parsePassenger(typedPassenger);
  return runTransaction(context, async transaction => {
    await lockActiveProfile(transaction, profile.id);
    const savedPassenger = await upsertSavedPassenger(
      transaction.db,
      profile.id,
      passenger,
    );
    const savedPassengers = await selectSavedPassengers(
      transaction.db,
      profile.id,
    );
    if (savedPassengers.length > MAX_SAVED_PASSENGER_COUNT) {
      throw new ConflictError(
        'saved_passenger_limit',
        `profile ${profile.id} has ${MAX_SAVED_PASSENGER_COUNT} saved passengers`,
        {maxCount: MAX_SAVED_PASSENGER_COUNT},
      );
    }
    return savedPassenger;
  });
}

/** Replaces the details of one saved passenger. Existing bookings keep their own copy. */
export async function editSavedPassenger(
  {db},
  profile,
  passengerId,
  typedPassenger,
) {
  const passenger = {...parsePassenger(typedPassenger), id: passengerId};
  const savedPassenger = await updateSavedPassenger(
    db,
    profile.id,
    passenger,
  ).catch(error => {
    throw isUniqueViolation(error)
      ? new ConflictError(
          'duplicate_id_number',
          'another saved passenger has this idNumber',
          {field: 'idNumber'},
        )
      : error;
  });
  if (!savedPassenger) {
    throw new NotFoundError('saved passenger', passengerId);
  }
  return savedPassenger;
}

/** Removes one saved passenger. */
export async function removeSavedPassenger({db}, profile, passengerId) {
  if (!(await deleteSavedPassenger(db, profile.id, passengerId))) {
    throw new NotFoundError('saved passenger', passengerId);
  }
}
