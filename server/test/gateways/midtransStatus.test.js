import {describe, expect, it} from 'vitest';
import {
  PAYMENT_ID,
  startGatewayServer,
  startMidtransStub,
} from './midtransTestSupport.js';

const OUTAGE = {status: 503, code: 'payment_provider_unavailable'};

const buildStatusResponse = fields => ({
  body: {
    status_code: '200',
    transaction_id: 'transaction-1',
    gross_amount: '305000.00',
    ...fields,
  },
});

async function fetchCharge(response) {
  const {gateway} = await startMidtransStub(response);
  return gateway.getCharge(PAYMENT_ID);
}

describe('getCharge', () => {
  it('reads the amount and the transaction ID from the status endpoint', async () => {
    const {gateway, requests} = await startMidtransStub(
      buildStatusResponse({transaction_status: 'capture'}),
    );

    const charge = await gateway.getCharge(PAYMENT_ID);

    expect(requests).toMatchObject([
      {method: 'GET', path: `/v2/${PAYMENT_ID}/status`},
    ]);
    expect(charge).toMatchObject({
      amountIdr: 305_000,
      providerRef: 'transaction-1',
    });
  });

  it.each([
    ['capture', {fraud_status: 'accept'}, 'paid', 0],
    ['capture', {}, 'paid', 0],
    ['settlement', {fraud_status: 'accept'}, 'paid', 0],
    ['settlement', {}, 'paid', 0],
    ['capture', {status_code: '201', fraud_status: 'challenge'}, 'pending', 0],
    ['pending', {status_code: '201'}, 'pending', 0],
    ['authorize', {}, 'pending', 0],
    ['deny', {status_code: '202'}, 'denied', 0],
    ['capture', {fraud_status: 'deny'}, 'denied', 0],
    ['cancel', {}, 'voided', 305_000],
    ['expire', {status_code: '407'}, 'voided', 305_000],
    ['failure', {status_code: '202'}, 'voided', 305_000],
    ['refund', {refund_amount: '305000.00'}, 'refunded', 305_000],
    ['partial_refund', {refund_amount: '5000.00'}, 'refunded', 5_000],
    ['chargeback', {}, 'charged_back', 305_000],
    ['partial_chargeback', {refund_amount: '5000.00'}, 'charged_back', 5_000],
    ['partial_chargeback', {}, 'charged_back', 0],
  ])(
    'reads %s %j as %s with reversedIdr=%i',
    async (transactionStatus, fields, state, reversedIdr) => {
      const charge = await fetchCharge(
        buildStatusResponse({transaction_status: transactionStatus, ...fields}),
      );

      expect(charge).toMatchObject({state, reversedIdr});
    },
  );

  it('reads status_code=407 without other fields as voided', async () => {
    const charge = await fetchCharge({body: {status_code: '407'}});

    expect(charge).toEqual({
      state: 'voided',
      amountIdr: 0,
      reversedIdr: 0,
      providerRef: null,
    });
  });

  it.each([
    {httpStatus: 200, body: {status_code: '404'}},
    {httpStatus: 404, body: {status_code: '404'}},
    {httpStatus: 404, body: 'Not Found'},
  ])('returns null for %j', async response => {
    expect(await fetchCharge(response)).toBeNull();
  });

  it.each([
    {httpStatus: 502, body: '<html>Bad Gateway</html>'},
    {httpStatus: 200, body: '<html>Maintenance</html>'},
    {httpStatus: 200, body: {status_code: '500'}},
    {httpStatus: 200, body: {}},
    {httpStatus: 401, body: {status_code: '401'}},
    {httpStatus: 429, body: {}},
  ])('rejects for %j', async response => {
    await expect(fetchCharge(response)).rejects.toMatchObject(OUTAGE);
  });

  it.each([
    ['never answers', () => {}],
    ['closes the connection', req => req.socket.destroy()],
  ])('rejects when the server %s', async (description, handleRequest) => {
    const {app, gateway} = await startGatewayServer({timeoutMs: 50});
    app.use(handleRequest);

    await expect(gateway.getCharge(PAYMENT_ID)).rejects.toMatchObject(OUTAGE);
  });
});
