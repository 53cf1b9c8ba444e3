-- Up Migration

CREATE TABLE payments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  booking_id uuid NOT NULL REFERENCES bookings,
  -- A copy of bookings.type, which never changes. With it, the sales report reads no booking.
  booking_type text NOT NULL,
  method text NOT NULL CHECK (method IN ('card', 'transfer')),
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'under_review', 'paid', 'failed', 'rejected')),
  amount_idr bigint NOT NULL CHECK (amount_idr > 0),
  -- The money that arrived. A transfer can differ from amount_idr.
  received_idr bigint NOT NULL DEFAULT 0 CHECK (received_idr >= 0),
  received_at timestamptz,
  -- True on the payment that paid the booking; any other money received is refunded.
  is_applied boolean NOT NULL DEFAULT false,
  provider_ref text,
  payment_url text,
  next_reconciliation_at timestamptz,
  -- A reversal that this system did not request, such as a chargeback.
  reversed_idr bigint NOT NULL DEFAULT 0,
  reversed_at timestamptz,
  receipt_key text,
  receipt_sha256 text,
  receipt_uploaded_at timestamptz,
  overdue_notified_at timestamptz,
  reject_reason text,
  reviewed_by uuid REFERENCES profiles,
  created_at timestamptz NOT NULL,
  CHECK ((received_idr > 0) = (received_at IS NOT NULL)),
  CHECK (reversed_idr BETWEEN 0 AND received_idr)
);
CREATE INDEX ON payments (booking_id);
CREATE UNIQUE INDEX payments_applied_key ON payments (booking_id) WHERE is_applied;
CREATE INDEX payments_review_index ON payments (receipt_uploaded_at) WHERE status = 'under_review';
CREATE INDEX ON payments (receipt_sha256) WHERE receipt_sha256 IS NOT NULL;
CREATE INDEX ON payments (received_at) WHERE received_at IS NOT NULL;
CREATE INDEX ON payments (reversed_at, id) WHERE reversed_at IS NOT NULL;
CREATE INDEX ON payments (next_reconciliation_at) WHERE next_reconciliation_at IS NOT NULL;

CREATE TABLE refunds (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  booking_id uuid NOT NULL REFERENCES bookings,
  payment_id uuid NOT NULL REFERENCES payments,
  method text NOT NULL CHECK (method IN ('card', 'transfer')),
  amount_idr bigint NOT NULL CHECK (amount_idr > 0),
  reason text NOT NULL CHECK (
    reason IN (
      'voyage_cancelled', 'booking_cancelled', 'duplicate_payment', 'late_payment',
      'receipt_rejected', 'underpayment', 'overpayment'
    )
  ),
  status text NOT NULL CHECK (status IN ('unclaimed', 'requested', 'completed', 'voided')),
  -- {bankName, accountNumber, accountHolder}
  bank_account jsonb,
  is_provider_refused boolean NOT NULL DEFAULT false,
  bank_reference text,
  completed_by uuid REFERENCES profiles,
  created_at timestamptz NOT NULL,
  requested_at timestamptz,
  completed_at timestamptz,
  CHECK ((status = 'completed') = (completed_at IS NOT NULL))
);
CREATE INDEX ON refunds (booking_id);
CREATE INDEX refunds_open_index ON refunds (status, created_at, id)
  WHERE status IN ('unclaimed', 'requested');
CREATE INDEX ON refunds (completed_at) WHERE completed_at IS NOT NULL;

-- Down Migration

DROP TABLE refunds, payments;
