import sql from 'sql-template-tag';
import {queryRow, queryRows} from '../../db/query.js';

/** A booking that has a ticket keeps its code, and can be checked in again. */
export function upsertTicket(db, {bookingId, code, now}) {
  return queryRows(
    db,
    sql`
      INSERT INTO tickets (booking_id, code, issued_at) VALUES (${bookingId}, ${code}, ${now})
      ON CONFLICT (booking_id) DO UPDATE SET checked_in_at = NULL`,
  );
}

export function findOwnTicket(db, profileId, ticketId) {
  return queryRow(
    db,
    sql`
      SELECT booking_id FROM tickets JOIN bookings ON bookings.id = booking_id
      WHERE tickets.id = ${ticketId} AND profile_id = ${profileId}`,
  );
}

export function findTicketByCode(db, code) {
  return queryRow(db, sql`SELECT booking_id FROM tickets WHERE code = ${code}`);
}

export function updateCheckedInAt(db, bookingId, now) {
  return queryRows(
    db,
    sql`UPDATE tickets SET checked_in_at = ${now} WHERE booking_id = ${bookingId}`,
  );
}

/** Returns the scan's row. Its `result` is null unless an earlier request recorded one. */
export function findOrInsertScan(db, {scanId, operatorId, now}) {
  // The update waits for a concurrent request with this scanId, and returns its row.
  return queryRow(
    db,
    sql`
      INSERT INTO ticket_scans (scan_id, operator_id, created_at)
      VALUES (${scanId}, ${operatorId}, ${now})
      ON CONFLICT (scan_id) DO UPDATE SET result = ticket_scans.result
      RETURNING booking_id, result`,
  );
}

export function updateScanResult(db, scanId, {bookingId, result}) {
  return queryRows(
    db,
    sql`UPDATE ticket_scans SET booking_id = ${bookingId}, result = ${result} WHERE scan_id = ${scanId}`,
  );
}
