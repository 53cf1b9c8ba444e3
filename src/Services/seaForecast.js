/**
 * Summarises forecast periods for a time range. Expiry and staleness are computed from `now`,
 * not read from the response, because the cached copy ages on the phone.
 */
import {
  addDays,
  addTime,
  combineDateAndTime,
  getDayOffset,
  getWibDate,
  isBefore,
} from './dateTime';

/**
 * @typedef {import('./Api/baseApi').Schemas['WeatherForecast']} Period
 * @typedef {{startTime: string | number, endTime: string | number}} TimeRange
 */

const MIN_DAY_COUNT = 3;

// From the mildest to the most severe. An unknown label may name a hazard.
const WEATHER_CODES_BY_SEVERITY = [
  'clear',
  'partly_cloudy',
  'cloudy',
  'overcast',
  'unknown',
  'haze',
  'fog',
  'smoke',
  'light_rain',
  'moderate_rain',
  'heavy_rain',
  'very_heavy_rain',
  'extreme_rain',
  'lightning',
  'thunderstorm',
];

export const isExpired = (period, now) => !isBefore(now, period.validTo);

/** Returns the period that contains `time`, or undefined. */
export const findPeriodAt = (periods, time) =>
  periods.find(
    period => !isBefore(time, period.validFrom) && !isExpired(period, time),
  );

/** @returns {TimeRange} From midnight to midnight in WIB. */
export const getDayRange = date => ({
  startTime: combineDateAndTime(date, '00:00'),
  endTime: combineDateAndTime(addDays(date, 1), '00:00'),
});

/** @returns {TimeRange} The day, extended to the last arrival of a sailing that is not cancelled. */
export function getSailingRange(date, departures) {
  const {startTime, endTime} = getDayRange(date);
  const arrivalTimes = departures
    .filter(({status}) => status !== 'cancelled')
    .map(({arriveAt}) => arriveAt);
  return {startTime, endTime: [endTime, ...arrivalTimes].sort().pop()};
}

/** Returns today, the next two dates, and each later date up to the start of the last period. */
export function listForecastDates(periods, now) {
  const today = getWibDate(now);
  const dayCount = Math.max(
    MIN_DAY_COUNT,
    ...periods.map(
      ({validFrom}) => getDayOffset(getWibDate(validFrom), today) + 1,
    ),
  );
  return Array.from({length: dayCount}, (_, index) => addDays(today, index));
}

const findWorstPeriod = (periods, getSeverity) =>
  [...periods].sort(
    (first, second) => getSeverity(second) - getSeverity(first),
  )[0];

function isRangeCovered(periods, {startTime, endTime}) {
  const period = findPeriodAt(periods, startTime);
  if (!period) {
    return false;
  }
  return (
    !isBefore(period.validTo, endTime) ||
    isRangeCovered(periods, {startTime: period.validTo, endTime})
  );
}

/**
 * Returns the worst conditions of the periods that overlap `range`, or null when none of them is
 * still valid. `isPartial` means that some of the range's remaining time has no period;
 * `isIncomplete` means that a sea area has no data.
 * @param {Period[]} allPeriods
 * @param {TimeRange} range
 * @param {{now: string | number, staleForecastHours: number}} options
 */
export function summarizeForecast(
  allPeriods,
  {startTime, endTime},
  {now, staleForecastHours},
) {
  const periods = allPeriods.filter(
    period =>
      isBefore(period.validFrom, endTime) && !isExpired(period, startTime),
  );
  const validPeriods = periods.filter(period => !isExpired(period, now));
  if (validPeriods.length === 0) {
    return null;
  }

  const {waveMaxM, warningLevel} = findWorstPeriod(
    periods,
    period => period.waveMaxM,
  );
  const {windKt} = findWorstPeriod(periods, period => period.windKt ?? -1);
  const {weather, weatherCode} = findWorstPeriod(periods, period =>
    WEATHER_CODES_BY_SEVERITY.indexOf(period.weatherCode),
  );
  const [fetchedAt] = validPeriods.map(period => period.fetchedAt).sort();
  return {
    periods,
    waveMinM: Math.min(...periods.map(period => period.waveMinM)),
    waveMaxM,
    warningLevel,
    windKt,
    weather,
    weatherCode,
    fetchedAt,
    isStale: isBefore(addTime(fetchedAt, staleForecastHours, 'hours'), now),
    isIncomplete: validPeriods.some(period => period.isIncomplete),
    isPartial: !isRangeCovered(periods, {
      startTime: isBefore(startTime, now) ? now : startTime,
      endTime,
    }),
  };
}

/** Returns `danger`, `caution` or `none`; `uncertain` for low waves from old or missing data. */
export function getSeaState({warningLevel, isStale, isIncomplete, isPartial}) {
  const isUncertain = isStale || isIncomplete || isPartial;
  return warningLevel === 'none' && isUncertain ? 'uncertain' : warningLevel;
}
