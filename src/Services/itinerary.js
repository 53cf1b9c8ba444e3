// Indonesian writes a time of day with a dot: 07.30.
const TIME = '(?:[01]?\\d|2[0-3])[:.][0-5]\\d';
const TIMED_STOP_PATTERN = new RegExp(
  `^(${TIME})(?:\\s*[-–]\\s*(${TIME}))?(?:\\s*WIB)?[\\s:–-]+(.+)$`,
  'i',
);

const normalizeTime = time => time.replace('.', ':').padStart(5, '0');

/**
 * Splits an itinerary line into its leading time or time range, if any, and its activity.
 * @returns {{time: string | null, activity: string}} `time` is `07:30` or `07:30–09:00`.
 */
export function parseItineraryStop(line) {
  const match = TIMED_STOP_PATTERN.exec(line);
  if (!match) {
    return {time: null, activity: line};
  }
  const [, startTime, endTime, activity] = match;
  return {
    time: [startTime, endTime].filter(Boolean).map(normalizeTime).join('–'),
    activity,
  };
}
