import sql from 'sql-template-tag';
import {buildPageClause} from '../../db/pagination.js';
import {queryRow, queryRows} from '../../db/query.js';

const WAITS_FOR_OPERATOR = sql`status = 'requested' AND (method = 'transfer' OR is_provider_refused)`;

/** @param {{paymentId: string, amountIdr: number, reason: string}[]} refunds */
export function insertRefunds(db, refunds, now) {
  return queryRows(
    db,
    sql`
      INSERT INTO refunds (booking_id, payment_id, method, amount_idr, reason, status, created_at)
      SELECT booking_id, payments.id, method, "amountIdr", reason, 'unclaimed', ${now}
      FROM json_to_recordset(${JSON.stringify(refunds)})
        AS refund ("paymentId" uuid, "amountIdr" bigint, reason text)
      JOIN payments ON payments.id = "paymentId"
      RETURNING *`,
  );
}

export function findRefund(db, refundId) {
  return queryRow(
    db,
    sql`
      SELECT refunds.*, profile_id FROM refunds JOIN bookings ON bookings.id = booking_id
      WHERE refunds.id = ${refundId}`,
  );
}

export function selectBookingRefunds(db, bookingId) {
  return queryRows(
    db,
    sql`SELECT * FROM refunds WHERE booking_id = ${bookingId}`,
  );
}

export function markRefundRequested(db, refundId, {bankAccount, now}) {
  return queryRow(
    db,
    sql`
      UPDATE refunds SET status = 'requested', requested_at = coalesce(requested_at, ${now}),
        bank_account = coalesce(${bankAccount}, bank_account)
      WHERE id = ${refundId}
      RETURNING *`,
  );
}

export function markRefundCompleted(
  db,
  refundId,
  {bankReference, operatorId, now},
) {
  return queryRow(
    db,
    sql`
      UPDATE refunds SET status = 'completed', completed_at = ${now},
        bank_reference = ${bankReference}, completed_by = ${operatorId}
      WHERE id = ${refundId}
      RETURNING *`,
  );
}

export function markProviderRefused(db, refundId) {
  return queryRows(
    db,
    sql`UPDATE refunds SET is_provider_refused = true WHERE id = ${refundId} AND status = 'requested'`,
  );
}

export function voidRefund(db, refundId) {
  return queryRows(
    db,
    sql`UPDATE refunds SET status = 'voided' WHERE id = ${refundId}`,
  );
}

export function selectRefundQueue(db, status, page) {
  const condition =
    status === 'requested' ? WAITS_FOR_OPERATOR : sql`status = 'unclaimed'`;
  return queryRows(
    db,
    sql`SELECT * FROM refunds WHERE ${condition} AND ${buildPageClause('created_at, id', 'ASC', page)}`,
  );
}

export function summarizeRefundQueue(db) {
  return queryRow(
    db,
    sql`
      SELECT count(*) AS refund_count, coalesce(sum(amount_idr), 0) AS refund_idr
      FROM refunds WHERE ${WAITS_FOR_OPERATOR}`,
  );
}
