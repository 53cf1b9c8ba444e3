import {describe, expect, it} from 'vitest';
import {createMidtransSimulator} from '../../dev/midtransSimulator/simulatorRoutes.js';
import {
  MIDTRANS_KEYS,
  PAGE_REQUEST,
  PAYMENT_ID,
  REFUND_REQUEST,
  startGatewayServer,
} from './midtransTestSupport.js';

const ACCEPTED_CARD_NUMBER = '4811 1111 1111 1114';
const DECLINED_CARD_NUMBER = '4911 1111 1111 1113';

async function openSimulatorPage(gatewayOptions) {
  const {app, url, gateway} = await startGatewayServer(gatewayOptions);
  const notifications = [];
  app.use(createMidtransSimulator({midtrans: MIDTRANS_KEYS, publicUrl: url}));
  app.post('/payments/callback', (req, res) => {
    notifications.push(req.body);
    res.end();
  });
  const pageUrl = await gateway.createPaymentPage(PAGE_REQUEST);
  const submitCard = cardNumber =>
    fetch(pageUrl, {
      method: 'POST',
      body: new URLSearchParams({cardNumber}),
      redirect: 'manual',
    });
  return {gateway, notifications, pageUrl, submitCard};
}

describe('the Midtrans gateway against the simulator', () => {
  it('opens a page with the amount', async () => {
    const {pageUrl} = await openSimulatorPage();

    const response = await fetch(pageUrl);

    expect(await response.text()).toContain('Rp305,000');
  });

  it('is refused with another server key', async () => {
    await expect(openSimulatorPage({serverKey: 'other-key'})).rejects.toThrow(
      'status_code=401',
    );
  });

  it.each([
    ['paid', [ACCEPTED_CARD_NUMBER]],
    ['denied', [DECLINED_CARD_NUMBER]],
    ['paid', [DECLINED_CARD_NUMBER, ACCEPTED_CARD_NUMBER]],
    ['paid', [ACCEPTED_CARD_NUMBER, DECLINED_CARD_NUMBER]],
  ])('reports %s after the cards %j', async (state, cardNumbers) => {
    const {gateway, submitCard} = await openSimulatorPage();

    for (const cardNumber of cardNumbers) {
      await submitCard(cardNumber);
    }

    expect(await gateway.getCharge(PAYMENT_ID)).toMatchObject({
      state,
      amountIdr: 305_000,
    });
  });

  it('returns to returnUrl without a charge when the page is abandoned', async () => {
    const {gateway, submitCard} = await openSimulatorPage();

    const response = await submitCard('');

    expect(response.headers.get('Location')).toContain(PAGE_REQUEST.returnUrl);
    expect(await gateway.getCharge(PAYMENT_ID)).toBeNull();
  });

  it("verifies the simulator's notification", async () => {
    const {gateway, notifications, submitCard} = await openSimulatorPage();

    await submitCard(ACCEPTED_CARD_NUMBER);

    expect(gateway.verifyNotification(notifications[0])).toBe(PAYMENT_ID);
  });

  it('voids a capture', async () => {
    const {gateway, submitCard} = await openSimulatorPage();
    await submitCard(ACCEPTED_CARD_NUMBER);

    const result = await gateway.refundCharge(REFUND_REQUEST);

    expect(result).toBe('refunded');
    expect(await gateway.getCharge(PAYMENT_ID)).toMatchObject({
      state: 'voided',
      reversedIdr: 305_000,
    });
  });

  it('cannot refund a declined card', async () => {
    const {gateway, submitCard} = await openSimulatorPage();
    await submitCard(DECLINED_CARD_NUMBER);

    expect(await gateway.refundCharge(REFUND_REQUEST)).toBe('refused');
  });
});
