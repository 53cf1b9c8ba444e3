import {describe, expect, it, vi} from 'vitest';
import {reconcileCardPayments} from '../../src/modules/payments/cardService.js';
import {fetchBooking, fetchItems} from '../support/requests.js';
import {
  createCardPaidBooking,
  createPendingPayment,
  reportCharge,
} from '../support/scenarios.js';
import {testContext} from '../support/testContext.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

function reconcileAfter(amount, unit) {
  testContext.clock.advanceTime(amount, unit);
  return reconcileCardPayments(testContext);
}

async function reconcileEachMinute(minuteCount) {
  for (let minute = 0; minute < minuteCount; minute++) {
    await reconcileAfter(1, 'minutes');
  }
}

describe('reconciliation without any notification', () => {
  it('applies a capture of minute 28 before the booking expires', async () => {
    const {traveller, booking, payment} = await createPendingPayment('card');
    await reconcileEachMinute(28);
    testContext.paymentGateway.setCharge(payment.id, 'paid');

    await reconcileAfter(1, 'minutes');

    expect(await fetchBooking(traveller, booking)).toMatchObject({
      status: 'confirmed',
    });
  });

  it('applies a capture that followed a denial', async () => {
    const {traveller, booking, payment} = await createPendingPayment('card');
    await reportCharge(payment, 'denied');
    await reconcileAfter(1, 'minutes');
    testContext.paymentGateway.setCharge(payment.id, 'paid');

    await reconcileAfter(1, 'minutes');

    expect(await fetchBooking(traveller, booking)).toMatchObject({
      status: 'confirmed',
    });
  });

  it('applies a capture after an outage of 30 hours', async () => {
    const {traveller, booking, payment} = await createPendingPayment('card');
    testContext.paymentGateway.setCharge(payment.id, 'paid');
    testContext.paymentGateway.isUnavailable = true;
    await reconcileAfter(30, 'hours');
    testContext.paymentGateway.isUnavailable = false;

    await reconcileAfter(1, 'minutes');

    expect(await fetchBooking(traveller, booking)).toMatchObject({
      status: 'confirmed',
    });
  });

  it('records a chargeback 60 days later', async () => {
    const {operator, payment} = await createCardPaidBooking();
    await reconcileAfter(30, 'days');
    testContext.paymentGateway.setCharge(payment.id, 'charged_back');

    await reconcileAfter(30, 'days');

    expect(await fetchItems(operator, '/operator/reversals')).toMatchObject([
      {id: payment.id},
    ]);
  });

  it('stops querying an abandoned attempt after a day', async () => {
    await createPendingPayment('card');
    await reconcileAfter(25, 'hours');
    const getCharge = vi.spyOn(testContext.paymentGateway, 'getCharge');

    await reconcileAfter(30, 'days');

    expect(getCharge).not.toHaveBeenCalled();
  });
});
