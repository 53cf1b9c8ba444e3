import {screen} from '@testing-library/react-native';
import {
  buildBooking,
  buildPage,
  buildProfile,
  buildRefund,
} from '../../support/builders';
import {advanceTime, api, renderApp, user} from '../../support/renderApp';

function renderScreen(upcomingBookings = []) {
  api.onGet('/bookings').reply(200, buildPage(upcomingBookings));
  return renderApp({route: ['DeleteAccount'], profile: buildProfile()});
}

async function confirmDeletion() {
  await user.press(screen.getByRole('button', {name: 'Delete my account'}));
  await user.press(screen.getByRole('button', {name: 'Yes, delete it'}));
  await advanceTime(100);
}

describe('DeleteAccountScreen', () => {
  it('lists upcoming trips', async () => {
    await renderScreen([buildBooking()]);

    expect(screen.getByText('You have upcoming trips')).toBeOnTheScreen();
  });

  it('offers to claim an unclaimed refund first', async () => {
    await renderScreen([
      buildBooking({
        status: 'cancelled',
        refunds: [buildRefund({status: 'unclaimed'})],
      }),
    ]);

    expect(screen.getByText('Claim refund')).toBeOnTheScreen();
  });

  it('signs out when the server accepts the request', async () => {
    api.onPost('/me/deletion').reply(204);
    const {keychain} = await renderScreen();

    await confirmDeletion();

    expect(keychain.token).toBeNull();
  });

  it('stays signed in when the request fails', async () => {
    api
      .onPost('/me/deletion')
      .reply(503, {code: 'service_unavailable', params: {}});
    const {keychain} = await renderScreen();

    await confirmDeletion();

    expect(keychain.token).toBe('session-token');
  });
});
