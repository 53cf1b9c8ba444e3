import {isUniqueViolation} from '../../db/databaseErrors.js';
import {ConflictError, NotFoundError} from '../../lib/errors.js';
import {requireLine} from '../../lib/text.js';
import {
  insertShuttleFare,
  selectShuttleFares,
  updateShuttleFare,
} from './shuttleRepository.js';

const parseFare = input => ({...input, zone: requireLine(input.zone, 'zone')});

function rejectDuplicateFare(error) {
  throw isUniqueViolation(error)
    ? new ConflictError(
        'duplicate_shuttle_fare',
        'a fare with this port, zone and vehicle exists',
        {field: 'zone'},
      )
    : error;
}

/** Lists the fare table by port, zone and vehicle size. */
export function listShuttleFares({db}, {includesHidden = false} = {}) {
  return selectShuttleFares(db, {includesHidden});
}

/** Creates a fare from a ShuttleFareInput. */
export function createShuttleFare({db}, input) {
  return insertShuttleFare(db, parseFare(input)).catch(rejectDuplicateFare);
}

/** Replaces a fare with a ShuttleFareInput. Existing bookings keep their route and price. */
export async function editShuttleFare({db}, fareId, input) {
  const fare = await updateShuttleFare(db, fareId, parseFare(input)).catch(
    rejectDuplicateFare,
  );
  if (!fare) {
    throw new NotFoundError('shuttle fare', fareId);
  }
  return fare;
}
