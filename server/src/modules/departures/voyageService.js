import {runTransaction} from '../../db/transaction.js';
import {ConflictError, NotFoundError} from '../../lib/errors.js';
import {getDayEnd, getDayStart, getWibDate} from '../../lib/wibTime.js';
import {
  lockActiveDepartureBookings,
  updateServiceDates,
} from '../bookings/bookingRepository.js';
import {announceDepartures} from '../events/eventHub.js';
import {notifyTravellers} from '../notifications/notificationService.js';
import {
  deleteDepartures,
  findVoyage,
  hasBookings,
  insertDepartures,
  lockSchedule,
  lockVoyageDepartures,
  selectVesselVoyages,
  selectVoyagesInRange,
  updateDepartureClass,
  updateVoyageFields,
} from './voyageRepository.js';
import {
  assertFutureDeparture,
  assertVoyageStatus,
  parseVoyageInput,
} from './voyageValidation.js';

const ANNOUNCED_FIELDS = ['departAt', 'arriveAt', 'mainlandTerminal'];

/** Returns the API's Voyage: the shared fields, the classes and the sales figures. */
export async function getVoyage({db}, voyageId) {
  const voyage = await findVoyage(db, voyageId);
  if (!voyage) {
    throw new NotFoundError('voyage', voyageId);
  }
  return voyage;
}

/** Lists the voyages of a WIB date. Today's list includes earlier ones that wait for a new time. */
export function listVoyages({db, clock}, date) {
  return selectVoyagesInRange(db, {
    startTime: getDayStart(date),
    endTime: getDayEnd(date),
    includesUnknownTime: date === getWibDate(clock.getCurrentTime()),
  });
}

/** Locks a voyage and returns its departures. Each of them holds the voyage's shared fields. */
export async function lockVoyage({db}, voyageId) {
  await lockSchedule(db);
  const departures = await lockVoyageDepartures(db, voyageId);
  if (departures.length === 0) {
    throw new NotFoundError('voyage', voyageId);
  }
  return departures;
}

/**
 * Writes the shared fields of a locked voyage, and moves its active bookings to its date.
 * @returns {Promise<object[]>} Those bookings, locked.
 */
export async function saveVoyage(transaction, voyage) {
  const {db, clock} = transaction;
  const departures = await updateVoyageFields(
    db,
    voyage,
    clock.getCurrentTime(),
  );
  const departureIds = departures.map(({id}) => id);
  announceDepartures(transaction, departureIds);
  const bookings = await lockActiveDepartureBookings(db, departureIds);
  await updateServiceDates(
    db,
    bookings.map(({id}) => id),
    getWibDate(voyage.departAt),
  );
  return bookings;
}

async function removeUnbookedDepartures(transaction, departures, refusalCode) {
  const departureIds = departures.map(({id}) => id);
  if (await hasBookings(transaction.db, departureIds)) {
    throw new ConflictError(
      refusalCode,
      `departures ${departureIds} have bookings`,
    );
  }
  await deleteDepartures(transaction.db, departureIds);
  announceDepartures(transaction, departureIds);
}

async function saveClasses(transaction, departures, voyage) {
  const {db, clock} = transaction;
  for (const seatClass of voyage.classes) {
    const departure = departures.find(
      candidate => candidate.class === seatClass.class,
    );
    if (!departure) {
      await insertDepartures(db, {
        voyage,
        occurrences: [voyage],
        classes: [seatClass],
        now: clock.getCurrentTime(),
      });
    } else if (seatClass.capacity >= departure.seatsSold) {
      await updateDepartureClass(db, departure.id, seatClass);
    } else {
      throw new ConflictError(
        'capacity_below_seats_sold',
        `departure ${departure.id} has seatsSold=${departure.seatsSold}, requested capacity=${seatClass.capacity}`,
        {class: departure.class, seatsSold: departure.seatsSold},
      );
    }
  }
  const removedDepartures = departures.filter(
    departure =>
      !voyage.classes.some(seatClass => seatClass.class === departure.class),
  );
  await removeUnbookedDepartures(
    transaction,
    removedDepartures,
    'class_has_bookings',
  );
}

async function assertNoOtherVoyage({db}, voyage) {
  const voyages = await selectVesselVoyages(db, voyage, [voyage.departAt]);
  if (voyages.some(({voyageId}) => voyageId !== voyage.voyageId)) {
    throw new ConflictError(
      'duplicate_voyage',
      `${voyage.vesselOrFlightNo} already departs at ${voyage.departAt}`,
    );
  }
}

/**
 * Replaces a voyage's details and classes with a VoyageInput. Existing bookings keep their
 * price. A change of time or terminal notifies the travellers.
 */
export function editVoyage(context, voyageId, input) {
  const changes = parseVoyageInput(input);
  return runTransaction(context, async transaction => {
    const departures = await lockVoyage(transaction, voyageId);
    const [current] = departures;
    const voyage = {...current, ...changes};
    const hasChanged = field => voyage[field] !== current[field];
    assertVoyageStatus(current, ['scheduled', 'delayed']);
    // A delay can leave two voyages of a vessel at one time; both must stay editable.
    if (['vesselOrFlightNo', 'departAt'].some(hasChanged)) {
      await assertNoOtherVoyage(transaction, voyage);
    }
    if (hasChanged('departAt')) {
      assertFutureDeparture(voyage.departAt, context.clock.getCurrentTime());
      voyage.isDepartureTimeUnknown = false;
    }

    await saveClasses(transaction, departures, voyage);
    const bookings = await saveVoyage(transaction, voyage);
    if (ANNOUNCED_FIELDS.some(hasChanged)) {
      await notifyTravellers(transaction, bookings, 'voyage_rescheduled');
    }
    return getVoyage(transaction, voyageId);
  });
}

/** Deletes a voyage that no booking refers to. Any other voyage can only be cancelled. */
export function removeVoyage(context, voyageId) {
  return runTransaction(context, async transaction => {
    const departures = await lockVoyage(transaction, voyageId);
    await removeUnbookedDepartures(
      transaction,
      departures,
      'voyage_has_bookings',
    );
  });
}
