/**
 * Each function brings one booking to a state through the API. It takes the options of
 * `postBooking`, plus `traveller` and `operator`, and inserts whatever is not given.
 * It returns `{traveller, operator, departure, booking}`, and `payment` once there is one.
 */
import {expireBookings} from '../../src/modules/bookings/cancellationService.js';
import {insertDeparture, insertOperator, insertTraveller} from './factories.js';
import {
  fetchBooking,
  postBooking,
  postPayment,
  postProviderNotification,
  postReceipt,
  postReview,
  postVoyageCancellation,
  readBody,
} from './requests.js';
import {testContext} from './testContext.js';

const refreshBooking = async scenario => ({
  ...scenario,
  booking: await fetchBooking(scenario.traveller, scenario.booking),
});

export async function createUnpaidBooking({
  traveller,
  operator,
  ...options
} = {}) {
  const hasProduct = options.departure || options.tour || options.shuttleFare;
  const scenario = {
    traveller: traveller ?? (await insertTraveller()),
    operator: operator ?? (await insertOperator()),
    departure: hasProduct ? options.departure : await insertDeparture(),
  };
  const booking = await readBody(
    postBooking(scenario.traveller, {
      ...options,
      departure: scenario.departure,
    }),
  );
  return {...scenario, booking};
}

export async function createPendingPayment(method, options) {
  const scenario = await createUnpaidBooking(options);
  return {
    ...scenario,
    payment: await readBody(
      postPayment(scenario.traveller, scenario.booking, method),
    ),
  };
}

export async function createBookingUnderReview({
  receiptBytes,
  ...options
} = {}) {
  const scenario = await createPendingPayment('transfer', options);
  const payment = await readBody(
    postReceipt(scenario.traveller, scenario.payment, receiptBytes),
  );
  return refreshBooking({...scenario, payment});
}

/** Paid by an approved transfer. */
export async function createConfirmedBooking(options) {
  const scenario = await createBookingUnderReview(options);
  const payment = await readBody(
    postReview(scenario.operator, scenario.payment),
  );
  return refreshBooking({...scenario, payment});
}

async function cancelScenarioVoyage(paidScenario) {
  await readBody(
    postVoyageCancellation(paidScenario.operator, paidScenario.departure),
  );
  const scenario = await refreshBooking(paidScenario);
  return {...scenario, refund: scenario.booking.refunds[0]};
}

/** Paid by transfer on a voyage that was then cancelled. The result also has the `refund`. */
export async function createRefundableBooking(options) {
  return cancelScenarioVoyage(await createConfirmedBooking(options));
}

/** Sets a charge at FakePaymentGateway and posts the provider's notification. */
export function reportCharge(payment, state, overrides) {
  testContext.paymentGateway.setCharge(payment.id, state, overrides);
  return postProviderNotification(payment);
}

/** Needs FakePaymentGateway. */
export async function createCardPaidBooking(options) {
  const scenario = await createPendingPayment('card', options);
  await readBody(reportCharge(scenario.payment, 'paid'));
  return refreshBooking(scenario);
}

/** Like `createRefundableBooking`, but paid by card. Needs FakePaymentGateway. */
export async function createCardRefundableBooking(options) {
  return cancelScenarioVoyage(await createCardPaidBooking(options));
}

/** Advances the clock and runs the expiry job. */
export async function runExpiryAfter(amount, unit) {
  testContext.clock.advanceTime(amount, unit);
  await expireBookings(testContext);
}
