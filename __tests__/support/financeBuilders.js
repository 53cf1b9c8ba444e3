import {buildBooking, buildPayment} from './builders';

/** Receipt `payment-N` of booking `LB-00000N`, due 24 hours after the tests' start time. */
export function buildReview(
  number,
  {booking: bookingOverrides, ...overrides} = {},
) {
  const payment = buildPayment({
    id: `payment-${number}`,
    bookingId: `booking-${number}`,
    status: 'under_review',
    receivedIdr: 0,
    receiptUrl: `https://api.test/files/receipts/${number}.jpg`,
    receiptUploadedAt: '2027-01-10T03:00:00.000Z',
  });
  return {
    id: payment.id,
    dueAt: '2027-01-11T03:00:00.000Z',
    isOverdue: false,
    duplicateBookingReferences: [],
    payment,
    booking: buildBooking({
      id: payment.bookingId,
      bookingReference: `LB-00000${number}`,
      status: 'under_review',
      statusReason: 'receipt_uploaded',
      payments: [payment],
      ticket: null,
      ...bookingOverrides,
    }),
    ...overrides,
  };
}

export const buildSalesReport = overrides => ({
  from: '2027-01-09',
  to: '2027-01-10',
  receivedIdr: 460_000,
  paymentCount: 2,
  receivedByMethod: {transfer: 460_000, card: 0},
  receivedByProduct: {ferry: 460_000, flight: 0, tour: 0, shuttle: 0},
  refundsOutstandingIdr: 0,
  refundedIdr: 0,
  reversedIdr: 0,
  days: [
    {date: '2027-01-09', receivedIdr: 155_000, refundedIdr: 0},
    {date: '2027-01-10', receivedIdr: 305_000, refundedIdr: 0},
  ],
  ...overrides,
});
