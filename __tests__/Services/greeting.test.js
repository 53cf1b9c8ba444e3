import {i18n} from '../../src/Localization/i18n';
import {formatGreeting} from '../../src/Services/greeting';

describe('formatGreeting', () => {
  beforeEach(() => i18n.changeLanguage('id'));

  it.each([
    ['01:00', 'Selamat malam'],
    ['06:12', 'Selamat pagi'],
    ['12:00', 'Selamat siang'],
    ['15:00', 'Selamat sore'],
    ['23:59', 'Selamat malam'],
  ])('at %s WIB returns "%s"', (time, expectedGreeting) => {
    expect(formatGreeting(`2027-01-10T${time}+07:00`)).toBe(expectedGreeting);
  });

  it.each([
    ['Siti Rahmawati', 'Selamat pagi, Siti'],
    ['H. M. Ridwan, S.Pd.', 'Selamat pagi, Ridwan'],
    ['', 'Selamat pagi'],
  ])('for the name "%s" returns "%s"', (fullName, expectedGreeting) => {
    expect(formatGreeting('2027-01-10T06:12+07:00', fullName)).toBe(
      expectedGreeting,
    );
  });
});
