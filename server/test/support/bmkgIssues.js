import moment from 'moment';

const DAY_1_HOURS = Array.from({length: 24}, (_, index) => index);
const LATER_HOURS = Array.from({length: 17}, (_, index) => 24 + index * 3);

/**
 * Builds a calm issue in BMKG's format, valid for 72 hours from 10 January, 00:00 UTC.
 * @param {{pointsByHour?: Record<number, object>}} [options] `pointsByHour` overrides fields
 *   of the point at each hour since `valid_from`. Any other option replaces a field of the issue.
 */
export function buildBmkgIssue({pointsByHour = {}, ...overrides} = {}) {
  const buildPoint = hour => ({
    time: moment
      .utc('2027-01-10')
      .add(hour, 'hours')
      .format('YYYY-MM-DD HH:mm [UTC]'),
    weather: 'Berawan',
    wind_from: 'Barat',
    wind_speed: 10,
    wind_gust: 18,
    wave_cat: 'Rendah',
    wave_height: 1,
    ...pointsByHour[hour],
  });
  return {
    code: 'M.21',
    name: 'Laut Jawa bagian timur',
    issued: '2027-01-09 12:00 UTC',
    valid_from: '2027-01-10 00:00 UTC',
    valid_to: '2027-01-13 00:00 UTC',
    forecast_day1: DAY_1_HOURS.map(buildPoint),
    'forecast_day2-4': LATER_HOURS.map(buildPoint),
    ...overrides,
  };
}
