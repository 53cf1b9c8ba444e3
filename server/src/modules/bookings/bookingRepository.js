import sql from 'sql-template-tag';
import {prepareStatement, queryRow, queryRows} from '../../db/query.js';

export function findBooking(db, bookingId) {
  return queryRow(db, sql`SELECT * FROM bookings WHERE id = ${bookingId}`);
}

export function lockBooking(db, bookingId) {
  return queryRow(
    db,
    sql`SELECT * FROM bookings WHERE id = ${bookingId} FOR NO KEY UPDATE`,
  );
}

export function lockActiveDepartureBookings(db, departureIds) {
  return queryRows(
    db,
    sql`
      SELECT * FROM bookings
      WHERE departure_id = ANY(${departureIds}) AND status NOT IN ('cancelled', 'expired')
      ORDER BY id FOR NO KEY UPDATE`,
  );
}

/** Returns the profile's unpaid seats, and the booking that has the idempotency key, if any. */
export function findCheckoutState(db, profileId, idempotencyKey) {
  const statement = sql`
    SELECT unpaid.seat_count AS unpaid_seat_count, existing.id AS booking_id, existing.request_hash
    FROM (
      SELECT coalesce(sum(pax), 0) AS seat_count FROM bookings
      WHERE profile_id = ${profileId} AND status IN ('awaiting_payment', 'under_review')) AS unpaid
    LEFT JOIN bookings AS existing
      ON existing.profile_id = ${profileId} AND existing.idempotency_key = ${idempotencyKey}`;
  return queryRow(db, prepareStatement('findCheckoutState', statement));
}

/**
 * Inserts a booking with its passengers and first history row. With `seatReservation`, the same
 * statement reserves the seats, which keeps the time under the departure's lock short.
 * @returns {Promise<{id: string} | null>} Null when the reservation matched no row.
 */
export function insertBooking(db, {seatReservation, passengers, ...booking}) {
  const statement = sql`
    WITH reservation AS (${seatReservation ?? sql`SELECT`}),
    booking AS (
      INSERT INTO bookings (
        profile_id, type, departure_id, tour_id, shuttle_fare_id, shuttle_route,
        shuttle_direction, service_date, pickup_at, pickup_address, pax, subtotal_idr, fee_idr,
        total_idr, idempotency_key, request_hash, created_at, expires_at)
      SELECT
        ${booking.profileId}, ${booking.type}, ${booking.departureId}, ${booking.tourId},
        ${booking.shuttleFareId}, ${booking.shuttleRoute}, ${booking.shuttleDirection},
        ${booking.serviceDate}, ${booking.pickupAt}, ${booking.pickupAddress}, ${booking.pax},
        ${booking.subtotalIdr}, ${booking.feeIdr}, ${booking.totalIdr}, ${booking.idempotencyKey},
        ${booking.requestHash}, ${booking.createdAt}, ${booking.expiresAt}
      FROM reservation
      RETURNING id, profile_id, status, status_reason, created_at),
    passengers AS (
      INSERT INTO booking_passengers (
        booking_id, passenger_index, full_name, id_type, id_number, phone)
      SELECT booking.id, ordinality - 1, value->>'fullName', value->>'idType',
        value->>'idNumber', value->>'phone'
      FROM booking, json_array_elements(${JSON.stringify(passengers)}) WITH ORDINALITY),
    history AS (
      INSERT INTO booking_status_history (
        booking_id, status, reason, actor, actor_profile_id, created_at)
      SELECT id, status, status_reason, 'traveller', profile_id, created_at FROM booking)
    SELECT id FROM booking`;
  return queryRow(
    db,
    prepareStatement(`insertBooking:${booking.type}`, statement),
  );
}

/** For `transitionBookings` only. */
export function updateBookingStatuses(
  db,
  bookingIds,
  {status, reason, note, actor, actorProfileId, now},
) {
  return queryRows(
    db,
    sql`
      WITH updated AS (
        UPDATE bookings SET status = ${status}, status_reason = ${reason}
        WHERE id = ANY(${bookingIds})
        RETURNING id, status, status_reason)
      INSERT INTO booking_status_history (
        booking_id, status, reason, note, actor, actor_profile_id, created_at)
      SELECT id, status, status_reason, ${note}, ${actor}, ${actorProfileId}, ${now} FROM updated`,
  );
}

export function updateServiceDates(db, bookingIds, serviceDate) {
  return queryRows(
    db,
    sql`
      UPDATE bookings SET service_date = ${serviceDate}
      WHERE id = ANY(${bookingIds}) AND service_date <> ${serviceDate}`,
  );
}

export function updateBookingDeparture(
  db,
  bookingId,
  {departureId, serviceDate},
) {
  return queryRow(
    db,
    sql`
      UPDATE bookings SET departure_id = ${departureId}, service_date = ${serviceDate}
      WHERE id = ${bookingId}
      RETURNING *`,
  );
}

export function selectOverdueUnpaidBookings(db, now) {
  return queryRows(
    db,
    sql`
      SELECT id FROM bookings WHERE status = 'awaiting_payment' AND expires_at <= ${now}
      ORDER BY expires_at`,
  );
}

export function selectBookingsAwaitingPayment(db, profileId) {
  return queryRows(
    db,
    sql`SELECT id FROM bookings WHERE profile_id = ${profileId} AND status = 'awaiting_payment'`,
  );
}

/** Selects the unmasked passengers of the profile's own ferry or flight booking. */
export function selectOwnPassengers(db, profileId, bookingId) {
  return queryRows(
    db,
    sql`
      SELECT full_name, id_type, id_number, phone
      FROM booking_passengers JOIN bookings ON bookings.id = booking_id
      WHERE booking_id = ${bookingId} AND profile_id = ${profileId} AND departure_id IS NOT NULL
      ORDER BY passenger_index`,
  );
}
