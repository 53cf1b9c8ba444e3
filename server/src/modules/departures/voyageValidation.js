import {ConflictError, InvalidRequestError} from '../../lib/errors.js';
import {requireLine} from '../../lib/text.js';
import {addTime, isBefore} from '../../lib/wibTime.js';

// The slowest ferry takes 10 hours, so a longer voyage has a mistyped date.
const MAX_DURATION_HOURS = 48;

/** Checks a voyage's duration and returns both of its times in UTC. */
export function parseVoyageTimes({departAt, arriveAt}) {
  if (!isBefore(departAt, arriveAt)) {
    throw new InvalidRequestError(
      'arrival_before_departure',
      `arriveAt=${arriveAt} is not after departAt=${departAt}`,
      {field: 'arriveAt'},
    );
  }
  if (isBefore(addTime(departAt, MAX_DURATION_HOURS, 'hours'), arriveAt)) {
    throw new InvalidRequestError(
      'invalid_request',
      `arriveAt=${arriveAt} is more than ${MAX_DURATION_HOURS} hours after departAt=${departAt}`,
      {field: 'arriveAt'},
    );
  }
  return {
    departAt: new Date(departAt).toISOString(),
    arriveAt: new Date(arriveAt).toISOString(),
  };
}

/** Refuses a `departAt` that has passed. */
export function assertFutureDeparture(departAt, now) {
  if (!isBefore(now, departAt)) {
    throw new InvalidRequestError(
      'departure_in_past',
      `departAt=${departAt} has passed`,
      {field: 'departAt'},
    );
  }
}

/** Validates the fields that creating and editing a voyage share, and returns them cleaned. */
export function parseVoyageInput(input) {
  const classNames = input.classes.map(seatClass => seatClass.class);
  if (new Set(classNames).size < classNames.length) {
    throw new InvalidRequestError(
      'duplicate_class',
      `classes repeats a class: ${classNames}`,
      {field: 'classes'},
    );
  }
  return {
    ...input,
    ...parseVoyageTimes(input),
    carrier: requireLine(input.carrier, 'carrier'),
    vesselOrFlightNo: requireLine(input.vesselOrFlightNo, 'vesselOrFlightNo'),
  };
}

/** Refuses a change that the voyage's status does not allow. */
export function assertVoyageStatus({voyageId, status}, allowedStatuses) {
  if (!allowedStatuses.includes(status)) {
    throw new ConflictError(
      'voyage_not_editable',
      `voyage ${voyageId} has status=${status}, expected one of ${allowedStatuses}`,
    );
  }
}
