import moment from 'moment';
import {
  combineConditions,
  groupByPeriod,
  PERIOD_HOURS,
} from '../modules/weather/seaConditions.js';

const WIND_DIRECTIONS = new Map([
  ['utara', 'north'],
  ['timur laut', 'northeast'],
  ['timur', 'east'],
  ['tenggara', 'southeast'],
  ['selatan', 'south'],
  ['barat daya', 'southwest'],
  ['barat', 'west'],
  ['barat laut', 'northwest'],
]);

/**
 * @typedef {object} ForecastPeriod
 * @property {string} validFrom
 * @property {string} validTo
 * @property {string} issuedAt
 * @property {string} weather BMKG's label.
 * @property {number | null} windKt
 * @property {string | null} windFrom
 * @property {number} waveMinM
 * @property {number} waveMaxM
 */

function parseTime(text, field) {
  const time = moment.utc(text, 'YYYY-MM-DD HH:mm [UTC]', true);
  if (!time.isValid()) {
    throw new Error(`BMKG ${field}=${JSON.stringify(text)} is not a time`);
  }
  return time;
}

function getPeriodStart(point, issueEnd) {
  // The last point lies on valid_to. It belongs to the period that ends there.
  const time = moment.min(
    parseTime(point.time, 'time'),
    issueEnd.clone().subtract(1, 'minute'),
  );
  return time
    .startOf('hour')
    .subtract(time.hour() % PERIOD_HOURS, 'hours')
    .toISOString();
}

const parsePoint = (point, issueEnd) => ({
  validFrom: getPeriodStart(point, issueEnd),
  weather: point.weather?.trim() ?? '',
  windKt: Number.isFinite(point.wind_speed)
    ? Math.round(point.wind_speed)
    : null,
  windFrom: WIND_DIRECTIONS.get(point.wind_from?.trim().toLowerCase()) ?? null,
  waveMinM: point.wave_height,
  waveMaxM: point.wave_height,
});

// A point without a height must not count as a calm sea.
const hasWaveHeight = point =>
  Number.isFinite(point.wave_height) && point.wave_height >= 0;

/**
 * Groups the points of one BMKG issue into six-hour periods. Outliers are kept.
 * @returns {ForecastPeriod[]}
 * @throws {Error} When the issue is for another area, has expired or has no wave heights.
 */
export function parseMarineForecast(issue, {areaCode, now}) {
  if (issue?.code !== areaCode) {
    throw new Error(
      `BMKG returned code=${issue?.code}, expected code=${areaCode}`,
    );
  }
  const issuedAt = parseTime(issue.issued, 'issued').toISOString();
  const issueEnd = parseTime(issue.valid_to, 'valid_to');
  if (!issueEnd.isAfter(now)) {
    throw new Error(
      `BMKG issue for area ${areaCode} expired at ${issueEnd.toISOString()}`,
    );
  }
  const points = [
    ...(issue.forecast_day1 ?? []),
    ...(issue['forecast_day2-4'] ?? []),
  ]
    .filter(hasWaveHeight)
    .map(point => parsePoint(point, issueEnd));
  if (points.length === 0) {
    throw new Error(
      `BMKG issue for area ${areaCode} has no point with a wave_height`,
    );
  }

  return groupByPeriod(points).map(([validFrom, periodPoints]) => ({
    validFrom,
    validTo: moment.utc(validFrom).add(PERIOD_HOURS, 'hours').toISOString(),
    issuedAt,
    ...combineConditions(periodPoints),
  }));
}
