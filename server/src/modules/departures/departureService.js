import {BUSINESS_RULES} from '../../businessRules.js';
import {ConflictError, NotFoundError} from '../../lib/errors.js';
import {
  addTime,
  getDayEnd,
  getDayStart,
  getWibDate,
  isBefore,
} from '../../lib/wibTime.js';
import {
  findDeparture,
  findNextBookableDeparture,
} from './departureRepository.js';

/** Returns the earliest `departAt` that is still on sale at `now`. */
export const getSalesCutoff = now =>
  addTime(now, BUSINESS_RULES.departureLeadTimeHours, 'hours');

function findRefusalCode(departure, {pax, salesCutoff}) {
  if (departure.status !== 'scheduled') {
    return 'not_bookable';
  }
  if (isBefore(departure.departAt, salesCutoff)) {
    return 'sales_closed';
  }
  return departure.seatsLeft < pax ? 'insufficient_seats' : null;
}

/** Throws the reason why `pax` seats on the departure cannot be sold at `now`. */
export function assertBookable(departure, {pax, now}) {
  const code = findRefusalCode(departure, {
    pax,
    salesCutoff: getSalesCutoff(now),
  });
  if (code) {
    const {id, status, departAt, seatsLeft} = departure;
    throw new ConflictError(
      code,
      `departure ${id} has status=${status}, departAt=${departAt}, seatsLeft=${seatsLeft}, requested pax=${pax}`,
      {seatsLeft, leadTimeHours: BUSINESS_RULES.departureLeadTimeHours},
    );
  }
}

/** Returns one departure, read without a lock. */
export async function getDeparture({db}, departureId) {
  const departure = await findDeparture(db, departureId);
  if (!departure) {
    throw new NotFoundError('departure', departureId);
  }
  return departure;
}

/**
 * Lists the departures of one WIB date. When none can be booked, `nextDate` is the next
 * date that has a bookable seat.
 * @param {{mode: string, direction: string, date: string}} query
 */
export async function searchDepartures(
  {db, clock, departureLoader},
  {mode, direction, date},
) {
  const salesCutoff = getSalesCutoff(clock.getCurrentTime());
  const endTime = getDayEnd(date);
  const items = await departureLoader.load({
    mode,
    direction,
    startTime: getDayStart(date),
    endTime,
  });
  if (
    items.some(departure => !findRefusalCode(departure, {pax: 1, salesCutoff}))
  ) {
    return {items, nextDate: null};
  }
  const nextDeparture = await findNextBookableDeparture(db, {
    mode,
    direction,
    startTime: endTime,
    salesCutoff,
  });
  return {items, nextDate: nextDeparture && getWibDate(nextDeparture.departAt)};
}
