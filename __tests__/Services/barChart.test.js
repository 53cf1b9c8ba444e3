import {getAxisMax, getBarIndex, layOutBars} from '../../src/Services/barChart';

const PLOT = {width: 200, height: 100, axisMax: 1_000_000};

describe('getAxisMax', () => {
  it.each([
    [1, 1],
    [305_000, 400_000],
    [1_000_000, 1_000_000],
    [8_000_001, 10_000_000],
  ])('rounds %i up to %i', (maxValue, expected) => {
    expect(getAxisMax(maxValue)).toBe(expected);
  });
});

describe('layOutBars', () => {
  it('centres a single bar at a limited width', () => {
    expect(layOutBars([500_000], PLOT)).toEqual([
      {x: 80, y: 50, width: 40, height: 50},
    ]);
  });

  it('keeps a small value visible, and draws nothing for 0', () => {
    const bars = layOutBars([1, 0], PLOT);

    expect(bars.map(({height}) => height)).toEqual([2, 0]);
  });
});

describe('getBarIndex', () => {
  it.each([
    [-30, 0],
    [100, 5],
    [250, 9],
  ])('maps x=%i to index %i', (x, expectedIndex) => {
    expect(getBarIndex(x, {width: 200, barCount: 10})).toBe(expectedIndex);
  });
});
