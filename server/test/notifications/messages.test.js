import {describe, expect, it} from 'vitest';
import {notifyOverdueReviews} from '../../src/modules/payments/reviewService.js';
import {
  insertDeparture,
  insertOperator,
  insertTraveller,
} from '../support/factories.js';
import {
  fetchNotifications,
  postOperatorCancellation,
  postRebooking,
  postReview,
  postVoyageCancellation,
  postVoyageDelay,
} from '../support/requests.js';
import {
  createBookingUnderReview,
  createCardPaidBooking,
  createRefundableBooking,
  createUnpaidBooking,
  reportCharge,
  runExpiryAfter,
} from '../support/scenarios.js';
import {testContext} from '../support/testContext.js';
import {runQueuedJobs, setUpTestServer} from '../support/testServer.js';
import {putVoyage} from '../support/voyageRequests.js';

setUpTestServer();

const cancelBooking = ({operator, booking}, reason) =>
  postOperatorCancellation(operator, booking, reason);

// Each booking is for Rp305,000, on the ferry from Gresik on 12 January at 09:00 WIB.
const CASES = [
  {
    kind: 'booking_confirmed',
    arrange: createBookingUnderReview,
    act: ({operator, payment}) => postReview(operator, payment),
    id: /^Kapal Gresik-Bawean, 12 Jan 09:00 WIB, terkonfirmasi.* LB-\w{6}/,
    en: /^Ferry Gresik-Bawean, 12 Jan 09:00 WIB, is confirmed.* LB-\w{6}/,
  },
  {
    kind: 'receipt_rejected',
    arrange: createBookingUnderReview,
    act: ({operator, payment}) =>
      postReview(operator, payment, {
        decision: 'reject',
        reason: 'amount mismatch',
      }),
    id: /tidak dapat kami terima: amount mismatch$/,
    en: /could not accept .*: amount mismatch$/,
  },
  {
    kind: 'booking_expired',
    arrange: createUnpaidBooking,
    act: () => runExpiryAfter(31, 'minutes'),
    id: /LB-\w{6} sudah lewat/,
    en: /LB-\w{6} was not paid in time/,
  },
  {
    kind: 'booking_cancelled',
    variant: 'with a reason that looks like a template',
    arrange: createUnpaidBooking,
    act: scenario =>
      cancelBooking(scenario, "{{time}} $t(signInCode) $& Mas'ud"),
    id: /dibatalkan: {{time}} \$t\(signInCode\) \$& Mas'ud$/,
    en: /is cancelled: {{time}} \$t\(signInCode\) \$& Mas'ud$/,
  },
  {
    kind: 'booking_cancelled',
    variant: 'after a chargeback',
    arrange: createCardPaidBooking,
    act: ({payment}) => reportCharge(payment, 'charged_back'),
    id: /pembayaran kartu ditarik kembali/,
    en: /card payment was reversed/,
  },
  {
    kind: 'voyage_delayed',
    variant: 'with a new time',
    arrange: createUnpaidBooking,
    act: ({operator, departure}) =>
      postVoyageDelay(operator, departure, {departAt: '2027-01-12T23:00:00Z'}),
    id: /gelombang tinggi. Jadwal baru: 13 Jan 06:00 WIB/,
    en: /high waves. It now leaves 13 Jan 06:00 WIB/,
  },
  {
    kind: 'voyage_delayed',
    variant: 'without a new time',
    arrange: createUnpaidBooking,
    act: ({operator, departure}) => postVoyageDelay(operator, departure),
    id: /Jadwal baru menyusul/,
    en: /We will send the new time/,
  },
  {
    kind: 'voyage_rescheduled',
    arrange: createUnpaidBooking,
    act: ({operator, departure}) =>
      putVoyage(operator, departure, {arriveAt: '2027-01-12T14:00:00+07:00'}),
    id: /berangkat 12 Jan 09:00 WIB dan tiba 12 Jan 14:00 WIB/,
    en: /leaves 12 Jan 09:00 WIB and arrives 12 Jan 14:00 WIB/,
  },
  {
    kind: 'voyage_cancelled',
    variant: 'for a paid booking',
    arrange: createCardPaidBooking,
    act: ({operator, departure}) => postVoyageCancellation(operator, departure),
    id: /gelombang tinggi.* pindah jadwal gratis atau refund Rp305\.000/,
    en: /high waves.* move for free or get Rp305,000 back/,
  },
  {
    kind: 'voyage_cancelled',
    variant: 'for an unpaid booking',
    arrange: createUnpaidBooking,
    act: ({operator, departure}) => postVoyageCancellation(operator, departure),
    id: /LB-\w{6} ikut dibatalkan/,
    en: /LB-\w{6} is cancelled too/,
  },
  {
    kind: 'voyage_cancelled',
    variant: 'for a receipt under review',
    arrange: createBookingUnderReview,
    act: ({operator, departure}) => postVoyageCancellation(operator, departure),
    id: /kami kembalikan setelah diverifikasi/,
    en: /refund your transfer .* once it is verified/,
  },
  {
    kind: 'booking_rebooked',
    arrange: createRefundableBooking,
    async act({traveller, booking}) {
      const departure = await insertDeparture({
        departAt: '2027-01-14T02:00:00Z',
      });
      await postRebooking(traveller, booking, departure);
    },
    id: /Jadwal baru Anda: .*14 Jan 09:00 WIB/,
    en: /You are now on .*14 Jan 09:00 WIB/,
  },
  {
    kind: 'refund_created',
    arrange: createBookingUnderReview,
    act: ({operator, payment}) =>
      postReview(operator, payment, {
        decision: 'reject',
        reason: 'Kurang',
        receivedIdr: 300_000,
      }),
    id: /Dana Rp300\.000/,
    en: /We owe you Rp300,000/,
  },
  {
    kind: 'refund_sent',
    arrange: createCardPaidBooking,
    act: scenario => cancelBooking(scenario, 'Sakit').then(runQueuedJobs),
    id: /Rp305\.000 .* sudah kami kirim/,
    en: /We sent Rp305,000/,
  },
  {
    kind: 'receipt_uploaded',
    recipient: 'operator',
    arrange: users => users,
    act: createBookingUnderReview,
    id: /Rp305\.000: Kapal/,
    en: /Rp305,000: Ferry/,
  },
  {
    kind: 'receipt_overdue',
    recipient: 'operator',
    arrange: createBookingUnderReview,
    act() {
      testContext.clock.advanceTime(25, 'hours');
      return notifyOverdueReviews(testContext);
    },
    id: /masih menunggu/,
    en: /is still waiting/,
  },
  {
    kind: 'payment_reversed',
    recipient: 'operator',
    arrange: createCardPaidBooking,
    act: ({payment}) => reportCharge(payment, 'charged_back'),
    id: /Rp305\.000 .* kembali ke kartu/,
    en: /Rp305,000 .* went back to the card/,
  },
];

describe.each(
  CASES.map(row => ({recipient: 'traveller', variant: '', ...row})),
)('$kind $variant', ({kind, recipient, arrange, act, ...expectedBodies}) => {
  it.each(['id', 'en'])(
    `reaches the ${recipient} in language=%s`,
    async language => {
      const otherLanguage = language === 'id' ? 'en' : 'id';
      const languages = {
        traveller: otherLanguage,
        operator: otherLanguage,
        [recipient]: language,
      };
      const scenario = await arrange({
        traveller: await insertTraveller({language: languages.traveller}),
        operator: await insertOperator({language: languages.operator}),
      });

      await act(scenario);

      const notifications = await fetchNotifications(scenario[recipient]);
      expect(notifications.filter(item => item.kind === kind)).toMatchObject([
        {
          title: expect.stringMatching(/^[A-Z]/),
          body: expect.stringMatching(expectedBodies[language]),
        },
      ]);
    },
  );
});
