import {describe, expect, it} from 'vitest';
import {
  buildPeriod,
  fetchWeather,
  storeForecasts,
} from '../support/forecasts.js';
import {testContext} from '../support/testContext.js';
import {setUpTestServer, TEST_START_TIME} from '../support/testServer.js';

setUpTestServer();

const TOMORROW = '2027-01-11T00:00:00.000Z';

const storePeriods = (...periods) =>
  storeForecasts(() => periods.map(buildPeriod));

const storeAllAreasExcept = failingAreaCode =>
  storeForecasts(areaCode => {
    if (areaCode === failingAreaCode) {
      throw new Error('simulated outage');
    }
    return [buildPeriod()];
  });

describe('GET /weather for the crossing', () => {
  it.each([
    ['P.O.14', 'caution'],
    ['P.O.06', 'caution'],
    ['M.21', 'caution'],
    ['P.O.03', 'caution'],
    ['P.O.02', 'none'],
    ['P.O.05', 'none'],
  ])(
    'turns 2.8 m in %s into warningLevel=%s',
    async (roughAreaCode, warningLevel) => {
      await storeForecasts(areaCode => [
        buildPeriod({waveMaxM: areaCode === roughAreaCode ? 2.8 : 1}),
      ]);

      expect(await fetchWeather()).toMatchObject({
        items: [{warningLevel}],
        isIncomplete: false,
      });
    },
  );

  it('takes the worst wind and weather from different areas', async () => {
    const conditions = {
      'M.21': {windKt: 25},
      'P.O.03': {weather: 'Hujan Petir'},
    };
    await storeForecasts(areaCode => [buildPeriod(conditions[areaCode])]);

    expect(await fetchWeather()).toMatchObject({
      items: [{windKt: 25, weatherCode: 'thunderstorm'}],
    });
  });

  it('is incomplete when one area has no data', async () => {
    await storeAllAreasExcept('M.21');

    expect(await fetchWeather()).toMatchObject({
      items: [{isIncomplete: true}],
      isIncomplete: true,
    });
  });

  it('has the oldest fetchedAt of its areas', async () => {
    await storePeriods({});
    testContext.clock.advanceTime(1, 'hours');

    await storeAllAreasExcept('M.21');

    expect(await fetchWeather()).toMatchObject({fetchedAt: TEST_START_TIME});
  });

  it('is stale and incomplete without any forecast', async () => {
    expect(await fetchWeather()).toEqual({
      items: [],
      fetchedAt: null,
      isStale: true,
      isIncomplete: true,
    });
  });
});

describe('GET /weather for one area', () => {
  it("uses the project's own area name", async () => {
    await storePeriods({});

    expect(await fetchWeather('P.O.02')).toMatchObject({
      items: [{areaCode: 'P.O.02', areaName: 'North Bawean waters'}],
    });
  });

  it('passes on an unknown weather label', async () => {
    await storePeriods({weather: 'Badai Tropis'});

    expect(await fetchWeather('M.21')).toMatchObject({
      items: [{weather: 'Badai Tropis', weatherCode: 'unknown'}],
    });
  });

  it('starts with the period that overlaps midnight WIB', async () => {
    await storePeriods(
      {validFrom: '2027-01-09T06:00:00.000Z'},
      {validFrom: '2027-01-09T12:00:00.000Z'},
    );

    expect(await fetchWeather('M.21')).toMatchObject({
      items: [{validFrom: '2027-01-09T12:00:00.000Z'}],
    });
  });

  it.each([
    [360, false],
    [361, true],
  ])(
    '%i minutes after the fetch has isStale=%s',
    async (ageMinutes, isStale) => {
      await storePeriods({validFrom: TOMORROW});

      testContext.clock.advanceTime(ageMinutes, 'minutes');

      expect(await fetchWeather('M.21')).toMatchObject({isStale});
    },
  );

  it('replaces the periods that a new issue covers and keeps earlier ones', async () => {
    await storePeriods({waveMaxM: 1}, {validFrom: TOMORROW, waveMaxM: 3});

    await storePeriods({
      validFrom: TOMORROW,
      waveMaxM: 2,
      issuedAt: '2027-01-10T12:00:00Z',
    });

    expect(await fetchWeather('M.21')).toMatchObject({
      items: [{waveMaxM: 1}, {waveMaxM: 2}],
    });
  });

  it('updates fetchedAt on an unexpired period that the new issue does not cover', async () => {
    await storePeriods({});
    const fetchedAt = '2027-01-10T04:00:00.000Z';
    testContext.clock.setTime(fetchedAt);

    await storePeriods({validFrom: TOMORROW});

    expect(await fetchWeather('M.21')).toMatchObject({
      items: [{fetchedAt}, {fetchedAt}],
    });
  });

  it('does not replace a period with that of an older issue', async () => {
    await storePeriods({waveMaxM: 3, issuedAt: '2027-01-09T12:00:00Z'});

    await storePeriods({waveMaxM: 1, issuedAt: '2027-01-08T12:00:00Z'});

    expect(await fetchWeather('M.21')).toMatchObject({items: [{waveMaxM: 3}]});
  });
});
