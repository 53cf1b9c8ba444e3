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
  // Every passenger of a booking can have the same phone.
  const passengerLimit = limit * BUSINESS_RULES.maxPassengerCount;
  return queryRows(
    db,
    sql`
      WITH passengers AS (
        SELECT booking_id, sequence_number FROM booking_passengers
        WHERE phone = ${phone} ORDER BY sequence_number DESC LIMIT ${passengerLimit}),
      passenger_matches AS (
        SELECT booking_id FROM passengers
        GROUP BY booking_id ORDER BY max(sequence_number) DESC LIMIT ${limit}),
      account_matches AS (
        SELECT id FROM bookings
        WHERE profile_id = (
          SELECT id FROM profiles WHERE phone = ${phone} AND deletion_requested_at IS NULL)
        ORDER BY created_at DESC LIMIT ${limit})
      SELECT id FROM bookings WHERE id IN (TABLE passenger_matches UNION TABLE account_matches)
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
