import {describe, expect, it} from 'vitest';
import {createMidtransGateway} from '../../src/gateways/midtransGateway.js';
import {
  MIDTRANS_KEYS,
  PAGE_REQUEST,
  PAYMENT_ID,
  REFUND_REQUEST,
  startMidtransStub,
} from './midtransTestSupport.js';

const OUTAGE = {code: 'payment_provider_unavailable'};

describe('createPaymentPage', () => {
  const PAGE_CREATED = {
    httpStatus: 201,
    body: {token: 'token-1', redirect_url: 'https://snap.example/token-1'},
  };

  it('returns redirect_url', async () => {
    const {gateway} = await startMidtransStub(PAGE_CREATED);

    expect(await gateway.createPaymentPage(PAGE_REQUEST)).toBe(
      'https://snap.example/token-1',
    );
  });

  it('orders a 3-D Secure card page with the server key', async () => {
    const {gateway, requests} = await startMidtransStub(PAGE_CREATED);

    await gateway.createPaymentPage(PAGE_REQUEST);

    expect(requests[0]).toMatchObject({
      method: 'POST',
      path: '/snap/v1/transactions',
      headers: {authorization: `Basic ${btoa('server-key:')}`},
      body: {
        transaction_details: {order_id: PAYMENT_ID, gross_amount: 305_000},
        item_details: [
          {
            price: 300_000,
            quantity: 1,
            name: expect.stringMatching(/^.{1,50}$/),
          },
          {price: 5_000, quantity: 1, name: expect.stringMatching(/^.{1,50}$/)},
        ],
        enabled_payments: ['credit_card'],
        credit_card: {secure: true},
        expiry: {
          start_time: '2027-01-10 10:10:00 +0700',
          unit: 'minutes',
          duration: 20,
        },
        callbacks: {finish: 'https://api.example/payment-return'},
      },
    });
  });

  it.each([
    [30, '03:00:00'],
    [6, '03:24:30'],
    [5, '03:29:00'],
  ])(
    'sets page_expiry to %i minutes at %s for a deadline of 03:30',
    async (duration, time) => {
      const {gateway, requests} = await startMidtransStub(PAGE_CREATED);

      await gateway.createPaymentPage({
        ...PAGE_REQUEST,
        now: new Date(`2027-01-10T${time}Z`),
      });

      expect(requests[0].body.page_expiry).toEqual({unit: 'minutes', duration});
    },
  );

  it('rejects with error_messages', async () => {
    const {gateway} = await startMidtransStub({
      httpStatus: 400,
      body: {error_messages: ['order_id has already been taken']},
    });

    await expect(gateway.createPaymentPage(PAGE_REQUEST)).rejects.toThrow(
      'order_id has already been taken',
    );
  });
});

describe('refundCharge', () => {
  const NOT_CANCELLABLE = {body: {status_code: '412'}};

  it('cancels a capture before settlement', async () => {
    const {gateway, requests} = await startMidtransStub({
      body: {status_code: '200', transaction_status: 'cancel'},
    });

    const result = await gateway.refundCharge(REFUND_REQUEST);

    expect(result).toBe('refunded');
    expect(requests).toMatchObject([
      {method: 'POST', path: `/v2/${PAYMENT_ID}/cancel`},
    ]);
  });

  it('refunds a settled charge with the refund ID as refund_key', async () => {
    const {gateway, requests} = await startMidtransStub(NOT_CANCELLABLE, {
      body: {status_code: '200', transaction_status: 'refund'},
    });

    const result = await gateway.refundCharge(REFUND_REQUEST);

    expect(result).toBe('refunded');
    expect(requests[1]).toMatchObject({
      method: 'POST',
      path: `/v2/${PAYMENT_ID}/refund`,
      body: {refund_key: 'refund-1', amount: 305_000, reason: 'late_payment'},
    });
  });

  it.each(['202', '404', '406', '412', '414'])(
    'returns refused for status_code=%s',
    async statusCode => {
      const {gateway} = await startMidtransStub(NOT_CANCELLABLE, {
        body: {status_code: statusCode},
      });

      expect(await gateway.refundCharge(REFUND_REQUEST)).toBe('refused');
    },
  );

  it.each([{status_code: '500'}, {message: 'maintenance'}])(
    'rejects for HTTP 200 with %j',
    async body => {
      const {gateway} = await startMidtransStub({body});

      await expect(gateway.refundCharge(REFUND_REQUEST)).rejects.toMatchObject(
        OUTAGE,
      );
    },
  );
});

describe('verifyNotification', () => {
  const gateway = createMidtransGateway(MIDTRANS_KEYS);
  const notification = {
    order_id: 'order-1',
    status_code: '200',
    gross_amount: '305000.00',
    // printf order-1200305000.00signature-key | sha512sum
    signature_key:
      'd10610020e3687c6f265add557cb8d9f4a8adcacee436395b8e3ccab8da669e8a7cbb3f12ce2d25478893c96d3a60e614ec036e309116c81298e64070d3dec2e',
  };

  it('returns order_id for a valid signature', () => {
    expect(gateway.verifyNotification(notification)).toBe('order-1');
  });

  it.each([
    {order_id: 'order-2'},
    {status_code: '201'},
    {gross_amount: '305000'},
    {signature_key: ''},
  ])('returns null after the change %j', change => {
    expect(gateway.verifyNotification({...notification, ...change})).toBeNull();
  });
});
