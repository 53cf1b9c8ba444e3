import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {addTime} from '../../src/lib/wibTime.js';
import {createSession} from '../../src/modules/auth/sessionService.js';
import {insertDepartures} from '../../src/modules/departures/voyageRepository.js';
import {createPlace} from '../../src/modules/places/placeService.js';
import {
  findOrInsertProfile,
  updateProfileFields,
} from '../../src/modules/profiles/profileRepository.js';
import {createShuttleFare} from '../../src/modules/shuttles/shuttleService.js';
import {createTour} from '../../src/modules/tours/tourService.js';
import {testContext} from './testContext.js';

const PASSENGER_NAMES = [
  'Siti Rahmawati',
  'Muhammad Ridwan',
  'Ahmad Fauzi',
  'Dewi Lestari',
];
let nextPhoneNumber = 81_255_510_000;

/** Inserts a signed-in traveller. The result has the profile's fields and its `token`. */
export async function insertTraveller({
  name = 'Siti Rahmawati',
  phone = `+62${nextPhoneNumber++}`,
  language = 'en',
  role = 'traveller',
} = {}) {
  const {id} = await findOrInsertProfile(testContext.db, {phone, language});
  const profile = await updateProfileFields(testContext.db, id, {name, role});
  return {...profile, token: await createSession(testContext, id)};
}

export const insertOperator = overrides =>
  insertTraveller({name: 'Hasan Basri', role: 'operator', ...overrides});

/** Inserts a voyage and returns its departures. By default it sails on 12 January, 09:00 WIB. */
export function insertVoyage({
  classes,
  departAt = '2027-01-12T02:00:00.000Z',
  arriveAt = addTime(departAt, 210, 'minutes'),
  ...overrides
}) {
  return insertDepartures(testContext.db, {
    voyage: {
      mode: 'ferry',
      direction: 'to_island',
      carrier: 'Pelayaran Bahari',
      vesselOrFlightNo: 'Bahari Lestari',
      mainlandTerminal: 'gresik',
      ...overrides,
    },
    occurrences: [{voyageId: randomUUID(), departAt, arriveAt}],
    classes,
    now: testContext.clock.getCurrentTime(),
  });
}

/** Inserts a voyage with one class. */
export async function insertDeparture({
  class: seatClass = 'executive',
  fareIdr = 150_000,
  capacity = 100,
  ...voyage
} = {}) {
  const [departure] = await insertVoyage({
    ...voyage,
    classes: [{class: seatClass, fareIdr, capacity}],
  });
  return departure;
}

export const buildTourInput = overrides => ({
  titleId: 'Snorkeling Gili Noko',
  titleEn: 'Gili Noko snorkelling',
  descId: 'Sehari di gosong pasir.',
  descEn: 'A day on the sandbar.',
  itineraryId: ['08:00 Berangkat'],
  itineraryEn: ['08:00 Leave the port'],
  includedId: ['Makan siang'],
  includedEn: ['Lunch'],
  durationHours: 8,
  priceIdr: 350_000,
  maxParticipants: 12,
  photoIds: [],
  active: true,
  ...overrides,
});

export const buildPlaceInput = overrides => ({
  kind: 'destination',
  nameId: 'Danau Kastoba',
  nameEn: 'Lake Kastoba',
  descId: 'Danau di tengah hutan.',
  descEn: 'A lake in the forest.',
  area: 'Tambak',
  lat: -5.77192,
  lng: 112.67247,
  photoIds: [],
  active: true,
  ...overrides,
});

export const buildShuttleFareInput = overrides => ({
  port: 'island',
  zone: 'Tambak',
  vehicle: 'car',
  seats: 4,
  priceIdr: 175_000,
  active: true,
  ...overrides,
});

export const insertTour = overrides =>
  createTour(testContext, buildTourInput(overrides));

export const insertPlace = overrides =>
  createPlace(testContext, buildPlaceInput(overrides));

export const insertShuttleFare = overrides =>
  createShuttleFare(testContext, buildShuttleFareInput(overrides));

export const buildPassenger = overrides => ({
  fullName: 'Siti Rahmawati',
  idType: 'nik',
  idNumber: '3525171205900003',
  phone: '+6281255500142',
  ...overrides,
});

export const buildPassengers = count =>
  Array.from({length: count}, (_, index) =>
    buildPassenger({
      fullName: PASSENGER_NAMES[index] ?? `Penumpang ${index + 1}`,
      idNumber: String(3525171205900003 + index),
    }),
  );

/** Returns the bytes of a plain image. Images of different colours have different bytes. */
export function buildImage({
  width = 300,
  height = 400,
  color = '#FFFFFF',
  format = 'jpeg',
} = {}) {
  return sharp({create: {width, height, channels: 3, background: color}})
    .toFormat(format)
    .toBuffer();
}
