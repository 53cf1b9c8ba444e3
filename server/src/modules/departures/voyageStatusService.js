import {runTransaction} from '../../db/transaction.js';
import {ConflictError} from '../../lib/errors.js';
import {normalizeLine} from '../../lib/text.js';
import {addTime, isBefore} from '../../lib/wibTime.js';
import {cancelAndRefundBookings} from '../bookings/cancellationService.js';
import {announceDepartures} from '../events/eventHub.js';
import {notifyTravellers} from '../notifications/notificationService.js';
import {getDeparture} from './departureService.js';
import {lockSchedule, updateDepartedStatuses} from './voyageRepository.js';
import {getVoyage, lockVoyage, saveVoyage} from './voyageService.js';
import {
  assertFutureDeparture,
  assertVoyageStatus,
  parseVoyageTimes,
} from './voyageValidation.js';

// Boats turn back, and staff record it days later.
export const DISRUPTION_WINDOW_DAYS = 7;

function assertDisruptable(voyage, now) {
  assertVoyageStatus(voyage, ['scheduled', 'delayed', 'departed']);
  const deadline = addTime(voyage.arriveAt, DISRUPTION_WINDOW_DAYS, 'days');
  if (!voyage.isDepartureTimeUnknown && isBefore(deadline, now)) {
    throw new ConflictError(
      'voyage_not_editable',
      `voyage ${voyage.voyageId} arrived more than ${DISRUPTION_WINDOW_DAYS} days ago`,
    );
  }
}

// Without a new arriveAt, the voyage keeps its duration.
function resolveTimes(voyage, {departAt = voyage.departAt, arriveAt}) {
  const durationMs = new Date(voyage.arriveAt) - new Date(voyage.departAt);
  return parseVoyageTimes({
    departAt,
    arriveAt: arriveAt ?? addTime(departAt, durationMs, 'milliseconds'),
  });
}

/**
 * Delays a voyage, stops its sales and notifies its travellers. Tickets stay valid.
 * Repeating the same delay notifies nobody.
 * @param {{statusReason: string, statusNote?: string, departAt?: string, arriveAt?: string}} delay
 *   Without `departAt`, the new time is unknown.
 */
export function delayVoyage(context, voyageId, delay) {
  return runTransaction(context, async transaction => {
    const [voyage] = await lockVoyage(transaction, voyageId);
    const now = context.clock.getCurrentTime();
    assertDisruptable(voyage, now);
    // A late record moves departAt forwards; a move backwards into the past is a mistyped date.
    if (delay.departAt && isBefore(delay.departAt, voyage.departAt)) {
      assertFutureDeparture(delay.departAt, now);
    }
    const changes = {
      ...resolveTimes(voyage, delay),
      isDepartureTimeUnknown: !delay.departAt,
      status: 'delayed',
      statusReason: delay.statusReason,
      statusNote: normalizeLine(delay.statusNote) || null,
    };
    if (Object.keys(changes).some(field => changes[field] !== voyage[field])) {
      const bookings = await saveVoyage(transaction, {...voyage, ...changes});
      await notifyTravellers(transaction, bookings, 'voyage_delayed');
    }
    return getVoyage(transaction, voyageId);
  });
}

/**
 * Returns a delayed voyage to `scheduled`, and tells its travellers the time.
 * @param {{departAt?: string, arriveAt?: string}} newTimes Required if the current time has passed.
 */
export function resumeVoyage(context, voyageId, newTimes) {
  return runTransaction(context, async transaction => {
    const [voyage] = await lockVoyage(transaction, voyageId);
    assertVoyageStatus(voyage, ['delayed']);
    const times = resolveTimes(voyage, newTimes);
    assertFutureDeparture(times.departAt, context.clock.getCurrentTime());
    const bookings = await saveVoyage(transaction, {
      ...voyage,
      ...times,
      isDepartureTimeUnknown: false,
      status: 'scheduled',
      statusReason: null,
      statusNote: null,
    });
    await notifyTravellers(transaction, bookings, 'voyage_rescheduled');
    return getVoyage(transaction, voyageId);
  });
}

/**
 * Cancels a departure's voyage and its active bookings. Each paid booking gets an unclaimed
 * refund, which the traveller claims or exchanges for another departure.
 * @param {{statusReason: string, statusNote?: string}} cancellation
 */
export async function cancelVoyage(
  context,
  operator,
  departureId,
  {statusReason, statusNote},
) {
  const {voyageId} = await getDeparture(context, departureId);
  const note = normalizeLine(statusNote) || null;
  await runTransaction(context, async transaction => {
    const [voyage] = await lockVoyage(transaction, voyageId);
    if (voyage.status === 'cancelled') {
      return;
    }
    assertDisruptable(voyage, context.clock.getCurrentTime());
    const bookings = await saveVoyage(transaction, {
      ...voyage,
      isDepartureTimeUnknown: false,
      status: 'cancelled',
      statusReason,
      statusNote: note,
    });
    await cancelAndRefundBookings(transaction, bookings, {
      reason: 'voyage_cancelled',
      refundReason: 'voyage_cancelled',
      note,
      operator,
    });
    await notifyTravellers(transaction, bookings, 'voyage_cancelled');
  });
  return getVoyage(context, voyageId);
}

/** Marks the voyages whose known `departAt` has passed as departed. */
export function markVoyagesDeparted(context) {
  return runTransaction(context, async transaction => {
    await lockSchedule(transaction.db);
    const departures = await updateDepartedStatuses(
      transaction.db,
      context.clock.getCurrentTime(),
    );
    announceDepartures(
      transaction,
      departures.map(({id}) => id),
    );
  });
}
