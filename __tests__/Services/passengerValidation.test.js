import {i18n} from '../../src/Localization/i18n';
import {
  findIdNumberError,
  findPhoneError,
} from '../../src/Services/passengerValidation';
import {CONFIG} from '../support/builders';

beforeAll(() => i18n.changeLanguage('en'));

describe('findIdNumberError', () => {
  it.each([
    ['nik', '3525 1712 0590 0003'],
    ['nik', '35.25.17-120590-0003'],
    ['passport', 'a12345'],
    ['passport', 'AB1234567890'],
  ])('accepts %s %s', (idType, idNumber) => {
    expect(findIdNumberError({idType, idNumber}, CONFIG, [])).toBeUndefined();
  });

  it.each([
    ['nik', '', /16 digits/],
    ['nik', '352517120590000', /16 digits/],
    ['nik', '35251712059000031', /16 digits/],
    ['nik', '352517120590000O', /16 digits/],
    ['passport', 'A1234', /6 to 12/],
    ['passport', 'AB12345678901', /6 to 12/],
    ['passport', 'A123/567', /6 to 12/],
  ])('rejects %s "%s"', (idType, idNumber, expectedMessage) => {
    expect(findIdNumberError({idType, idNumber}, CONFIG, [])).toMatch(
      expectedMessage,
    );
  });

  it('reads the limits from the config', () => {
    const passenger = {idType: 'passport', idNumber: 'A123456'};

    expect(
      findIdNumberError(passenger, {...CONFIG, passportMinLength: 8}, []),
    ).toMatch(/8 to 12/);
  });

  it('detects a duplicate that differs in case and spacing', () => {
    const passenger = {idType: 'passport', idNumber: 'a 1234567'};

    expect(findIdNumberError(passenger, CONFIG, ['A1234567'])).toBe(
      'Another passenger has this ID number.',
    );
  });
});

describe('findPhoneError', () => {
  it.each([
    ['0812-5550-0142', true, undefined],
    [' ', false, undefined],
    [' ', true, 'The first passenger needs a phone number.'],
    ['0812', false, 'Enter a valid mobile number.'],
  ])(
    'for "%s" with isRequired=%s returns %s',
    (number, isRequired, expectedMessage) => {
      expect(findPhoneError({country: 'ID', number}, {isRequired})).toBe(
        expectedMessage,
      );
    },
  );
});
