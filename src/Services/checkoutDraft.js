/**
 * What Checkout shows and sends. `type`, `trip`, `startAt`, `pax`, `subtotalIdr`,
 * `shuttleDirection` and `pickupAddress` have the meaning of a Booking's.
 * @typedef {object} CheckoutDraft
 * @property {string[]} [passengerNames] Absent when the ticket names the account holder.
 * @property {object} input A BookingInput without `expectedTotalIdr`.
 */

/**
 * @param {{passengers: object[]} | {sourceBooking: object}} party
 *   PassengerInputs, or the booking whose passengers make the return trip.
 * @returns {CheckoutDraft}
 */
export function buildDepartureDraft(departure, {passengers, sourceBooking}) {
  const passengerNames = (passengers ?? sourceBooking.passengers).map(
    ({fullName}) => fullName,
  );
  return {
    type: departure.mode,
    trip: departure,
    startAt: departure.departAt,
    pax: passengerNames.length,
    subtotalIdr: departure.fareIdr * passengerNames.length,
    passengerNames,
    input: {
      type: departure.mode,
      departureId: departure.id,
      passengers,
      sourceBookingId: sourceBooking?.id,
    },
  };
}

/** @returns {CheckoutDraft} */
export function buildTourDraft(tour, {serviceDate, pax}) {
  return {
    type: 'tour',
    trip: tour,
    startAt: serviceDate,
    pax,
    subtotalIdr: tour.priceIdr * pax,
    input: {type: 'tour', tourId: tour.id, serviceDate, pax},
  };
}

/**
 * @param {{shuttleDirection: string, pickupAt: string, pickupAddress: string, pax: number}} ride
 * @returns {CheckoutDraft}
 */
export function buildShuttleDraft(fare, ride) {
  return {
    ...ride,
    type: 'shuttle',
    trip: fare,
    startAt: ride.pickupAt,
    subtotalIdr: fare.priceIdr,
    input: {type: 'shuttle', shuttleFareId: fare.id, ...ride},
  };
}
