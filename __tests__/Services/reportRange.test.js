import {i18n} from '../../src/Localization/i18n';
import {
  formatDateRange,
  getPresetRange,
  setRangeEnd,
  setRangeStart,
} from '../../src/Services/reportRange';

const RANGE = {from: '2027-01-04', to: '2027-01-10'};

describe('getPresetRange', () => {
  it.each([
    ['today', '2028-03-03', '2028-03-03'],
    ['last7Days', '2028-02-26', '2028-03-03'],
    ['thisMonth', '2028-03-01', '2028-03-03'],
    ['lastMonth', '2028-02-01', '2028-02-29'],
    ['thisYear', '2028-01-01', '2028-03-03'],
  ])('%s on 3 March 2028 is %s to %s', (preset, from, to) => {
    expect(getPresetRange(preset, '2028-03-03')).toEqual({from, to});
  });
});

describe('setRangeStart', () => {
  it.each([
    ['2026-01-10', '2027-01-10'],
    ['2026-01-09', '2027-01-09'],
    ['2027-01-12', '2027-01-12'],
  ])('from=%s gives to=%s', (from, to) => {
    expect(setRangeStart(RANGE, from)).toEqual({from, to});
  });
});

describe('setRangeEnd', () => {
  it.each([
    ['2028-01-04', '2027-01-04'],
    ['2028-01-05', '2027-01-05'],
    ['2027-01-02', '2027-01-02'],
  ])('to=%s gives from=%s', (to, from) => {
    expect(setRangeEnd(RANGE, to)).toEqual({from, to});
  });
});

describe('formatDateRange', () => {
  beforeAll(() => i18n.changeLanguage('en'));

  it.each([
    ['2027-01-10', '10 Jan 2027'],
    ['2027-01-04', '4 Jan – 10 Jan 2027'],
    ['2026-12-28', '28 Dec 2026 – 10 Jan 2027'],
  ])('formats from=%s as %s', (from, expectedText) => {
    expect(formatDateRange({from, to: '2027-01-10'})).toBe(expectedText);
  });
});
