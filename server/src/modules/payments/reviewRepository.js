import sql from 'sql-template-tag';
import {BUSINESS_RULES} from '../../businessRules.js';
import {buildPageClause} from '../../db/pagination.js';
import {queryRow, queryRows} from '../../db/query.js';
import {
  BOOKINGS_WITH_TRIPS,
  TRIP_START,
} from '../bookings/bookingViewRepository.js';

// The due time is computed on each read, because a delay moves the trip.
const REVIEW_QUEUE = sql`(
  SELECT payments.*, least(
    receipt_uploaded_at + make_interval(hours => ${BUSINESS_RULES.reviewWindowHours}),
    ${TRIP_START} - INTERVAL '1 hour') AS due_at
  FROM ${BOOKINGS_WITH_TRIPS} JOIN payments ON payments.booking_id = bookings.id
  WHERE payments.status = 'under_review') AS queue`;

export function selectReviewQueue(db, page) {
  return queryRows(
    db,
    sql`
      SELECT queue.*, ARRAY(
        SELECT DISTINCT bookings.booking_reference
        FROM payments JOIN bookings ON bookings.id = payments.booking_id
        WHERE payments.receipt_sha256 = queue.receipt_sha256
          AND payments.booking_id <> queue.booking_id
        LIMIT 5) AS duplicate_booking_references
      FROM ${REVIEW_QUEUE}
      WHERE ${buildPageClause('due_at, id', 'ASC', page)}`,
  );
}

export function summarizeReviewQueue(db, now) {
  return queryRow(
    db,
    sql`
      SELECT count(*) AS receipt_count, min(due_at) AS next_review_due_at,
        count(*) FILTER (WHERE due_at <= ${now}) AS overdue_receipt_count
      FROM ${REVIEW_QUEUE}`,
  );
}

export function selectUnannouncedOverdueReviews(db, now) {
  return queryRows(
    db,
    sql`
      SELECT id, booking_id FROM ${REVIEW_QUEUE}
      WHERE due_at <= ${now} AND overdue_notified_at IS NULL`,
  );
}

/** Returns null when the receipt was reviewed or announced in the meantime. */
export function markOverdueAnnounced(db, paymentId, now) {
  return queryRow(
    db,
    sql`
      UPDATE payments SET overdue_notified_at = ${now}
      WHERE id = ${paymentId} AND status = 'under_review' AND overdue_notified_at IS NULL
      RETURNING id`,
  );
}
