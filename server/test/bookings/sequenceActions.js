/**
 * The actions of the property test. `listTargets` receives the state (`traveller`, `operator`,
 * `products`, `departures`, `bookings`) and lists what the action can be tried on. It includes
 * targets that the server must refuse. `run` receives the state, one target and a random integer.
 */
import {refundCardPayment} from '../../src/modules/payments/cardService.js';
import {buildImage} from '../support/factories.js';
import {
  postBooking,
  postCheckIn,
  postLateTransfer,
  postOperatorCancellation,
  postOwnCancellation,
  postPayment,
  postRebooking,
  postReceipt,
  postRefundCompletion,
  postRefundRequest,
  postReview,
  postVoyageCancellation,
  readBody,
} from '../support/requests.js';
import {reportCharge, runExpiryAfter} from '../support/scenarios.js';
import {testContext} from '../support/testContext.js';

const REJECTION = {decision: 'reject', reason: 'amount mismatch'};
const AMOUNT_DIFFERENCES_IDR = [0, 0, -5_000, 5_000];

export const pickItem = (items, index) => items[index % items.length];

const listBookings = ({bookings}) => bookings;

const listUnpaidBookings = ({bookings}) =>
  bookings.filter(({status}) => status === 'awaiting_payment');

const listPayments = ({bookings}) => bookings.flatMap(({payments}) => payments);

const listRefunds = ({bookings}) => bookings.flatMap(({refunds}) => refunds);

const listReceipts = state =>
  listPayments(state).filter(({receiptUrl}) => receiptUrl);

const listCardPayments = state =>
  listPayments(state).filter(({method}) => method === 'card');

// A chargeback of money that was already refunded is a real loss, which no booking can balance.
function listReversibleCharges(state) {
  const refundedPaymentIds = listRefunds(state)
    .filter(({status}) => status === 'completed')
    .map(({paymentId}) => paymentId);
  return listCardPayments(state).filter(
    ({id, receivedIdr}) => receivedIdr > 0 && !refundedPaymentIds.includes(id),
  );
}

export const SEQUENCE_ACTIONS = {
  createBooking: {
    weight: 5,
    listTargets: ({products}) => products,
    run: ({traveller}, product, variant) =>
      postBooking(traveller, {...product, pax: pickItem([1, 2, 3], variant)}),
  },
  openCardPage: {
    weight: 5,
    listTargets: listUnpaidBookings,
    run: ({traveller}, booking) => postPayment(traveller, booking, 'card'),
  },
  submitCard: {
    weight: 5,
    listTargets: state =>
      listCardPayments(state).filter(({receivedIdr}) => receivedIdr === 0),
    run: (state, payment, variant) =>
      reportCharge(payment, pickItem(['paid', 'paid', 'denied'], variant)),
  },
  reverseCharge: {
    weight: 1,
    listTargets: listReversibleCharges,
    run: (state, payment, variant) =>
      reportCharge(payment, 'charged_back', {
        reversedIdr: pickItem([payment.receivedIdr, 1_000], variant),
      }),
  },
  uploadReceipt: {
    weight: 3,
    listTargets: listUnpaidBookings,
    run: async ({traveller}, booking) =>
      postReceipt(
        traveller,
        await readBody(postPayment(traveller, booking, 'transfer')),
        await buildImage({width: 8, height: 8}),
      ),
  },
  approveReceipt: {
    weight: 2,
    listTargets: listReceipts,
    run: ({operator}, payment) => postReview(operator, payment),
  },
  rejectReceipt: {
    weight: 2,
    listTargets: listReceipts,
    run: ({operator}, payment, variant) =>
      postReview(operator, payment, {
        ...REJECTION,
        receivedIdr: pickItem([0, 50_000], variant),
      }),
  },
  recordTransfer: {
    weight: 2,
    listTargets: listBookings,
    run: ({operator}, booking, variant) =>
      postLateTransfer(operator, booking, {
        receivedIdr:
          booking.totalIdr + pickItem(AMOUNT_DIFFERENCES_IDR, variant),
        bankReference: `TRX-${variant}`,
      }),
  },
  expireBookings: {
    weight: 1,
    listTargets: listUnpaidBookings,
    run: () => runExpiryAfter(31, 'minutes'),
  },
  cancelBooking: {
    weight: 1,
    listTargets: listBookings,
    run: ({traveller, operator}, booking, variant) =>
      variant % 2 === 0
        ? postOwnCancellation(traveller, booking)
        : postOperatorCancellation(operator, booking),
  },
  cancelVoyage: {
    weight: 1,
    listTargets: ({departures, bookings}) =>
      departures.filter(({id}) =>
        bookings.some(({departureId}) => departureId === id),
      ),
    run: ({operator}, departure) => postVoyageCancellation(operator, departure),
  },
  rebookBooking: {
    weight: 3,
    listTargets: ({bookings}) =>
      bookings.filter(({statusReason}) => statusReason === 'voyage_cancelled'),
    run: ({traveller, departures}, booking, variant) =>
      postRebooking(traveller, booking, pickItem(departures, variant)),
  },
  requestRefund: {
    weight: 2,
    listTargets: listRefunds,
    run: ({traveller}, refund) => postRefundRequest(traveller, refund),
  },
  completeRefund: {
    weight: 2,
    listTargets: listRefunds,
    run: ({operator}, refund) => postRefundCompletion(operator, refund),
  },
  runCardRefund: {
    weight: 2,
    listTargets: state =>
      listRefunds(state).filter(({method}) => method === 'card'),
    run(state, refund, variant) {
      testContext.paymentGateway.refundResult = pickItem(
        ['refunded', 'refused'],
        variant,
      );
      return refundCardPayment(testContext, {
        refundId: refund.id,
        isLastAttempt: false,
      });
    },
  },
  checkInTicket: {
    weight: 2,
    listTargets: ({bookings}) => bookings.filter(({ticket}) => ticket),
    run: ({operator}, {ticket}) => postCheckIn(operator, {code: ticket.code}),
  },
};
