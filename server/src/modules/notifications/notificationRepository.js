import sql from 'sql-template-tag';
import {buildPageClause} from '../../db/pagination.js';
import {queryRow, queryRows} from '../../db/query.js';
import {
  BOOKINGS_WITH_TRIPS,
  TRIP_JSON,
  TRIP_START,
} from '../bookings/bookingViewRepository.js';

const MAX_UNREAD_COUNT = 100;
const COLUMNS = sql`id, booking_id, kind, title, body, created_at, read_at`;

export function insertNotification(
  db,
  {profileId, bookingId, kind, title, body, createdAt},
) {
  return queryRow(
    db,
    sql`
      INSERT INTO notifications (profile_id, booking_id, kind, title, body, created_at)
      VALUES (${profileId}, ${bookingId}, ${kind}, ${title}, ${body}, ${createdAt})
      RETURNING ${COLUMNS}`,
  );
}

export function selectNotifications(db, profileId, page) {
  return queryRows(
    db,
    sql`
      SELECT ${COLUMNS} FROM notifications
      WHERE profile_id = ${profileId} AND ${buildPageClause('created_at, id', 'DESC', page)}`,
  );
}

export async function countUnreadNotifications(db, profileId) {
  const {count} = await queryRow(
    db,
    sql`
      SELECT count(*) FROM (
        SELECT FROM notifications WHERE profile_id = ${profileId} AND read_at IS NULL
        LIMIT ${MAX_UNREAD_COUNT}) AS unread`,
  );
  return count;
}

export function updateReadTimes(db, profileId, {until, now}) {
  return queryRows(
    db,
    sql`
      UPDATE notifications SET read_at = ${now}
      WHERE profile_id = ${profileId} AND read_at IS NULL AND created_at <= ${until}`,
  );
}

/** Selects what a message about each booking needs: its trip, language and phones. */
export function selectMessageSubjects(db, bookingIds) {
  return queryRows(
    db,
    sql`
      SELECT bookings.id, booking_reference, profile_id, language, type, total_idr,
        ${TRIP_START} AS start_at, ${TRIP_JSON} AS trip,
        CASE WHEN deletion_requested_at IS NULL THEN profiles.phone END AS account_phone,
        (SELECT phone FROM booking_passengers
          WHERE booking_id = bookings.id AND passenger_index = 0) AS contact_phone,
        EXISTS (SELECT FROM payments WHERE booking_id = bookings.id AND is_applied) AS is_paid,
        EXISTS (SELECT FROM payments WHERE booking_id = bookings.id AND status = 'under_review')
          AS is_under_review
      FROM ${BOOKINGS_WITH_TRIPS} JOIN profiles ON profiles.id = profile_id
      WHERE bookings.id = ANY(${bookingIds})`,
  );
}

const buildReminderCondition = serviceDate => sql`
  status = 'confirmed' AND service_date = ${serviceDate}
  AND reminded_service_date IS DISTINCT FROM service_date
  AND NOT EXISTS (
    SELECT FROM departures WHERE departures.id = departure_id AND is_departure_time_unknown)`;

export function selectBookingsToRemind(db, serviceDate) {
  return queryRows(
    db,
    sql`SELECT id FROM bookings WHERE ${buildReminderCondition(serviceDate)}`,
  );
}

/** Returns null when the booking changed or was reminded in the meantime. */
export function markBookingReminded(db, bookingId, serviceDate) {
  return queryRow(
    db,
    sql`
      UPDATE bookings SET reminded_service_date = service_date
      WHERE id = ${bookingId} AND ${buildReminderCondition(serviceDate)}
      RETURNING id, type, departure_id`,
  );
}
