import {getWeather} from '../Services/Api/weatherApi';
import {summarizeForecast} from '../Services/seaForecast';
import {useAppConfig} from './useAppConfig';
import {useResource} from './useResource';
import {useServerNow} from './useServerNow';

// The server fetches from BMKG once an hour.
const REFRESH_INTERVAL_MS = 10 * 60_000;

/**
 * Returns a sea area's forecast as a Resource, with its `periods`, the server's `now` and
 * `summarizeRange(range)`.
 */
export function useSeaForecast(area = 'crossing') {
  const resource = useResource(getWeather, area, {
    pollingInterval: REFRESH_INTERVAL_MS,
  });
  const now = useServerNow();
  // Until the first config response, no forecast counts as fresh.
  const staleForecastHours = useAppConfig()?.staleForecastHours ?? 0;
  const periods = resource.data?.items ?? [];

  return {
    ...resource,
    periods,
    now,
    summarizeRange: range =>
      summarizeForecast(periods, range, {now, staleForecastHours}),
  };
}
