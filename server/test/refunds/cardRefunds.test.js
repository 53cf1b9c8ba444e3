import {describe, expect, it, vi} from 'vitest';
import {
  buildBankAccount,
  countNotifications,
  fetchBooking,
  fetchItems,
  postOperatorCancellation,
  postProviderNotification,
  postRefundCompletion,
  postRefundRequest,
  readBody,
} from '../support/requests.js';
import {
  createCardPaidBooking,
  createCardRefundableBooking,
} from '../support/scenarios.js';
import {testContext} from '../support/testContext.js';
import {runQueuedJobs, setUpTestServer} from '../support/testServer.js';

setUpTestServer();

async function createRequestedCardRefund() {
  const scenario = await createCardRefundableBooking();
  await readBody(postRefundRequest(scenario.traveller, scenario.refund));
  return scenario;
}

async function fetchRefund({traveller, booking}) {
  const {refunds} = await fetchBooking(traveller, booking);
  return refunds[0];
}

const fetchRefundQueue = ({operator}) =>
  fetchItems(operator, '/operator/refunds');

// Skips the queue's backoff, which follows the database's clock.
async function runJobsAsAttempt(attemptNumber) {
  await testContext.db.query(
    `SELECT graphile_worker.reschedule_jobs(
      ARRAY(SELECT id FROM graphile_worker.jobs), run_at => now(), attempts => $1)`,
    [attemptNumber - 1],
  );
  await runQueuedJobs();
}

describe('a card refund', () => {
  it("of a cancelled voyage waits for the traveller's choice", async () => {
    const scenario = await createCardRefundableBooking();

    await runQueuedJobs();

    expect(await fetchRefund(scenario)).toMatchObject({status: 'unclaimed'});
    expect(testContext.paymentGateway.refundRequests).toEqual([]);
  });

  it('of a cancelled booking is sent without a request', async () => {
    const scenario = await createCardPaidBooking();
    await postOperatorCancellation(scenario.operator, scenario.booking);

    await runQueuedJobs();

    expect(await fetchRefund(scenario)).toMatchObject({status: 'completed'});
  });

  it('reaches the provider once when it is requested twice', async () => {
    const {traveller, payment, refund} = await createRequestedCardRefund();
    await readBody(postRefundRequest(traveller, refund));

    await runQueuedJobs();

    expect(testContext.paymentGateway.refundRequests).toEqual([
      {
        paymentId: payment.id,
        refundId: refund.id,
        amountIdr: 305_000,
        reason: 'voyage_cancelled',
      },
    ]);
  });

  it('is not listed as a reversal when the provider reports it', async () => {
    const {traveller, operator, payment} = await createRequestedCardRefund();
    await runQueuedJobs();

    await readBody(postProviderNotification(payment));

    expect(await fetchItems(operator, '/operator/reversals')).toEqual([]);
    expect(await countNotifications(traveller, 'refund_sent')).toBe(1);
  });

  it('cannot be completed by an operator while the provider has it', async () => {
    const {operator, refund} = await createRequestedCardRefund();

    const {body} = await postRefundCompletion(operator, refund);

    expect(body.code).toBe('refund_not_sendable');
  });
});

describe('the card refund job', () => {
  it('succeeds on a retry after an outage', async () => {
    const scenario = await createRequestedCardRefund();
    testContext.paymentGateway.isUnavailable = true;
    await runQueuedJobs();
    testContext.paymentGateway.isUnavailable = false;

    await runJobsAsAttempt(2);

    expect(await fetchRefund(scenario)).toMatchObject({
      status: 'completed',
      isProviderRefused: false,
    });
  });

  it('completes a refund whose first response was lost', async () => {
    const scenario = await createRequestedCardRefund();
    testContext.paymentGateway.setCharge(scenario.payment.id, 'refunded');

    await runJobsAsAttempt(2);

    expect(await fetchRefund(scenario)).toMatchObject({
      status: 'completed',
      isProviderRefused: false,
    });
  });

  it.each([
    [0, 11],
    [1, 12],
  ])(
    'leaves %i refunds to operators after an outage on attempt %i',
    async (expectedCount, attemptNumber) => {
      const scenario = await createRequestedCardRefund();
      testContext.paymentGateway.isUnavailable = true;

      await runJobsAsAttempt(attemptNumber);

      expect(await fetchRefundQueue(scenario)).toHaveLength(expectedCount);
    },
  );

  it('leaves nothing to operators when only recording the sent refund fails', async () => {
    const scenario = await createRequestedCardRefund();
    vi.spyOn(testContext.pushGateway, 'send').mockRejectedValue(
      new Error('simulated insert failure'),
    );

    await runJobsAsAttempt(12);

    expect(await fetchRefundQueue(scenario)).toEqual([]);
  });
});

describe('a refund that the provider refuses', () => {
  async function createRefusedRefund() {
    const scenario = await createRequestedCardRefund();
    testContext.paymentGateway.refundResult = 'refused';
    await runQueuedJobs();
    return scenario;
  }

  it("joins the operator's queue", async () => {
    const scenario = await createRefusedRefund();

    expect(await fetchRefundQueue(scenario)).toMatchObject([
      {refund: {status: 'requested', isProviderRefused: true}},
    ]);
  });

  it("takes the traveller's bank account", async () => {
    const scenario = await createRefusedRefund();
    const bankAccount = buildBankAccount();

    await postRefundRequest(scenario.traveller, scenario.refund, {bankAccount});

    expect(await fetchRefundQueue(scenario)).toMatchObject([
      {refund: {bankAccount}},
    ]);
  });

  it('can be completed by an operator', async () => {
    const {operator, refund} = await createRefusedRefund();

    const {body} = await postRefundCompletion(operator, refund);

    expect(body.status).toBe('completed');
  });
});
