import {buildWaveChart} from '../../src/Services/waveChart';
import {CONFIG} from '../support/builders';
import {buildForecast, buildPeriod} from '../support/guideBuilders';

const buildChart = (periods, now = '2027-01-10T03:00:00Z') =>
  buildWaveChart(periods, {...CONFIG, now: Date.parse(now)});

describe('buildWaveChart', () => {
  it('keeps the caution line in the plot on a calm sea', () => {
    const {bars, cautionFraction} = buildChart([buildPeriod({waveMaxM: 1})]);

    expect(cautionFraction).toBe(1);
    expect(bars[0].heightFraction).toBe(0.4);
  });

  it('clips a 20.6 m bar and keeps it as the peak', () => {
    const chart = buildChart(
      buildForecast({'2027-01-10T06': {waveMaxM: 20.6}}),
    );

    expect(chart.bars[1]).toMatchObject({heightFraction: 1, isClipped: true});
    expect(chart).toMatchObject({peakIndex: 1, cautionFraction: 0.5});
  });

  it('starts at the period that contains now', () => {
    const {bars} = buildChart(buildForecast(), '2027-01-11T07:00:00Z');

    expect(bars[0].period.validFrom).toBe('2027-01-11T06:00:00.000Z');
  });

  it('keeps the position of a missing period', () => {
    const laterPeriod = buildPeriod({validFrom: '2027-01-10T06:00:00.000Z'});

    const {bars} = buildChart([laterPeriod]);

    expect([bars[0].period, bars[1].period]).toEqual([undefined, laterPeriod]);
  });
});
