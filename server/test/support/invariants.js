import sql from 'sql-template-tag';
import {queryRows} from '../../src/db/query.js';

const HOLDS_SEATS = sql`status IN ('awaiting_payment', 'under_review', 'confirmed', 'used')`;

/**
 * Lists the rows that break an invariant.
 *
 * Seats: seats_sold equals the pax of the active bookings, and no tour date is oversold.
 * Money: what a booking received, less full chargebacks, equals its refunds that are not
 * voided, plus its total if it is confirmed or used.
 */
export function findInvariantViolations(db) {
  return queryRows(
    db,
    sql`
      SELECT 'seats' AS invariant, id, seats_sold AS actual, expected
      FROM departures, LATERAL (
        SELECT coalesce(sum(pax), 0) AS expected FROM bookings
        WHERE departure_id = departures.id AND ${HOLDS_SEATS}) AS held
      WHERE seats_sold <> expected OR seats_sold > capacity

      UNION ALL
      SELECT 'tour_seats', tours.id, sum(pax), max_participants
      FROM tours JOIN bookings ON tour_id = tours.id WHERE ${HOLDS_SEATS}
      GROUP BY tours.id, service_date HAVING sum(pax) > max_participants

      UNION ALL
      SELECT 'money', id, actual, expected
      FROM bookings,
        LATERAL (
          SELECT coalesce(sum(received_idr), 0) AS actual FROM payments
          WHERE booking_id = bookings.id AND reversed_idr < received_idr) AS received,
        LATERAL (
          SELECT coalesce(sum(amount_idr), 0)
            + CASE WHEN bookings.status IN ('confirmed', 'used') THEN total_idr ELSE 0 END
            AS expected
          FROM refunds WHERE booking_id = bookings.id AND status <> 'voided') AS accounted
      WHERE actual <> expected`,
  );
}
