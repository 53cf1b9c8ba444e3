import moment from 'moment';
import {getDayStart, getWibDate} from '../src/lib/wibTime.js';
import {PERIOD_HOURS} from '../src/modules/weather/seaConditions.js';

// [weather, windKt, waveMinM, waveMaxM], from 19:00 WIB yesterday. Today and
// tomorrow are calm, the third day is caution and the fourth is danger.
const PERIODS = [
  ['Cerah Berawan', 10, 0.8, 1.0],
  ['Cerah Berawan', 12, 0.8, 1.0],
  ['Cerah Berawan', 12, 0.9, 1.2],
  ['Cerah Berawan', 12, 1.1, 1.4],
  ['Cerah Berawan', 12, 1.2, 1.4],
  ['Berawan', 14, 1.3, 1.6],
  ['Hujan Ringan', 16, 1.5, 1.8],
  ['Hujan Ringan', 16, 1.6, 1.9],
  ['Hujan Ringan', 16, 1.7, 1.9],
  ['Hujan Sedang', 20, 2.0, 2.3],
  ['Hujan Petir', 22, 2.2, 2.6],
  ['Hujan Petir', 24, 2.4, 2.8],
  ['Hujan Lebat', 24, 2.5, 2.8],
  ['Hujan Petir', 31, 3.4, 4.2],
];

/** A WeatherGateway that returns the same forecast, relative to today, for every area. */
export class StubWeatherGateway {
  async fetchForecast(areaCode, now) {
    const firstPeriodStart = moment.utc(getDayStart(getWibDate(now))).hour(12);
    const getPeriodStart = index =>
      firstPeriodStart
        .clone()
        .add(index * PERIOD_HOURS, 'hours')
        .toISOString();
    return PERIODS.map(([weather, windKt, waveMinM, waveMaxM], index) => ({
      validFrom: getPeriodStart(index),
      validTo: getPeriodStart(index + 1),
      issuedAt: getPeriodStart(0),
      weather,
      windKt,
      windFrom: 'west',
      waveMinM,
      waveMaxM,
    }));
  }
}
