import {
  findPeriodAt,
  getDayRange,
  getSailingRange,
  getSeaState,
  listForecastDates,
  summarizeForecast,
} from '../../src/Services/seaForecast';
import {buildDeparture} from '../support/builders';
import {buildForecast, buildPeriod} from '../support/guideBuilders';

const NOW = '2027-01-10T03:00:00.000Z';

const summarizeDay = (periods, date, now = NOW) =>
  summarizeForecast(periods, getDayRange(date), {now, staleForecastHours: 6});

describe('summarizeForecast', () => {
  it('takes the waves, wind and weather from the worst period of each', () => {
    const periods = buildForecast({
      '2027-01-11T00': {waveMaxM: 2.8, warningLevel: 'caution'},
      '2027-01-11T06': {windKt: 30, waveMinM: 0.3},
      '2027-01-11T12': {weatherCode: 'thunderstorm', windKt: null},
    });

    expect(summarizeDay(periods, '2027-01-11')).toMatchObject({
      waveMinM: 0.3,
      waveMaxM: 2.8,
      warningLevel: 'caution',
      windKt: 30,
      weatherCode: 'thunderstorm',
    });
  });

  it.each(['2027-01-10', '2027-01-11'])(
    'counts the period from 19:00 to 01:00 WIB for %s',
    date => {
      const periods = buildForecast({'2027-01-10T12': {waveMaxM: 3}});

      expect(summarizeDay(periods, date).waveMaxM).toBe(3);
    },
  );

  it('returns null for a day without periods', () => {
    expect(summarizeDay(buildForecast(), '2027-01-14')).toBeNull();
  });

  it('returns null when every period of the day has expired', () => {
    expect(
      summarizeDay([buildPeriod()], '2027-01-10', '2027-01-10T06:00:00Z'),
    ).toBeNull();
  });

  it.each([
    ['2027-01-10T08:00:00Z', false],
    ['2027-01-10T08:00:01Z', true],
  ])(
    'at %s sets isStale=%s for a forecast fetched at 02:00 UTC',
    (now, expectedIsStale) => {
      expect(summarizeDay(buildForecast(), '2027-01-11', now).isStale).toBe(
        expectedIsStale,
      );
    },
  );

  it('ignores the fetchedAt of an expired period', () => {
    const expiredPeriod = buildPeriod({
      validFrom: '2027-01-09T12:00:00.000Z',
      fetchedAt: '2027-01-09T17:00:00.000Z',
    });

    const summary = summarizeDay(
      [expiredPeriod, ...buildForecast()],
      '2027-01-10',
    );

    expect(summary.isStale).toBe(false);
  });

  it('sets isPartial when the forecast ends during the day', () => {
    expect(summarizeDay(buildForecast(), '2027-01-13').isPartial).toBe(true);
  });

  it('sets isPartial when a period in the middle of the day is missing', () => {
    const periods = buildForecast().filter(
      ({validFrom}) => !validFrom.startsWith('2027-01-11T06'),
    );

    expect(summarizeDay(periods, '2027-01-11').isPartial).toBe(true);
  });

  it('needs no period for the hours that have passed', () => {
    expect(summarizeDay(buildForecast(), '2027-01-10').isPartial).toBe(false);
  });

  it('sets isIncomplete when one period lacks a sea area', () => {
    const periods = buildForecast({'2027-01-11T06': {isIncomplete: true}});

    expect(summarizeDay(periods, '2027-01-11').isIncomplete).toBe(true);
  });
});

describe('getSeaState', () => {
  const flags = ['isStale', 'isIncomplete', 'isPartial'];

  it.each(flags)('returns uncertain for low waves with %s', flag => {
    expect(getSeaState({warningLevel: 'none', [flag]: true})).toBe('uncertain');
  });

  it.each(flags)('keeps a warning with %s', flag => {
    expect(getSeaState({warningLevel: 'danger', [flag]: true})).toBe('danger');
  });
});

describe('findPeriodAt', () => {
  it('excludes a period at its validTo', () => {
    const period = buildPeriod();

    expect(findPeriodAt([period], period.validTo)).toBeUndefined();
  });
});

describe('getSailingRange', () => {
  it.each([
    ['scheduled', '2027-01-12T05:30:00.000Z', '2027-01-12T17:00:00.000Z'],
    ['scheduled', '2027-01-12T23:00:00.000Z', '2027-01-12T23:00:00.000Z'],
    ['cancelled', '2027-01-12T23:00:00.000Z', '2027-01-12T17:00:00.000Z'],
  ])(
    'for a %s sailing that arrives at %s ends at %s',
    (status, arriveAt, expectedEndTime) => {
      const range = getSailingRange('2027-01-12', [
        buildDeparture({status, arriveAt}),
      ]);

      expect(range.endTime).toBe(expectedEndTime);
    },
  );
});

describe('listForecastDates', () => {
  it('lists three dates when the forecast is shorter', () => {
    expect(listForecastDates([buildPeriod()], NOW)).toEqual([
      '2027-01-10',
      '2027-01-11',
      '2027-01-12',
    ]);
  });

  it('extends to the date of the last period', () => {
    expect(listForecastDates(buildForecast(), NOW).at(-1)).toBe('2027-01-13');
  });
});
