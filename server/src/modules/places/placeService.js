import {InvalidRequestError, NotFoundError} from '../../lib/errors.js';
import {normalizeLine, requireLine} from '../../lib/text.js';
import {addPhotoUrls, assertPhotosExist} from '../files/listingPhotoService.js';
import {insertPlace, selectPlaces, updatePlace} from './placeRepository.js';

function assertCoordinates(input) {
  const missingFields = ['lat', 'lng'].filter(
    field => typeof input[field] !== 'number',
  );
  const isDishWithoutLocation =
    input.kind === 'culinary' && missingFields.length === 2;
  if (missingFields.length > 0 && !isDishWithoutLocation) {
    const [field] = missingFields;
    throw new InvalidRequestError(
      'invalid_request',
      `${field} is required for this place of kind=${input.kind}`,
      {field},
    );
  }
}

async function parsePlace(context, input) {
  requireLine(input.nameId + input.nameEn, 'nameId');
  assertCoordinates(input);
  await assertPhotosExist(context, input.photoIds);
  return {
    ...input,
    nameId: normalizeLine(input.nameId),
    nameEn: normalizeLine(input.nameEn),
    descId: input.descId.trim(),
    descEn: input.descEn.trim(),
    area: requireLine(input.area, 'area'),
    priceHint: normalizeLine(input.priceHint) || null,
  };
}

/**
 * Lists places in the order of their creation.
 * @param {{kind?: string, includesHidden?: boolean}} filter
 */
export async function listPlaces(context, {kind, includesHidden = false}) {
  const places = await selectPlaces(context.db, {kind, includesHidden});
  return places.map(place => addPhotoUrls(context, place));
}

/** Creates a destination, dish or hotel from a PlaceInput. */
export async function createPlace(context, input) {
  const place = await insertPlace(context.db, await parsePlace(context, input));
  return addPhotoUrls(context, place);
}

/** Replaces a place with a PlaceInput. */
export async function editPlace(context, placeId, input) {
  const place = await updatePlace(
    context.db,
    placeId,
    await parsePlace(context, input),
  );
  if (!place) {
    throw new NotFoundError('place', placeId);
  }
  return addPhotoUrls(context, place);
}
