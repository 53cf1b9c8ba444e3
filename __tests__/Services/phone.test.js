import {buildPhoneInput, parsePhone} from '../../src/Services/phone';

describe('parsePhone', () => {
  it.each([
    '0812-5550-0142',
    '+62 0812 5550 0142',
    '6281255500142',
    '006281255500142',
    '812 5550 0142',
    '(0812) 5550.0142',
    '\u202a+62 812\u20115550\u20110142\u202c',
  ])('reads %p as +6281255500142', number => {
    expect(parsePhone({country: 'ID', number})).toBe('+6281255500142');
  });

  it('prefers a typed calling code to the selected country', () => {
    expect(parsePhone({country: 'ID', number: '+65 8123 4567'})).toBe(
      '+6581234567',
    );
  });

  it.each(['', '0812', '031 3981234', 'call me'])(
    'returns null for %p',
    number => {
      expect(parsePhone({country: 'ID', number})).toBeNull();
    },
  );
});

describe('buildPhoneInput', () => {
  it.each(['+6281255500142', '+60123456789', '+46701234567'])(
    'returns an input that parses back to %s',
    number => {
      expect(parsePhone(buildPhoneInput(number))).toBe(number);
    },
  );
});
