import {BUSINESS_RULES} from '../../businessRules.js';
import {
  ConflictError,
  InvalidRequestError,
  NotFoundError,
} from '../../lib/errors.js';
import {requireLine} from '../../lib/text.js';
import {addDays, addTime, getWibDate, isBefore} from '../../lib/wibTime.js';
import {buildSeatReservation} from '../departures/departureRepository.js';
import {
  assertBookable,
  getDeparture,
  getSalesCutoff,
} from '../departures/departureService.js';
import {announceDepartures} from '../events/eventHub.js';
import {parseBookingPassengers} from '../profiles/passengerValidation.js';
import {findShuttleFare} from '../shuttles/shuttleRepository.js';
import {lockTour} from '../tours/tourRepository.js';
import {countTourSeatsLeft} from '../tours/tourService.js';
import {selectOwnPassengers} from './bookingRepository.js';

const {shuttleLeadTimeHours, tourLeadTimeDays} = BUSINESS_RULES;

function assertFieldsPresent(input, fields) {
  const field = fields.find(name => input[name] === undefined);
  if (field) {
    throw new InvalidRequestError(
      'invalid_request',
      `${field} is required for type=${input.type}`,
      {field},
    );
  }
}

function assertOnSale(listing, resourceName, id) {
  if (!listing) {
    throw new NotFoundError(resourceName, id);
  }
  if (!listing.active) {
    throw new ConflictError(
      'not_bookable',
      `${resourceName} ${id} has active=false`,
    );
  }
}

async function resolvePassengers({db}, profile, {passengers, sourceBookingId}) {
  if (Boolean(passengers) === Boolean(sourceBookingId)) {
    throw new InvalidRequestError(
      'invalid_request',
      'exactly one of passengers and sourceBookingId is required',
      {field: 'passengers'},
    );
  }
  if (passengers) {
    return parseBookingPassengers(passengers);
  }
  const sourcePassengers = await selectOwnPassengers(
    db,
    profile.id,
    sourceBookingId,
  );
  if (sourcePassengers.length === 0) {
    throw new NotFoundError('ferry or flight booking', sourceBookingId);
  }
  return sourcePassengers;
}

function getAccountHolder({id, name, phone}) {
  if (!name) {
    throw new ConflictError(
      'profile_name_required',
      `profile ${id} has no name for the ticket`,
    );
  }
  return {fullName: name, phone};
}

async function draftDepartureBooking(transaction, {profile, input, now}) {
  assertFieldsPresent(input, ['departureId']);
  const passengers = await resolvePassengers(transaction, profile, input);
  const pax = passengers.length;
  const departure = await getDeparture(transaction, input.departureId);
  if (departure.mode !== input.type) {
    throw new InvalidRequestError(
      'invalid_request',
      `departure ${departure.id} has mode=${departure.mode}, requested type=${input.type}`,
      {field: 'type'},
    );
  }
  assertBookable(departure, {pax, now});
  announceDepartures(transaction, [departure.id]);
  return {
    departureId: departure.id,
    serviceDate: getWibDate(departure.departAt),
    passengers,
    pax,
    subtotalIdr: departure.fareIdr * pax,
    seatReservation: buildSeatReservation(departure, {
      pax,
      salesCutoff: getSalesCutoff(now),
      now,
    }),
  };
}

async function draftTourBooking(transaction, {profile, input, now}) {
  assertFieldsPresent(input, ['tourId', 'serviceDate', 'pax']);
  const {tourId, serviceDate, pax} = input;
  const earliestDate = addDays(getWibDate(now), tourLeadTimeDays);
  if (serviceDate < earliestDate) {
    throw new ConflictError(
      'tour_too_soon',
      `serviceDate=${serviceDate} is before ${earliestDate}`,
      {leadTimeDays: tourLeadTimeDays},
    );
  }
  const tour = await lockTour(transaction.db, tourId);
  assertOnSale(tour, 'tour', tourId);
  const seatsLeft = await countTourSeatsLeft(transaction, tour, serviceDate);
  if (seatsLeft < pax) {
    throw new ConflictError(
      'insufficient_seats',
      `tour ${tourId} has seatsLeft=${seatsLeft} on ${serviceDate}, requested pax=${pax}`,
      {seatsLeft},
    );
  }
  return {
    tourId,
    serviceDate,
    passengers: [getAccountHolder(profile)],
    pax,
    subtotalIdr: tour.priceIdr * pax,
  };
}

async function draftShuttleBooking({db}, {profile, input, now}) {
  assertFieldsPresent(input, [
    'shuttleFareId',
    'shuttleDirection',
    'pickupAt',
    'pickupAddress',
    'pax',
  ]);
  const {shuttleFareId, shuttleDirection, pickupAt, pax} = input;
  if (isBefore(pickupAt, addTime(now, shuttleLeadTimeHours, 'hours'))) {
    throw new ConflictError(
      'pickup_too_soon',
      `pickupAt=${pickupAt} is less than ${shuttleLeadTimeHours} h ahead`,
      {leadTimeHours: shuttleLeadTimeHours},
    );
  }
  const fare = await findShuttleFare(db, shuttleFareId);
  assertOnSale(fare, 'shuttle fare', shuttleFareId);
  if (pax > fare.seats) {
    throw new ConflictError(
      'vehicle_too_small',
      `shuttle fare ${fare.id} has seats=${fare.seats}, requested pax=${pax}`,
      {seats: fare.seats},
    );
  }
  return {
    shuttleFareId,
    shuttleRoute: {port: fare.port, zone: fare.zone, vehicle: fare.vehicle},
    shuttleDirection,
    pickupAt: new Date(pickupAt),
    pickupAddress: requireLine(input.pickupAddress, 'pickupAddress'),
    serviceDate: getWibDate(pickupAt),
    passengers: [getAccountHolder(profile)],
    pax,
    subtotalIdr: fare.priceIdr,
  };
}

const DRAFT_FUNCTIONS = {
  ferry: draftDepartureBooking,
  flight: draftDepartureBooking,
  tour: draftTourBooking,
  shuttle: draftShuttleBooking,
};

/**
 * Checks a BookingInput against the rules of its product, and prices it.
 * @param {{profile: object, input: object, now: Date}} request
 * @returns {Promise<object>} The product's part of the argument of `insertBooking`.
 */
export function draftBooking(transaction, request) {
  return DRAFT_FUNCTIONS[request.input.type](transaction, request);
}
