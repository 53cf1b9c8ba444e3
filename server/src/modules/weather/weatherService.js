import {BUSINESS_RULES} from '../../businessRules.js';
import {runTransaction} from '../../db/transaction.js';
import {describeError} from '../../lib/errors.js';
import {addTime, getDayStart, getWibDate, isBefore} from '../../lib/wibTime.js';
import {
  combineConditions,
  getWarningLevel,
  getWeatherCode,
  groupByPeriod,
} from './seaConditions.js';
import {
  deleteForecastsEndedBefore,
  selectForecasts,
  updateFetchTimes,
  upsertForecasts,
} from './weatherRepository.js';

const RETENTION_DAYS = 7;
const CROSSING_NAME = 'Gresik–Bawean crossing';
const CROSSING_AREA_CODES = ['P.O.14', 'P.O.06', 'M.21', 'P.O.03'];
// BMKG misspells the names of the Bawean areas.
const AREA_NAMES = {
  'P.O.14': 'West Surabaya channel',
  'P.O.06': 'North Gresik waters',
  'M.21': 'East Java Sea',
  'P.O.03': 'South Bawean waters',
  'P.O.02': 'North Bawean waters',
  'P.O.05': 'Lamongan waters',
};

async function refreshArea(context, areaCode, now) {
  try {
    const periods = await context.weatherGateway.fetchForecast(areaCode, now);
    await runTransaction(context, async ({db}) => {
      await upsertForecasts(db, areaCode, periods, now);
      await updateFetchTimes(db, areaCode, now);
    });
  } catch (error) {
    context.logger.warn(
      {...describeError(error), areaCode},
      'forecast not refreshed',
    );
  }
}

/** Fetches each sea area. An area that fails keeps its stored rows and their `fetchedAt`. */
export async function refreshForecasts(context) {
  const now = context.clock.getCurrentTime();
  await Promise.all(
    Object.keys(AREA_NAMES).map(areaCode =>
      refreshArea(context, areaCode, now),
    ),
  );
  await deleteForecastsEndedBefore(
    context.db,
    addTime(now, -RETENTION_DAYS, 'days'),
  );
}

const getOldestFetchTime = rows =>
  rows.map(({fetchedAt}) => fetchedAt).sort()[0] ?? null;

function combineAreas(rows, areaCount) {
  const [{id, validFrom, validTo}] = rows;
  const conditions = combineConditions(rows);
  return {
    id,
    validFrom,
    validTo,
    ...conditions,
    // A crossing is never calmer than its roughest area.
    waveMinM: Math.max(...rows.map(({waveMinM}) => waveMinM)),
    weatherCode: getWeatherCode(conditions.weather),
    warningLevel: getWarningLevel(conditions.waveMaxM),
    isIncomplete: rows.length < areaCount,
    fetchedAt: getOldestFetchTime(rows),
  };
}

/**
 * Returns the stored periods that overlap today (WIB) or a later day.
 * @param {string} [area] An area code, or `crossing` for the worst of the areas on the route.
 */
export async function getWeather({db, clock}, area = 'crossing') {
  const now = clock.getCurrentTime();
  const areaCodes = area === 'crossing' ? CROSSING_AREA_CODES : [area];
  const rows = await selectForecasts(
    db,
    areaCodes,
    getDayStart(getWibDate(now)),
  );
  const items = groupByPeriod(rows).map(([, periodRows]) => ({
    areaCode: area,
    areaName: AREA_NAMES[area] ?? CROSSING_NAME,
    ...combineAreas(periodRows, areaCodes.length),
  }));

  const unexpiredItems = items.filter(({validTo}) => isBefore(now, validTo));
  const fetchedAt = getOldestFetchTime(unexpiredItems);
  return {
    items,
    fetchedAt,
    isStale:
      !fetchedAt ||
      isBefore(
        addTime(fetchedAt, BUSINESS_RULES.staleForecastHours, 'hours'),
        now,
      ),
    isIncomplete:
      !fetchedAt || unexpiredItems.some(({isIncomplete}) => isIncomplete),
  };
}
