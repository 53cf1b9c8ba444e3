import {once} from 'node:events';
import express from 'express';
import {onTestFinished} from 'vitest';
import {createMidtransGateway} from '../../src/gateways/midtransGateway.js';

export const PAYMENT_ID = '0b0e7a52-5f0c-4c58-9d57-3a1f6f1c2e44';
export const MIDTRANS_KEYS = {
  serverKey: 'server-key',
  signatureKey: 'signature-key',
};

export const REFUND_REQUEST = {
  paymentId: PAYMENT_ID,
  refundId: 'refund-1',
  amountIdr: 305_000,
  reason: 'late_payment',
};

export const PAGE_REQUEST = {
  paymentId: PAYMENT_ID,
  booking: {
    type: 'ferry',
    bookingReference: 'LB-4F7K2Q',
    subtotalIdr: 300_000,
    feeIdr: 5_000,
    totalIdr: 305_000,
    expiresAt: '2027-01-10T03:30:00.000Z',
  },
  now: new Date('2027-01-10T03:10:00.000Z'),
  returnUrl: 'https://api.example/payment-return',
};

/** Starts a loopback server without routes for one test, and a real gateway that calls it. */
export async function startGatewayServer(gatewayOptions) {
  const app = express().use(express.json());
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.close();
    server.closeAllConnections();
  });
  const url = `http://127.0.0.1:${server.address().port}`;
  const gateway = createMidtransGateway({
    ...MIDTRANS_KEYS,
    snapUrl: url,
    apiUrl: url,
    ...gatewayOptions,
  });
  return {app, url, gateway};
}

/**
 * Starts a stub that records requests and answers them with `responses`, in order.
 * @param {{httpStatus?: number, body: object | string}[]} responses
 */
export async function startMidtransStub(...responses) {
  const {app, gateway} = await startGatewayServer();
  const requests = [];
  app.use(({method, path, headers, body}, res) => {
    const response = responses[requests.length];
    requests.push({method, path, headers, body});
    res.status(response.httpStatus ?? 200).send(response.body);
  });
  return {gateway, requests};
}
