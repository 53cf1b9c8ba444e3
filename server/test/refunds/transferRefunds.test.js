import {describe, expect, it} from 'vitest';
import {
  buildBankAccount,
  countNotifications,
  fetchItems,
  postRefundCompletion,
  postRefundRequest,
  readBody,
  requestAs,
} from '../support/requests.js';
import {createRefundableBooking} from '../support/scenarios.js';
import {testContext} from '../support/testContext.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

async function createRequestedRefund() {
  const scenario = await createRefundableBooking();
  await readBody(postRefundRequest(scenario.traveller, scenario.refund));
  return scenario;
}

describe('a cancelled voyage', () => {
  it('gives a paid booking an unclaimed refund that includes the fee', async () => {
    const {payment, refund} = await createRefundableBooking();

    expect(refund).toMatchObject({
      paymentId: payment.id,
      amountIdr: 305_000,
      reason: 'voyage_cancelled',
      status: 'unclaimed',
    });
  });

  it('is reported as received and outstanding until the refund is sent', async () => {
    const {operator} = await createRefundableBooking();

    const report = await readBody(
      requestAs(operator)
        .get('/reports/sales')
        .query({from: '2027-01-10', to: '2027-01-10'}),
    );

    expect(report).toMatchObject({
      receivedIdr: 305_000,
      refundsOutstandingIdr: 305_000,
      refundedIdr: 0,
    });
  });
});

describe('requesting a transfer refund', () => {
  it('needs a bank account', async () => {
    const {traveller, refund} = await createRefundableBooking();

    const {body} = await postRefundRequest(traveller, refund, {});

    expect(body.code).toBe('bank_account_required');
  });

  it('refuses an account number with letters', async () => {
    const {traveller, refund} = await createRefundableBooking();

    const {body} = await postRefundRequest(traveller, refund, {
      bankAccount: buildBankAccount({accountNumber: 'BRI 12345678'}),
    });

    expect(body.code).toBe('invalid_account_number');
  });

  it("shows the whole account number only in the operator's queue", async () => {
    const {traveller, operator, refund} = await createRefundableBooking();

    const {body} = await postRefundRequest(traveller, refund, {
      bankAccount: buildBankAccount({accountNumber: '0021-01 234.567'}),
    });

    expect(body.bankAccount.accountNumber).toBe('****4567');
    expect(await fetchItems(operator, '/operator/refunds')).toMatchObject([
      {refund: {bankAccount: {accountNumber: '002101234567'}}},
    ]);
  });

  it('changes nothing when it is repeated', async () => {
    const {traveller, refund} = await createRefundableBooking();
    const requestedRefund = await readBody(
      postRefundRequest(traveller, refund),
    );
    testContext.clock.advanceTime(1, 'minutes');

    const {body} = await postRefundRequest(traveller, refund);

    expect(body).toEqual(requestedRefund);
  });

  it('is open to an operator who acts for the traveller', async () => {
    const {operator, refund} = await createRefundableBooking();

    const {body} = await postRefundRequest(operator, refund);

    expect(body.status).toBe('requested');
  });

  it.each([
    ['traveller', {code: 'bank_account_locked'}],
    ['operator', {bankAccount: {accountNumber: '****7777'}}],
  ])(
    'with another account as the %s returns %j',
    async (role, expectedBody) => {
      const scenario = await createRequestedRefund();

      const {body} = await postRefundRequest(scenario[role], scenario.refund, {
        bankAccount: buildBankAccount({accountNumber: '77777777'}),
      });

      expect(body).toMatchObject(expectedBody);
    },
  );
});

describe('completing a transfer refund', () => {
  it("records the bank's reference and empties the queue", async () => {
    const {operator, refund} = await createRequestedRefund();

    const {body} = await postRefundCompletion(operator, refund, 'TRX-42');

    expect(body).toMatchObject({status: 'completed', bankReference: 'TRX-42'});
    expect(await fetchItems(operator, '/operator/refunds')).toEqual([]);
  });

  it('notifies the traveller once when it is repeated', async () => {
    const {traveller, operator, refund} = await createRequestedRefund();

    await readBody(postRefundCompletion(operator, refund, 'TRX-42'));
    await readBody(postRefundCompletion(operator, refund, 'TRX-42'));

    expect(await countNotifications(traveller, 'refund_sent')).toBe(1);
  });

  it('returns refund_closed for a second reference', async () => {
    const {operator, refund} = await createRequestedRefund();
    await postRefundCompletion(operator, refund, 'TRX-42');

    const {body} = await postRefundCompletion(operator, refund, 'TRX-43');

    expect(body.code).toBe('refund_closed');
  });

  it('is refused while the traveller can still rebook', async () => {
    const {operator, refund} = await createRefundableBooking();

    const {body} = await postRefundCompletion(operator, refund);

    expect(body.code).toBe('refund_not_sendable');
  });
});
