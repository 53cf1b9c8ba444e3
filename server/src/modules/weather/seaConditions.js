import {BUSINESS_RULES} from '../../businessRules.js';

export const PERIOD_HOURS = 6;

// BMKG's labels, from the mildest to the most severe.
const WEATHER_CODES = new Map([
  ['cerah', 'clear'],
  ['cerah berawan', 'partly_cloudy'],
  ['berawan', 'cloudy'],
  ['berawan tebal', 'overcast'],
  ['udara kabur', 'haze'],
  ['kabut', 'fog'],
  ['kabut/asap', 'smoke'],
  ['hujan ringan', 'light_rain'],
  ['hujan sedang', 'moderate_rain'],
  ['hujan lebat', 'heavy_rain'],
  ['hujan sangat lebat', 'very_heavy_rain'],
  ['hujan ekstrem', 'extreme_rain'],
  ['petir', 'lightning'],
  ['hujan petir', 'thunderstorm'],
]);
const CODES_BY_SEVERITY = [...WEATHER_CODES.values()];
// An unknown label may name a hazard, so it outranks fair weather but no known hazard.
const UNKNOWN_LABEL_SEVERITY = CODES_BY_SEVERITY.indexOf('overcast') + 0.5;

/** Returns the code that the app translates for a BMKG label. */
export const getWeatherCode = label =>
  WEATHER_CODES.get(label.toLowerCase()) ?? 'unknown';

function getSeverity({weather}) {
  const code = getWeatherCode(weather);
  return weather && code === 'unknown'
    ? UNKNOWN_LABEL_SEVERITY
    : CODES_BY_SEVERITY.indexOf(code);
}

/** Returns `none`, `caution` or `danger`. */
export function getWarningLevel(waveMaxM) {
  if (waveMaxM >= BUSINESS_RULES.dangerWaveHeightM) {
    return 'danger';
  }
  return waveMaxM >= BUSINESS_RULES.cautionWaveHeightM ? 'caution' : 'none';
}

const findMaximum = (items, getValue) =>
  items.reduce((maximum, item) =>
    getValue(item) > getValue(maximum) ? item : maximum,
  );

/** Combines points or periods into their wave range, strongest wind and most severe weather. */
export function combineConditions(conditions) {
  const {windKt, windFrom} = findMaximum(
    conditions,
    condition => condition.windKt ?? -1,
  );
  return {
    weather: findMaximum(conditions, getSeverity).weather,
    windKt,
    windFrom,
    waveMinM: Math.min(...conditions.map(({waveMinM}) => waveMinM)),
    waveMaxM: Math.max(...conditions.map(({waveMaxM}) => waveMaxM)),
  };
}

/** Returns `[validFrom, items]` pairs, in time order. */
export function groupByPeriod(items) {
  const periodStarts = [
    ...new Set(items.map(({validFrom}) => validFrom)),
  ].sort();
  return periodStarts.map(start => [
    start,
    items.filter(({validFrom}) => validFrom === start),
  ]);
}
