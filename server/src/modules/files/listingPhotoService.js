import {randomUUID} from 'node:crypto';
import {InvalidRequestError} from '../../lib/errors.js';
import {encodeImage} from './imageEncoding.js';
import {insertPhoto, selectPhotos} from './photoRepository.js';

/** Returns the storage key of a photo's `full` or `thumbnail` variant. */
export const getPhotoKey = (photoId, variant) =>
  `photos/${photoId}-${variant}.jpg`;

const getPhotoUrl = (config, photoId, variant) =>
  `${config.publicUrl}/photos/${photoId}/${variant}`;

/** Stores a public photo in full size and as a thumbnail. A stored photo never changes. */
export async function storeListingPhoto(
  {db, config, clock, fileStorage},
  imageBytes,
) {
  const id = randomUUID();
  for (const variant of ['full', 'thumbnail']) {
    await fileStorage.saveFile(
      getPhotoKey(id, variant),
      await encodeImage(imageBytes, variant),
    );
  }
  await insertPhoto(db, id, clock.getCurrentTime());
  return {
    id,
    url: getPhotoUrl(config, id, 'full'),
    thumbnailUrl: getPhotoUrl(config, id, 'thumbnail'),
  };
}

/** Refuses a listing that refers to a photo that was not uploaded. */
export async function assertPhotosExist({db}, photoIds) {
  const photos = await selectPhotos(db, photoIds);
  const missingId = photoIds.find(
    photoId => !photos.some(photo => photo.id === photoId),
  );
  if (missingId) {
    throw new InvalidRequestError(
      'invalid_request',
      `photo ${missingId} was not uploaded`,
      {field: 'photoIds'},
    );
  }
}

/** Adds the `photos` and `thumbnails` URLs to a tour or place row. */
export function addPhotoUrls({config}, listing) {
  return {
    ...listing,
    photos: listing.photoIds.map(photoId =>
      getPhotoUrl(config, photoId, 'full'),
    ),
    thumbnails: listing.photoIds.map(photoId =>
      getPhotoUrl(config, photoId, 'thumbnail'),
    ),
  };
}
