import {getPrivateImageUrl} from '../files/privateImageService.js';

const maskNumber = number => number && `****${number.slice(-4)}`;

/** Converts a payment row to the API's Payment. */
export function serializePayment(context, payment) {
  return {
    id: payment.id,
    bookingId: payment.bookingId,
    method: payment.method,
    status: payment.status,
    amountIdr: payment.amountIdr,
    receivedIdr: payment.receivedIdr,
    reversedIdr: payment.reversedIdr,
    providerRef: payment.providerRef,
    paymentUrl: payment.paymentUrl,
    bankAccount:
      payment.method === 'transfer' ? context.config.bankAccount : null,
    receiptUrl: getPrivateImageUrl(context, payment.receiptKey),
    receiptUploadedAt: payment.receiptUploadedAt,
    rejectReason: payment.rejectReason,
    createdAt: payment.createdAt,
  };
}

/** Converts a refund row to the API's Refund, with a masked account number. */
export function serializeRefund(refund) {
  const {bankAccount} = refund;
  return {
    id: refund.id,
    bookingId: refund.bookingId,
    paymentId: refund.paymentId,
    method: refund.method,
    amountIdr: refund.amountIdr,
    reason: refund.reason,
    status: refund.status,
    isProviderRefused: refund.isProviderRefused,
    bankAccount: bankAccount && {
      ...bankAccount,
      accountNumber: maskNumber(bankAccount.accountNumber),
    },
    bankReference: refund.bankReference,
    createdAt: refund.createdAt,
    requestedAt: refund.requestedAt,
    completedAt: refund.completedAt,
  };
}

/** Converts a booking view to the API's Booking. The app caches it, so ID numbers are masked. */
export function serializeBooking(context, view) {
  return {
    ...view,
    contactPhone: view.passengers[0]?.phone ?? null,
    passengers: view.passengers.map(({id, fullName, idType, idNumber}) => ({
      id,
      fullName,
      idType,
      idNumber: maskNumber(idNumber),
    })),
    payments: view.payments.map(payment => serializePayment(context, payment)),
    refunds: view.refunds.map(serializeRefund),
  };
}
