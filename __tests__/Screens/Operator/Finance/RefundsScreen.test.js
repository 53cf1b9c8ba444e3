import {screen} from '@testing-library/react-native';
import {
  buildBooking,
  buildPage,
  buildPayment,
  buildRefund,
} from '../../../support/builders';
import {pressButton} from '../../../support/interactions';
import {renderOperatorScreen} from '../../../support/operatorActions';
import {api, user} from '../../../support/renderApp';

const REQUESTED_REFUND = buildRefund({
  status: 'requested',
  bankAccount: {
    bankName: 'Bank Contoh',
    accountNumber: '0123456789',
    accountHolder: 'Siti Rahmawati',
  },
});

function renderQueue(refund, booking = buildBooking()) {
  api
    .onGet('/operator/refunds')
    .reply(200, buildPage([{id: refund.id, refund, booking}]));
  return renderOperatorScreen('Refunds');
}

describe('RefundsScreen', () => {
  it.each([
    ['Account number', '0123456789'],
    ['Amount', '305000'],
  ])('copies the %s as plain digits', async (label, expectedText) => {
    const {clipboard} = await renderQueue(REQUESTED_REFUND);

    await pressButton(`Copy ${label}`);

    expect(clipboard.setText).toHaveBeenCalledWith(expectedText);
  });

  it('needs a bank reference to mark a refund as sent', async () => {
    await renderQueue(REQUESTED_REFUND);
    await pressButton('Mark as sent');

    await pressButton('I have sent it');

    expect(screen.getByText("Enter the bank's reference.")).toBeVisible();
  });

  it('removes a sent refund when the refresh fails', async () => {
    api
      .onPost('/refunds/refund-1/completion')
      .reply(200, {...REQUESTED_REFUND, status: 'completed'});
    await renderQueue(REQUESTED_REFUND);
    api.onGet('/operator/refunds').reply(500, {code: 'internal_error'});
    await pressButton('Mark as sent');
    await user.paste(screen.getByLabelText('Bank reference'), 'TRX-2001');

    await pressButton('I have sent it');

    expect(screen.getByText('No refunds to send')).toBeVisible();
  });

  it('warns of a partial chargeback on a refused card refund', async () => {
    await renderQueue(
      buildRefund({
        status: 'requested',
        method: 'card',
        isProviderRefused: true,
      }),
      buildBooking({
        payments: [buildPayment({method: 'card', reversedIdr: 100_000})],
      }),
    );

    expect(
      screen.getByText('Rp100,000 of this payment was already charged back.'),
    ).toBeVisible();
  });

  it.each([
    [305_000, 'Rp305,000', 'Full'],
    [100_000, 'Rp100,000', 'Partial'],
    [0, 'Amount unknown', 'Partial'],
  ])(
    'shows reversedIdr=%i as %s, %s',
    async (reversedIdr, expectedAmount, expectedExtent) => {
      const payment = buildPayment({method: 'card', reversedIdr});
      api.onGet('/operator/reversals').reply(
        200,
        buildPage([
          {
            id: payment.id,
            reversedAt: payment.createdAt,
            payment,
            booking: buildBooking(),
          },
        ]),
      );
      await renderOperatorScreen('Refunds');

      await user.press(screen.getByRole('radio', {name: 'Chargebacks'}));

      expect(await screen.findByText(expectedAmount)).toBeVisible();
      expect(screen.getByText(expectedExtent)).toBeVisible();
    },
  );
});
