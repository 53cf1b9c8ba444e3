import {i18n} from '../../src/Localization/i18n';
import {formatRupiah, parseRupiah} from '../../src/Services/currency';

describe('formatRupiah', () => {
  it.each([
    ['id', 'Rp12.505.000'],
    ['en', 'Rp12,505,000'],
  ])('in language=%s returns %s', async (language, expected) => {
    await i18n.changeLanguage(language);

    expect(formatRupiah(12_505_000)).toBe(expected);
  });
});

describe('parseRupiah', () => {
  it.each([
    '150.000',
    '150,000',
    'Rp 150000',
    'Rp. 150.000,-',
    'rp150.000,00',
    '150,000.00',
    ' 150\u00a0000 ',
    'IDR 150000',
  ])('reads %p as 150000', text => {
    expect(parseRupiah(text)).toBe(150_000);
  });

  it.each([
    '',
    '150.5',
    '150.00',
    '1.50.000',
    '150.000,50',
    '1.500,000',
    '-150000',
    '150rb',
  ])('returns null for %p', text => {
    expect(parseRupiah(text)).toBeNull();
  });
});
