import {getLocales} from 'react-native-localize';
import {locale} from '../../../src/Services/Device/locale';

jest.mock('react-native-localize', () => ({getLocales: jest.fn()}));

it('returns language codes without regions, in order of preference', () => {
  getLocales.mockReturnValue([
    {languageCode: 'ms', languageTag: 'ms-MY'},
    {languageCode: 'en', languageTag: 'en-SG'},
  ]);

  expect(locale.getLanguageCodes()).toEqual(['ms', 'en']);
});
