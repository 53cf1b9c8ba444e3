import {readFile} from 'node:fs/promises';
import {storeListingPhoto} from '../../src/modules/files/listingPhotoService.js';
import {
  createPlace,
  listPlaces,
} from '../../src/modules/places/placeService.js';
import {createShuttleFare} from '../../src/modules/shuttles/shuttleService.js';
import {createTour} from '../../src/modules/tours/tourService.js';

const VEHICLE_SEATS = {motorbike: 1, car: 4, minibus: 12};

const readSampleFile = relativePath =>
  readFile(new URL(relativePath, import.meta.url));
const readSampleJson = async name =>
  JSON.parse(await readSampleFile(`${name}.json`));

// Each WebP file is its SVG source at 1,200 px wide: the SVG filters take seconds to rasterise.
async function storeArtwork(context, name) {
  const imageBytes = await readSampleFile(`artwork/${name}.webp`);
  const photo = await storeListingPhoto(context, imageBytes);
  return [name, photo.id];
}

/** Creates one fare for each vehicle of each sample zone. */
export async function insertSampleShuttleFares(context) {
  const zones = await readSampleJson('shuttleZones');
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

/** Creates the sample guide, tours and shuttle fares in a database that has no places. */
export async function insertSampleListings(context) {
  const existingPlaces = await listPlaces(context, {includesHidden: true});
  if (existingPlaces.length > 0) {
    return;
  }
  const places = await readSampleJson('places');
  const tours = await readSampleJson('tours');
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
  await insertSampleShuttleFares(context);
}
