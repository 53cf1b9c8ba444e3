import sql from 'sql-template-tag';
import {buildPageClause} from '../../db/pagination.js';
import {queryRow, queryRows} from '../../db/query.js';

export function insertPayment(
  db,
  {booking, method, providerRef, nextReconciliationAt, now},
) {
  return queryRow(
    db,
    sql`
      INSERT INTO payments (
        booking_id, booking_type, method, amount_idr, provider_ref, next_reconciliation_at,
        created_at)
      VALUES (
        ${booking.id}, ${booking.type}, ${method}, ${booking.totalIdr}, ${providerRef},
        ${nextReconciliationAt}, ${now})
      RETURNING *`,
  );
}

export function findPayment(db, paymentId) {
  return queryRow(
    db,
    sql`
      SELECT payments.*, profile_id FROM payments JOIN bookings ON bookings.id = booking_id
      WHERE payments.id = ${paymentId}`,
  );
}

export function selectBookingPayments(db, bookingId) {
  return queryRows(
    db,
    sql`SELECT * FROM payments WHERE booking_id = ${bookingId} ORDER BY sequence_number`,
  );
}

export function selectAppliedPayments(db, bookingIds) {
  return queryRows(
    db,
    sql`SELECT * FROM payments WHERE booking_id = ANY(${bookingIds}) AND is_applied`,
  );
}

export function updatePaymentUrl(db, paymentId, paymentUrl) {
  return queryRow(
    db,
    sql`UPDATE payments SET payment_url = ${paymentUrl} WHERE id = ${paymentId} RETURNING *`,
  );
}

export function failPendingPayment(db, paymentId) {
  return queryRows(
    db,
    sql`UPDATE payments SET status = 'failed' WHERE id = ${paymentId} AND status = 'pending'`,
  );
}

export function attachReceipt(db, paymentId, {receiptKey, receiptSha256, now}) {
  return queryRow(
    db,
    sql`
      UPDATE payments SET status = 'under_review', receipt_key = ${receiptKey},
        receipt_sha256 = ${receiptSha256}, receipt_uploaded_at = ${now}
      WHERE id = ${paymentId}
      RETURNING *`,
  );
}

/** Records that a payment was `paid` or `rejected`, and how much money arrived. */
export function updatePaymentOutcome(db, paymentId, outcome) {
  const {status, receivedIdr, isApplied = false, now} = outcome;
  return queryRows(
    db,
    sql`
      UPDATE payments SET status = ${status}, received_idr = ${receivedIdr},
        received_at = ${receivedIdr > 0 ? now : null}, is_applied = ${isApplied},
        provider_ref = coalesce(${outcome.providerRef}, provider_ref),
        reject_reason = ${outcome.rejectReason}, reviewed_by = ${outcome.operatorId}
      WHERE id = ${paymentId}`,
  );
}

export function updatePaymentReversal(db, paymentId, reversedIdr, now) {
  return queryRows(
    db,
    sql`UPDATE payments SET reversed_idr = ${reversedIdr}, reversed_at = ${now} WHERE id = ${paymentId}`,
  );
}

export function selectReversedPayments(db, page) {
  return queryRows(
    db,
    sql`
      SELECT * FROM payments
      WHERE reversed_at IS NOT NULL AND ${buildPageClause('reversed_at, id', 'DESC', page)}`,
  );
}

export function selectPaymentsToReconcile(db, now, limit) {
  return queryRows(
    db,
    sql`
      SELECT * FROM payments WHERE next_reconciliation_at <= ${now}
      ORDER BY next_reconciliation_at LIMIT ${limit}`,
  );
}

export function updateNextReconciliation(db, paymentId, time) {
  return queryRows(
    db,
    sql`UPDATE payments SET next_reconciliation_at = ${time} WHERE id = ${paymentId}`,
  );
}
