import {addTime} from '../../src/lib/wibTime.js';
import {refreshForecasts} from '../../src/modules/weather/weatherService.js';
import {readBody, requestAsGuest} from './requests.js';
import {testContext} from './testContext.js';

/** By default, a calm period that covers TEST_START_TIME. */
export const buildPeriod = ({
  validFrom = '2027-01-10T00:00:00.000Z',
  ...overrides
} = {}) => ({
  validFrom,
  validTo: addTime(validFrom, 6, 'hours').toISOString(),
  issuedAt: '2027-01-09T12:00:00.000Z',
  weather: 'Berawan',
  windKt: 12,
  windFrom: 'west',
  waveMinM: 0.5,
  waveMaxM: 1,
  ...overrides,
});

/** Runs the forecast job with `fetchForecast(areaCode, now)` as its WeatherGateway. */
export const storeForecasts = fetchForecast =>
  refreshForecasts({...testContext, weatherGateway: {fetchForecast}});

export const fetchWeather = area =>
  readBody(requestAsGuest().get('/weather').query({area}));
