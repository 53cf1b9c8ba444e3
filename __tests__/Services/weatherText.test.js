import {i18n} from '../../src/Localization/i18n';
import {
  formatConditions,
  formatWaveHeight,
  formatWaveRange,
} from '../../src/Services/weatherText';
import {buildPeriod} from '../support/guideBuilders';

beforeEach(() => i18n.changeLanguage('en'));

describe('formatWaveHeight', () => {
  it.each([
    [0, '0.0'],
    [1.1, '1.1'],
    [2.4, '2.4'],
    [2.5, '2.5'],
    [2.51, '2.6'],
    [4, '4.0'],
    [20.6, '20.6'],
  ])('formats %d m as %s', (heightM, expectedText) => {
    expect(formatWaveHeight(heightM)).toBe(expectedText);
  });
});

describe('formatWaveRange', () => {
  it('shows equal ends once', () => {
    expect(formatWaveRange({waveMinM: 1.4, waveMaxM: 1.4})).toBe('1.4 m');
  });

  it('uses a decimal comma in Indonesian', async () => {
    await i18n.changeLanguage('id');

    expect(formatWaveRange({waveMinM: 0.8, waveMaxM: 1.4})).toBe('0,8–1,4 m');
  });
});

describe('formatConditions', () => {
  it.each([
    [{windFrom: 'west'}, 'Partly cloudy · wind 12 kt from the west'],
    [{windKt: 0, windFrom: null}, 'Partly cloudy · wind 0 kt'],
    [{windKt: null}, 'Partly cloudy'],
    [{weatherCode: 'unknown', weather: 'Hujan Es', windKt: null}, 'Hujan Es'],
  ])('formats %j as "%s"', (overrides, expectedText) => {
    expect(formatConditions(buildPeriod(overrides))).toBe(expectedText);
  });
});
