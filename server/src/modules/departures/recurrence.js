import {BUSINESS_RULES} from '../../businessRules.js';
import {InvalidRequestError} from '../../lib/errors.js';
import {
  addTime,
  convertToWib,
  countDays,
  getWibDate,
} from '../../lib/wibTime.js';

const {maxRecurrenceDays} = BUSINESS_RULES;

/**
 * Expands a schedule into the times of its voyages.
 * @param {{departAt: string, arriveAt: string, recurrence?: {weekdays: number[], untilDate: string}}} schedule
 * @returns {{departAt: string, arriveAt: string}[]}
 */
export function listOccurrences({departAt, arriveAt, recurrence}) {
  if (!recurrence) {
    return [{departAt, arriveAt}];
  }
  const {weekdays, untilDate} = recurrence;
  const dayCount = countDays(getWibDate(departAt), untilDate);
  if (dayCount < 1 || dayCount > maxRecurrenceDays) {
    throw new InvalidRequestError(
      'invalid_recurrence',
      `recurrence spans ${dayCount} days, expected 1 to ${maxRecurrenceDays}`,
      {field: 'recurrence.untilDate'},
    );
  }
  const occurrences = Array.from({length: dayCount}, (_, dayOffset) => ({
    departAt: addTime(departAt, dayOffset, 'days').toISOString(),
    arriveAt: addTime(arriveAt, dayOffset, 'days').toISOString(),
  })).filter(occurrence =>
    weekdays.includes(convertToWib(occurrence.departAt).isoWeekday()),
  );
  if (occurrences.length === 0) {
    throw new InvalidRequestError(
      'invalid_recurrence',
      `no date through ${untilDate} falls on weekdays=${weekdays}`,
      {field: 'recurrence.weekdays'},
    );
  }
  return occurrences;
}
