import {StubWeatherGateway} from '../../server/dev/StubWeatherGateway.js';
import {storeForecasts} from '../../server/test/support/forecasts.js';

/**
 * Stores the development forecast: two calm days, a caution day and a danger day.
 * `transformPeriods(periods, areaCode)` can change an area's periods first.
 */
export function storeSampleForecast(transformPeriods = periods => periods) {
  const gateway = new StubWeatherGateway();
  return storeForecasts(async (areaCode, now) =>
    transformPeriods(await gateway.fetchForecast(areaCode, now), areaCode),
  );
}
