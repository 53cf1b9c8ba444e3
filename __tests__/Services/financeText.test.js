import {i18n} from '../../src/Localization/i18n';
import {formatAxisAmount} from '../../src/Services/financeText';

describe('formatAxisAmount', () => {
  it.each([
    ['en', 0, '0'],
    ['en', 500_000, '500k'],
    ['en', 2_000_000, '2M'],
    ['id', 2_000_000, '2 jt'],
    ['id', 1_000_000_000, '1 M'],
  ])('in %s formats %i as %s', async (language, amountIdr, expectedText) => {
    await i18n.changeLanguage(language);

    expect(formatAxisAmount(amountIdr)).toBe(expectedText);
  });
});
