import {describe, expect, it} from 'vitest';
import {parseMarineForecast} from '../../src/gateways/bmkgParser.js';
import {buildBmkgIssue} from '../support/bmkgIssues.js';

const parseIssue = options =>
  parseMarineForecast(buildBmkgIssue(options), {
    areaCode: 'M.21',
    now: new Date('2027-01-10T03:00:00Z'),
  });

const parseFirstPeriod = pointsByHour => parseIssue({pointsByHour})[0];

describe('parseMarineForecast', () => {
  it('groups 72 hours into 12 periods aligned to 00:00 UTC', () => {
    const periods = parseIssue();

    expect(periods).toHaveLength(12);
    expect(periods[1]).toMatchObject({
      validFrom: '2027-01-10T06:00:00.000Z',
      validTo: '2027-01-10T12:00:00.000Z',
    });
  });

  it("takes the lowest and highest wave of the period's own points", () => {
    const period = parseFirstPeriod({
      0: {wave_height: 0.4},
      5: {wave_height: 2.4},
      6: {wave_height: 3},
    });

    expect(period).toMatchObject({waveMinM: 0.4, waveMaxM: 2.4});
  });

  it('counts the point at valid_to in the last period', () => {
    const periods = parseIssue({pointsByHour: {72: {wave_height: 4}}});

    expect(periods.at(-1)).toMatchObject({
      validTo: '2027-01-13T00:00:00.000Z',
      waveMaxM: 4,
    });
  });

  it('keeps an outlier', () => {
    const period = parseFirstPeriod({
      1: {wave_height: 2.6},
      2: {wave_height: 20.6},
      3: {wave_height: 2.6},
    });

    expect(period.waveMaxM).toBe(20.6);
  });

  it('does not read a missing height as 0 m', () => {
    expect(parseFirstPeriod({2: {wave_height: null}}).waveMinM).toBe(1);
  });

  it.each([30, 5, null])(
    'takes the strongest wind_speed and its direction when wind_gust=%s',
    gustKt => {
      const period = parseFirstPeriod({
        3: {wind_speed: 22, wind_gust: gustKt, wind_from: 'Barat Laut'},
      });

      expect(period).toMatchObject({windKt: 22, windFrom: 'northwest'});
    },
  );

  it('takes the most severe weather label', () => {
    const period = parseFirstPeriod({
      0: {weather: 'Cerah'},
      1: {weather: 'Hujan Petir'},
      2: {weather: 'Hujan Ringan'},
    });

    expect(period.weather).toBe('Hujan Petir');
  });

  it.each([
    {weather: 'Badai Tropis'},
    {weather: null},
    {wind_from: 'Variabel'},
    {wind_from: ''},
    {wind_speed: null},
  ])('keeps the wave height of a point with %j', fields => {
    expect(parseFirstPeriod({2: {...fields, wave_height: 3.9}}).waveMaxM).toBe(
      3.9,
    );
  });

  it('accepts a name in two languages', () => {
    expect(parseIssue({name: {id: 'Laut Jawa', en: 'Java Sea'}})).toHaveLength(
      12,
    );
  });

  it.each([
    [{code: 'm.21'}, 'code=m.21, expected code=M.21'],
    [{valid_to: '2026-04-04 00:00 UTC'}, 'expired at 2026-04-04'],
    [{issued: '9 Januari 2027'}, 'issued="9 Januari 2027" is not a time'],
    [
      {forecast_day1: [], 'forecast_day2-4': null},
      'no point with a wave_height',
    ],
  ])('rejects an issue with %j', (fields, expectedMessage) => {
    expect(() => parseIssue(fields)).toThrow(expectedMessage);
  });
});
