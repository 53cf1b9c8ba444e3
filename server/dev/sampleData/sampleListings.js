import {readFile} from 'node:fs/promises';
import sharp from 'sharp';
import {storeListingPhoto} from '../../src/modules/files/listingPhotoService.js';
import {
  createPlace,
  listPlaces,
} from '../../src/modules/places/placeService.js';
import {createShuttleFare} from '../../src/modules/shuttles/shuttleService.js';
import {createTour} from '../../src/modules/tours/tourService.js';

const PHOTO_WIDTH = 1200;
const VEHICLE_SEATS = {motorbike: 1, car: 4, minibus: 12};

const readSampleFile = relativePath =>
  readFile(new URL(relativePath, import.meta.url));
const readSampleJson = async name =>
  JSON.parse(await readSampleFile(`${name}.json`));

async function storeArtwork(context, name) {
  const svg = await readSampleFile(`artwork/${name}.svg`);
  const png = await sharp(svg)
    .resize(PHOTO_WIDTH)
    .png({compressionLevel: 1})
    .toBuffer();
  const photo = await storeListingPhoto(context, png);
  return [name, photo.id];
}

/** Creates the sample guide, tours and shuttle fares in a database that has no places. */
export async function insertSampleListings(context) {
  const existingPlaces = await listPlaces(context, {includesHidden: true});
  if (existingPlaces.length > 0) {
    return;
  }
  const [places, tours, zones] = await Promise.all(
    ['places', 'tours', 'shuttleZones'].map(readSampleJson),
  );
  const artworkNames = new Set(
    [...places, ...tours].flatMap(({artwork}) => artwork),
  );
  const photoIds = new Map(
    await Promise.all(
      [...artworkNames].map(name => storeArtwork(context, name)),
    ),
  );
  const buildInput = ({artwork, ...listing}) => ({
    ...listing,
    photoIds: artwork.map(name => photoIds.get(name)),
    active: true,
  });

  for (const place of places) {
    await createPlace(context, buildInput(place));
  }
  for (const tour of tours) {
    await createTour(context, buildInput(tour));
  }
  for (const {port, zone, pricesIdr} of zones) {
    for (const [vehicle, priceIdr] of Object.entries(pricesIdr)) {
      await createShuttleFare(context, {
        port,
        zone,
        vehicle,
        seats: VEHICLE_SEATS[vehicle],
        priceIdr,
        active: true,
      });
    }
  }
}
