import sql from 'sql-template-tag';
import {queryRows} from '../../db/query.js';
import {
  BOOKINGS_WITH_TRIPS,
  buildOpenTripCondition,
} from '../bookings/bookingViewRepository.js';

export function markDeletionRequested(db, profileId, now) {
  return queryRows(
    db,
    sql`
      UPDATE profiles SET deletion_requested_at = ${now}, push_token = NULL
      WHERE id = ${profileId} AND deletion_requested_at IS NULL`,
  );
}

/** Includes an erased profile whose late transfer was refunded to a bank account afterwards. */
export function selectProfilesToErase(db) {
  return queryRows(
    db,
    sql`
      SELECT id, photo_key FROM profiles
      WHERE deletion_requested_at IS NOT NULL AND (
        erased_at IS NULL OR id IN (
          SELECT profile_id FROM bookings JOIN refunds ON booking_id = bookings.id
          WHERE bank_account IS NOT NULL))`,
  );
}

export function eraseProfileData(db, profileId) {
  return queryRows(
    db,
    sql`
      WITH passengers AS (DELETE FROM saved_passengers WHERE profile_id = ${profileId}),
      inbox AS (DELETE FROM notifications WHERE profile_id = ${profileId})
      UPDATE profiles SET name = '', phone = NULL, photo_key = NULL WHERE id = ${profileId}`,
  );
}

export function lockProfileBookings(db, profileId) {
  return queryRows(
    db,
    sql`SELECT id FROM bookings WHERE profile_id = ${profileId} ORDER BY id FOR NO KEY UPDATE`,
  );
}

/** Selects the bookings that have no open review or refund, and no trip on or after `cutoffDate`. */
export function selectClosedBookings(db, profileId, cutoffDate) {
  return queryRows(
    db,
    sql`
      SELECT bookings.id FROM ${BOOKINGS_WITH_TRIPS}
      WHERE profile_id = ${profileId}
        AND NOT ${buildOpenTripCondition(cutoffDate)}
        AND NOT EXISTS (
          SELECT FROM payments WHERE booking_id = bookings.id AND status = 'under_review')
        AND NOT EXISTS (
          SELECT FROM refunds
          WHERE booking_id = bookings.id AND status IN ('unclaimed', 'requested'))`,
  );
}

export function selectReceiptKeys(db, bookingIds) {
  return queryRows(
    db,
    sql`
      SELECT receipt_key FROM payments
      WHERE booking_id = ANY(${bookingIds}) AND receipt_key IS NOT NULL`,
  );
}

/** Also clears the operators' free text, which can name the traveller. */
export function eraseBookingData(db, bookingIds) {
  return queryRows(
    db,
    sql`
      WITH passengers AS (DELETE FROM booking_passengers WHERE booking_id = ANY(${bookingIds})),
      receipts AS (
        UPDATE payments SET receipt_key = NULL, receipt_sha256 = NULL, reject_reason = NULL
        WHERE booking_id = ANY(${bookingIds})),
      accounts AS (UPDATE refunds SET bank_account = NULL WHERE booking_id = ANY(${bookingIds})),
      notes AS (
        UPDATE booking_status_history SET note = NULL WHERE booking_id = ANY(${bookingIds}))
      UPDATE bookings SET pickup_address = NULL, request_hash = '' WHERE id = ANY(${bookingIds})`,
  );
}

export function markProfileErased(db, profileId, now) {
  return queryRows(
    db,
    sql`UPDATE profiles SET erased_at = ${now} WHERE id = ${profileId}`,
  );
}
