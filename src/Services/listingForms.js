/**
 * Converts a listing to its form values, and valid form values to the API's input.
 * A value has the name of its API field, so a refusal's `params.field` names a form field.
 */
import {parseCoordinate} from './coordinates';
import {formatInteger, formatRupiah, parseRupiah} from './currency';

/** @typedef {import('./Api/baseApi').Schemas} Schemas */

/** The limits of TourInput, PlaceInput and ShuttleFareInput that `GET /config` does not have. */
export const LISTING_LIMITS = {
  titleLength: 120,
  descriptionLength: 2_000,
  labelLength: 100,
  lineLength: 200,
  lineCount: 30,
  durationHours: 240,
  vehicleSeats: 40,
};

const formatAmount = amountIdr => (amountIdr ? formatInteger(amountIdr) : '');
const joinLines = (lines = []) => lines.join('\n');

/** Returns the lines that are not blank, without the bullets of a pasted list. */
export const splitLines = text =>
  text
    .split('\n')
    .map(line => line.replace(/^\s*(?:•|[-*]\s)/, '').trim())
    .filter(Boolean);

// A hint is free text, such as a range. A bare amount gets its currency symbol.
function normalizePriceHint(text) {
  const amountIdr = /^\s*\d/.test(text) ? parseRupiah(text) : null;
  return amountIdr === null ? text : formatRupiah(amountIdr);
}

/** @param {Partial<Schemas['Tour']>} tour */
export const buildTourValues = tour => ({
  active: tour.active ?? true,
  titleId: tour.titleId ?? '',
  titleEn: tour.titleEn ?? '',
  descId: tour.descId ?? '',
  descEn: tour.descEn ?? '',
  priceIdr: formatAmount(tour.priceIdr),
  durationHours: String(tour.durationHours ?? ''),
  maxParticipants: String(tour.maxParticipants ?? ''),
  itineraryId: joinLines(tour.itineraryId),
  itineraryEn: joinLines(tour.itineraryEn),
  includedId: joinLines(tour.includedId),
  includedEn: joinLines(tour.includedEn),
});

/** @returns {Schemas['TourInput']} */
export const buildTourInput = (values, photoIds) => ({
  ...values,
  priceIdr: parseRupiah(values.priceIdr),
  durationHours: Number(values.durationHours),
  maxParticipants: Number(values.maxParticipants),
  itineraryId: splitLines(values.itineraryId),
  itineraryEn: splitLines(values.itineraryEn),
  includedId: splitLines(values.includedId),
  includedEn: splitLines(values.includedEn),
  photoIds,
});

/** @param {Partial<Schemas['Place']>} place */
export const buildPlaceValues = (place, kind) => ({
  active: place.active ?? true,
  kind,
  nameId: place.nameId ?? '',
  nameEn: place.nameEn ?? '',
  descId: place.descId ?? '',
  descEn: place.descEn ?? '',
  priceHint: place.priceHint ?? '',
  area: place.area ?? '',
  lat: String(place.lat ?? ''),
  lng: String(place.lng ?? ''),
});

/** @returns {Schemas['PlaceInput']} */
export const buildPlaceInput = (values, photoIds) => ({
  ...values,
  priceHint: normalizePriceHint(values.priceHint),
  lat: parseCoordinate(values.lat),
  lng: parseCoordinate(values.lng),
  photoIds,
});

/** @param {Partial<Schemas['ShuttleFare']>} fare */
export const buildShuttleFareValues = fare => ({
  active: fare.active ?? true,
  port: fare.port ?? 'island',
  zone: fare.zone ?? '',
  vehicle: fare.vehicle ?? 'car',
  seats: String(fare.seats ?? ''),
  priceIdr: formatAmount(fare.priceIdr),
});

/** @returns {Schemas['ShuttleFareInput']} */
export const buildShuttleFareInput = values => ({
  ...values,
  seats: Number(values.seats),
  priceIdr: parseRupiah(values.priceIdr),
});

/**
 * Returns the key of `values` that the server refused, or null when the error names none.
 * @param {import('./Api/httpClient').ApiError} error Its field can have an index: `itineraryId.3`.
 */
export function findRefusedField({params}, values) {
  const [field] = (params?.field ?? '').split('.');
  return field in values ? field : null;
}
