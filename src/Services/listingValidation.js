/** The react-hook-form `rules` of the listing forms. */
import {i18n} from '../Localization/i18n';
import {parseCoordinate} from './coordinates';
import {buildTextRules, isBlank} from './fieldValidation';
import {LISTING_LIMITS, splitLines} from './listingForms';

const MAX_DEGREES = {lat: 90, lng: 180};

/** For a list that is typed as one item a line. */
export const buildLineRules = () => ({
  validate(text) {
    const {lineCount, lineLength} = LISTING_LIMITS;
    const lines = splitLines(text);
    if (lines.length > lineCount) {
      return i18n.t('listings.validation.lineCount', {max: lineCount});
    }
    const index = lines.findIndex(line => line.length > lineLength);
    return (
      index === -1 ||
      i18n.t('listings.validation.lineLength', {
        number: index + 1,
        max: lineLength,
      })
    );
  },
});

/**
 * A dish can leave both coordinates blank.
 * @param {'lat' | 'lng'} axis
 */
export const buildCoordinateRules = axis => ({
  validate(text, {kind, lat, lng}) {
    if (kind === 'culinary' && isBlank(lat + lng)) {
      return true;
    }
    const degrees = parseCoordinate(text);
    return (
      (degrees !== null && Math.abs(degrees) <= MAX_DEGREES[axis]) ||
      i18n.t(`listings.validation.${axis}`)
    );
  },
});

/**
 * For a title that needs at least one language. The Indonesian field shows that error.
 * @param {'title' | 'name'} field
 * @returns {{Id: object, En: object}} The rules of each language's field.
 */
export const buildTitleRules = field => ({
  Id: {
    ...buildTextRules(LISTING_LIMITS.titleLength),
    validate: (text, values) =>
      !isBlank(text + values[`${field}En`]) ||
      i18n.t('listings.validation.oneLanguage'),
  },
  En: {...buildTextRules(LISTING_LIMITS.titleLength), deps: `${field}Id`},
});
