import {getPaymentState, mergePayment} from '../../src/Services/paymentState';
import {buildPayment, buildRefund} from '../support/builders';
import {buildCardPayment, buildUnpaidBooking} from '../support/paymentBuilders';

const BEFORE_DEADLINE = Date.parse('2027-01-10T03:29:59Z');
const DEADLINE = Date.parse('2027-01-10T03:30:00Z');
const failedCard = buildCardPayment({status: 'failed'});

describe('getPaymentState', () => {
  it.each([
    ['awaitingPayment', 'no attempt', []],
    ['cardPending', 'a pending card', [buildCardPayment()]],
    ['cardFailed', 'a failed card', [failedCard]],
    [
      'awaitingPayment',
      'a transfer after a failed card',
      [failedCard, buildPayment({status: 'pending'})],
    ],
  ])(
    'is %s with %s before the deadline',
    (expectedState, description, payments) => {
      expect(
        getPaymentState(buildUnpaidBooking({payments}), BEFORE_DEADLINE),
      ).toBe(expectedState);
    },
  );

  it.each([
    ['expired', 'status=awaiting_payment', {}],
    ['underReview', 'status=under_review', {status: 'under_review'}],
    [
      'confirming',
      'a newer capture',
      {status: 'expired', payments: [buildCardPayment({status: 'paid'})]},
    ],
    [
      'paid',
      'a failed attempt on a confirmed booking',
      {status: 'confirmed', payments: [failedCard]},
    ],
    ['paid', 'status=used', {status: 'used'}],
    [
      'paidTooLate',
      'a late_payment refund',
      {status: 'expired', refunds: [buildRefund({reason: 'late_payment'})]},
    ],
    [
      'rejected',
      'a rejected receipt',
      {status: 'cancelled', statusReason: 'receipt_rejected'},
    ],
    [
      'cancelled',
      'a cancelled voyage',
      {status: 'cancelled', statusReason: 'voyage_cancelled'},
    ],
  ])(
    'is %s with %s at the deadline',
    (expectedState, description, overrides) => {
      expect(getPaymentState(buildUnpaidBooking(overrides), DEADLINE)).toBe(
        expectedState,
      );
    },
  );
});

describe('mergePayment', () => {
  it('appends a new payment', () => {
    const booking = {payments: [{id: 'a'}]};

    expect(mergePayment(booking, {id: 'b'}).payments).toEqual([
      {id: 'a'},
      {id: 'b'},
    ]);
  });

  it('replaces a known payment at its index', () => {
    const booking = {payments: [{id: 'a'}, {id: 'b'}]};

    expect(mergePayment(booking, {id: 'a', status: 'paid'}).payments).toEqual([
      {id: 'a', status: 'paid'},
      {id: 'b'},
    ]);
  });

  it('puts the booking under review with its payment', () => {
    const booking = {status: 'awaiting_payment', payments: [{id: 'a'}]};

    const {status} = mergePayment(booking, {id: 'a', status: 'under_review'});

    expect(status).toBe('under_review');
  });
});
