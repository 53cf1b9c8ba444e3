import sql from 'sql-template-tag';
import {queryRow, queryRows} from '../../db/query.js';

export function selectManifest(db, voyageId) {
  return queryRows(
    db,
    sql`
      SELECT booking_passengers.id, bookings.id AS booking_id, booking_reference,
        bookings.status AS booking_status, class, pax, full_name, id_type, id_number, phone,
        tickets.code AS ticket_code, checked_in_at
      FROM departures
      JOIN bookings ON bookings.departure_id = departures.id
      JOIN booking_passengers ON booking_passengers.booking_id = bookings.id
      LEFT JOIN tickets ON tickets.booking_id = bookings.id
      WHERE voyage_id = ${voyageId} AND bookings.status NOT IN ('cancelled', 'expired')
      ORDER BY search_name, booking_reference`,
  );
}

export function selectReceivedTotals(db, {startTime, endTime}) {
  return queryRows(
    db,
    sql`
      SELECT (received_at AT TIME ZONE INTERVAL '+07:00')::date AS date, method,
        booking_type AS type, sum(received_idr) AS amount_idr, count(*) AS payment_count
      FROM payments
      WHERE received_at >= ${startTime} AND received_at < ${endTime}
      GROUP BY date, method, type`,
  );
}

export function selectRefundedTotals(db, {startTime, endTime}) {
  return queryRows(
    db,
    sql`
      SELECT (completed_at AT TIME ZONE INTERVAL '+07:00')::date AS date,
        sum(amount_idr) AS amount_idr
      FROM refunds WHERE completed_at >= ${startTime} AND completed_at < ${endTime}
      GROUP BY date`,
  );
}

export function sumOutstandingAndReversed(db, {startTime, endTime}) {
  return queryRow(
    db,
    sql`
      SELECT
        (SELECT coalesce(sum(amount_idr), 0) FROM refunds
          WHERE status IN ('unclaimed', 'requested') AND created_at < ${endTime})
          AS refunds_outstanding_idr,
        (SELECT coalesce(sum(reversed_idr), 0) FROM payments
          WHERE reversed_at >= ${startTime} AND reversed_at < ${endTime}) AS reversed_idr`,
  );
}
