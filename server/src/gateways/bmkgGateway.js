import {parseMarineForecast} from './bmkgParser.js';

const REQUEST_TIMEOUT_MS = 20_000;

/**
 * @typedef {object} WeatherGateway
 * @property {(areaCode: string, now: Date) => Promise<import('./bmkgParser.js').ForecastPeriod[]>} fetchForecast
 *   Returns the periods of the area's latest issue. Rejects when there is no usable issue.
 */

/**
 * Reads marine forecasts from BMKG, the national meteorological agency.
 * @param {{baseUrl: string, contactUrl: string, timeoutMs?: number}} options
 *   `contactUrl` identifies this deployment in the User-Agent.
 * @returns {WeatherGateway}
 */
export function createBmkgGateway({
  baseUrl,
  contactUrl,
  timeoutMs = REQUEST_TIMEOUT_MS,
}) {
  return {
    async fetchForecast(areaCode, now) {
      const response = await fetch(`${baseUrl}/perairan/${areaCode}.json`, {
        headers: {
          Accept: 'application/json',
          'User-Agent': `LayarBawean (+${contactUrl})`,
        },
        signal: AbortSignal.timeout(timeoutMs),
      }).catch(error => {
        throw new Error(
          `BMKG request for area ${areaCode} failed: ${error.cause?.code ?? error.name}`,
        );
      });
      const text = await response.text();
      if (!response.ok) {
        throw new Error(
          `BMKG answered status=${response.status} for area ${areaCode}`,
        );
      }
      return parseMarineForecast(JSON.parse(text), {areaCode, now});
    },
  };
}
