import {i18n} from '../../src/Localization/i18n';
import {
  addDays,
  combineDateAndTime,
  formatDateTime,
  formatDuration,
  formatRecentTime,
  getWibDate,
} from '../../src/Services/dateTime';

beforeEach(() => i18n.changeLanguage('en'));

describe('dateTime', () => {
  it.each([
    ['2027-01-11T16:59:59Z', '2027-01-11'],
    ['2027-01-11T17:00:00Z', '2027-01-12'],
  ])('getWibDate(%s) is %s', (time, expected) => {
    expect(getWibDate(time)).toBe(expected);
  });

  it('combines a date and a time in WIB', () => {
    expect(combineDateAndTime('2027-01-12', '06:15')).toBe(
      '2027-01-11T23:15:00.000Z',
    );
  });

  it('adds days across a month', () => {
    expect(addDays('2027-02-28', 1)).toBe('2027-03-01');
  });

  it('formats in the current language', async () => {
    await i18n.changeLanguage('id');

    expect(formatDateTime('2027-05-12T02:00:00Z')).toBe('Rab 12 Mei · 09:00');
  });

  it('names the date of a time before today', () => {
    expect(
      formatRecentTime('2027-01-08T23:12:00Z', '2027-01-10T03:00:00Z'),
    ).toBe('9 Jan 06:12');
  });

  it.each([
    [52, '52 min'],
    [540, '9 h'],
    [210, '3 h 30 min'],
  ])('formatDuration(%i) is %s', (minutes, expected) => {
    expect(formatDuration(minutes)).toBe(expected);
  });
});
