import {randomUUID} from 'node:crypto';
import {runTransaction} from '../../db/transaction.js';
import {ConflictError} from '../../lib/errors.js';
import {announceDepartures} from '../events/eventHub.js';
import {listOccurrences} from './recurrence.js';
import {
  insertDepartures,
  lockSchedule,
  selectVesselVoyages,
} from './voyageRepository.js';
import {assertFutureDeparture, parseVoyageInput} from './voyageValidation.js';

async function planOccurrences({db, clock}, schedule) {
  const occurrences = listOccurrences(schedule);
  assertFutureDeparture(occurrences[0].departAt, clock.getCurrentTime());
  const existingVoyages = await selectVesselVoyages(
    db,
    schedule,
    occurrences.map(({departAt}) => departAt),
  );
  const existingTimes = new Set(existingVoyages.map(({departAt}) => departAt));
  return occurrences.map(occurrence => ({
    ...occurrence,
    isDuplicate: existingTimes.has(occurrence.departAt),
  }));
}

/** Lists the voyages of a ScheduleInput, and marks those that exist already. */
export function previewSchedule(context, input) {
  return planOccurrences(context, parseVoyageInput(input));
}

/**
 * Creates the voyages of a ScheduleInput that do not exist yet.
 * @returns {Promise<object[]>} The new departures, by time and fare.
 */
export function createSchedule(context, input) {
  const schedule = parseVoyageInput(input);
  return runTransaction(context, async transaction => {
    await lockSchedule(transaction.db);
    const occurrences = (await planOccurrences(transaction, schedule))
      .filter(occurrence => !occurrence.isDuplicate)
      .map(occurrence => ({...occurrence, voyageId: randomUUID()}));
    if (occurrences.length === 0) {
      throw new ConflictError(
        'duplicate_voyage',
        `${schedule.vesselOrFlightNo} already departs at every requested time`,
      );
    }
    const departures = await insertDepartures(transaction.db, {
      voyage: schedule,
      occurrences,
      classes: schedule.classes,
      now: context.clock.getCurrentTime(),
    });
    announceDepartures(
      transaction,
      departures.map(({id}) => id),
    );
    return departures;
  });
}
