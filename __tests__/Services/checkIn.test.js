import {i18n} from '../../src/Localization/i18n';
import {
  formatTicketedTrip,
  validateTicketCode,
} from '../../src/Services/checkIn';
import {buildBooking} from '../support/builders';

beforeAll(() => i18n.changeLanguage('en'));

describe('validateTicketCode', () => {
  it.each(['7KQ4M9XD2H', '7kq4m 9xd2h', ' 7KQ4M-9XD2H '])(
    'accepts %j',
    text => {
      expect(validateTicketCode(text)).toBe(true);
    },
  );

  it.each([
    ['', /10 letters and digits/],
    ['7KQ4M9XD2', /10 letters and digits/],
    ['lb-4f7k2q', /booking reference/],
  ])('explains why %j is refused', (text, expectedMessage) => {
    expect(validateTicketCode(text)).toMatch(expectedMessage);
  });
});

describe('formatTicketedTrip', () => {
  it.each([
    ['Executive · 09:00 Gresik to Bawean', {type: 'ferry'}],
    [
      'Tour · Gili Noko',
      {type: 'tour', trip: {titleId: '', titleEn: 'Gili Noko'}},
    ],
    [
      'Car · 09:00 Tambak to Bawean port',
      {
        type: 'shuttle',
        shuttleDirection: 'drop_at_port',
        trip: {port: 'island', zone: 'Tambak', vehicle: 'car'},
      },
    ],
  ])('returns %s', (expected, fields) => {
    expect(formatTicketedTrip(buildBooking(fields))).toBe(expected);
  });
});
