/** Describes a forecast period or summary in the current language. */
import {i18n} from '../Localization/i18n';
import {formatDecimal} from './currency';
import {joinDetails} from './text';

const LIMITATION_FLAGS = ['isStale', 'isIncomplete', 'isPartial'];

/** Formats metres with one decimal, rounded up so that the sea never reads lower than forecast. */
export function formatWaveHeight(heightM) {
  const heightMm = Math.round(heightM * 1000);
  return formatDecimal(Math.ceil(heightMm / 100) / 10);
}

/** `0.8–1.4 m`, or `1.4 m` when both ends are equal. */
export function formatWaveRange({waveMinM, waveMaxM}) {
  const heights = new Set([waveMinM, waveMaxM].map(formatWaveHeight));
  return `${[...heights].join('–')} m`;
}

/** `Partly cloudy · wind 12 kt from the west`. An unknown code shows BMKG's own label. */
export function formatConditions({weather, weatherCode, windKt, windFrom}) {
  const windKey = windFrom ? 'weather.windFrom' : 'weather.wind';
  return joinDetails(
    weatherCode === 'unknown'
      ? weather
      : i18n.t(`weather.codes.${weatherCode}`),
    windKt !== null &&
      i18n.t(windKey, {
        speed: windKt,
        direction: windFrom && i18n.t(`weather.directions.${windFrom}`),
      }),
  );
}

/** One sentence for each reason to distrust a summary; an empty string when there is none. */
export const formatLimitations = summary =>
  LIMITATION_FLAGS.filter(flag => summary[flag])
    .map(flag => i18n.t(`weather.limitations.${flag}`))
    .join(' ');
