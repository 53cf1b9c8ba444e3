const NEXT_STATUSES = {
  awaiting_payment: ['under_review', 'confirmed', 'cancelled', 'expired'],
  under_review: ['confirmed', 'cancelled'],
  confirmed: ['used', 'cancelled'],
  used: ['cancelled'],
  // A late payment.
  expired: ['confirmed'],
  // A rebooking.
  cancelled: ['confirmed'],
};

export const canTransition = (status, nextStatus) =>
  NEXT_STATUSES[status].includes(nextStatus);

export const isUnpaid = status =>
  status === 'awaiting_payment' || status === 'under_review';

export const isPaid = status => status === 'confirmed' || status === 'used';

/** An active booking holds its seats. */
export const isActive = status => isUnpaid(status) || isPaid(status);
