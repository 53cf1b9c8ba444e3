import {i18n} from '../../src/Localization/i18n';
import {buildCountRules} from '../../src/Services/fieldValidation';
import {
  buildCoordinateRules,
  buildLineRules,
} from '../../src/Services/listingValidation';

beforeAll(() => i18n.changeLanguage('en'));

describe('buildCountRules', () => {
  it.each(['1', ' 40 '])('accepts %p', text => {
    expect(buildCountRules(40).validate(text)).toBe(true);
  });

  it.each(['', '0', '41', '2.5', '1e1'])('names the range for %p', text => {
    expect(buildCountRules(40).validate(text)).toBe(
      'Enter a whole number from 1 to 40.',
    );
  });
});

describe('buildLineRules', () => {
  it('accepts 30 lines of 200 characters', () => {
    const text = `${'a'.repeat(200)}\n`.repeat(30);

    expect(buildLineRules().validate(text)).toBe(true);
  });

  it('refuses 31 lines', () => {
    expect(buildLineRules().validate('Lunch\n'.repeat(31))).toBe(
      'Use at most 30 lines.',
    );
  });

  it('names the line that has 201 characters', () => {
    expect(buildLineRules().validate(`Lunch\n${'a'.repeat(201)}`)).toBe(
      'Line 2 is longer than 200 characters.',
    );
  });
});

describe('buildCoordinateRules', () => {
  const validateLatitude = values =>
    buildCoordinateRules('lat').validate(values.lat, values);

  it('accepts a dish without coordinates', () => {
    expect(validateLatitude({kind: 'culinary', lat: '', lng: ''})).toBe(true);
  });

  it.each([
    {kind: 'hotel', lat: '', lng: ''},
    {kind: 'culinary', lat: '', lng: '112.6432'},
    {kind: 'hotel', lat: '112.6432', lng: '-5.8456'},
  ])('refuses the latitude of %j', values => {
    expect(validateLatitude(values)).toMatch('Enter a latitude from -90 to 90');
  });
});
