/** Reads decimal degrees as people type them, and as map apps copy them. */

// LU, LS and BT are Indonesian for north, south and east.
const SUFFIX = '\\s*°?\\s*(?:[NSEW]|LU|LS|BT)?';
const COORDINATE_PATTERN = new RegExp(
  `^[-−–+]?\\s*(\\d{1,3}(?:[.,]\\d+)?)${SUFFIX}$`,
  'i',
);
const NEGATIVE_PATTERN = /^[-−–]|[SW]$/i;
// Each half of a pair needs a fraction, so that `-5,84` stays one number.
const PAIR_HALF = `[-−–+]?\\d{1,3}[.,]\\d+${SUFFIX}`;
const PAIR_PATTERN = new RegExp(
  `^\\(?(${PAIR_HALF})[,;\\s]\\s*(${PAIR_HALF})\\)?$`,
  'i',
);

/**
 * Reads `-5.8456`, `-5,8456` or `5.8456° S`.
 * @returns {number | null} Null for anything else, blank text included.
 */
export function parseCoordinate(text) {
  const [, digits] = COORDINATE_PATTERN.exec(text.trim()) ?? [];
  if (!digits) {
    return null;
  }
  const degrees = Number(digits.replace(',', '.'));
  return NEGATIVE_PATTERN.test(text.trim()) ? -degrees : degrees;
}

/**
 * Reads `-5.8456, 112.6432`, also with decimal commas or in parentheses.
 * @returns {{lat: number, lng: number} | null}
 */
export function parseCoordinatePair(text) {
  const [, lat, lng] = PAIR_PATTERN.exec(text.trim()) ?? [];
  return lat ? {lat: parseCoordinate(lat), lng: parseCoordinate(lng)} : null;
}
