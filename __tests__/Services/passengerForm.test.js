import {
  buildPassengerValues,
  formatIdNumber,
  parsePassengerValues,
} from '../../src/Services/passengerForm';

describe('formatIdNumber', () => {
  it.each([
    ['nik', '35251', '3525 1'],
    ['nik', '35251712059000031', '3525 1712 0590 0003 1'],
    ['passport', 'a123 4567', 'A1234567'],
  ])('formats %s %s as %s', (idType, idNumber, expectedText) => {
    expect(formatIdNumber(idType, idNumber)).toBe(expectedText);
  });
});

describe('parsePassengerValues', () => {
  it('normalizes typed values and keeps the spelling of the name', () => {
    const values = {
      fullName: ' Nur’aini ',
      idType: 'passport',
      idNumber: 'a1234567',
      phone: {country: 'ID', number: '0812-5550-0142'},
    };

    expect(parsePassengerValues(values)).toEqual({
      fullName: 'Nur’aini',
      idType: 'passport',
      idNumber: 'A1234567',
      phone: '+6281255500142',
    });
  });

  it('returns a null phone for an empty field', () => {
    expect(parsePassengerValues(buildPassengerValues()).phone).toBeNull();
  });
});
