import sql from 'sql-template-tag';
import {BUSINESS_RULES} from '../../businessRules.js';
import {queryRows} from '../../db/query.js';

export function selectIdsByReference(db, bookingReference) {
  return queryRows(
    db,
    sql`SELECT id FROM bookings WHERE booking_reference = ${bookingReference}`,
  );
}

/** Matches the phone of a passenger or of the account holder. */
export function selectIdsByPhone(db, phone, limit) {
  return queryRows(
    db,
    sql`
      (SELECT bookings.id, created_at
        FROM booking_passengers JOIN bookings ON bookings.id = booking_id
        WHERE phone = ${phone} ORDER BY sequence_number DESC LIMIT ${limit * BUSINESS_RULES.maxPassengerCount})
      UNION
      SELECT bookings.id, created_at
      FROM profiles JOIN bookings ON profile_id = profiles.id
      WHERE phone = ${phone} AND deletion_requested_at IS NULL
      ORDER BY created_at DESC LIMIT ${limit}`,
  );
}

export function selectIdsByName(db, namePart, limit) {
  const pattern = `%${namePart.normalize('NFKD').replace(/[\\%_]/g, '\\$&')}%`;
  return queryRows(
    db,
    sql`
      SELECT booking_id AS id FROM booking_passengers
      WHERE search_name LIKE normalize_search_text(${pattern})
      ORDER BY sequence_number DESC LIMIT ${limit}`,
  );
}
