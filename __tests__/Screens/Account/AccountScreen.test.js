import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {buildBooking, buildPage, buildProfile} from '../../support/builders';
import {createFakeAdapters} from '../../support/fakeAdapters';
import {
  advanceTime,
  api,
  getRequests,
  renderApp,
  user,
} from '../../support/renderApp';

const route = ['Tabs', {screen: 'Account'}];
const profile = buildProfile();

async function confirmSignOut() {
  await user.press(screen.getByRole('button', {name: 'Sign out'}));
  await user.press(screen.getByRole('button', {name: 'Yes, sign out'}));
  await advanceTime(100);
}

describe('language', () => {
  it('defaults to Indonesian on a device in another language', async () => {
    const adapters = createFakeAdapters();
    adapters.locale.getLanguageCodes.mockReturnValue(['ms']);

    await renderApp({route, adapters});

    expect(screen.getByText('Bahasa')).toBeOnTheScreen();
  });

  it("keeps a guest's choice after a restart", async () => {
    const adapters = await renderApp({route});
    await user.press(screen.getByRole('radio', {name: 'Indonesia'}));

    await renderApp({route, adapters});

    expect(screen.getByText('Bahasa')).toBeOnTheScreen();
  });

  it('is saved to the profile', async () => {
    await renderApp({route, profile});

    await user.press(screen.getByRole('radio', {name: 'Indonesia'}));

    expect(getRequests('patch', '/me')).toMatchObject([
      {body: {language: 'id'}},
    ]);
  });
});

describe('AccountScreen', () => {
  it.each([
    ['operator', 1],
    ['traveller', 0],
  ])('with role=%s has %i operator area rows', async (role, expectedCount) => {
    await renderApp({route, profile: buildProfile({role})});

    expect(screen.queryAllByText('Operator area')).toHaveLength(expectedCount);
  });

  it('says so when the phone has no dialler', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('no activity found'));
    await renderApp({route});

    await user.press(screen.getByText('Call support'));

    expect(
      await screen.findByText('No app on this phone can open that.'),
    ).toBeOnTheScreen();
  });

  it('saves the notifications switch', async () => {
    api.onPatch('/me').reply(200, {...profile, notificationsEnabled: false});
    await renderApp({route, profile});

    await user.press(screen.getByRole('switch'));

    expect(
      await screen.findByRole('switch', {checked: false}),
    ).toBeOnTheScreen();
  });

  it('offers the settings when the notification permission stays denied', async () => {
    const adapters = createFakeAdapters();
    adapters.notifications.getPermission.mockResolvedValue('denied');
    adapters.notifications.requestPermission.mockResolvedValue('denied');
    await renderApp({route, profile, adapters});

    await user.press(screen.getByText('Allow notifications'));

    expect(screen.getByText('Open settings')).toBeOnTheScreen();
  });
});

describe('sign out', () => {
  it('revokes the session', async () => {
    await renderApp({route, profile});

    await confirmSignOut();

    expect(getRequests('post', '/auth/sign-out')[0].headers.Authorization).toBe(
      'Bearer session-token',
    );
  });

  it('removes all personal data from the phone', async () => {
    api.onGet('/bookings').reply(200, buildPage([buildBooking()]));
    const {keychain, storage} = await renderApp({route, profile});

    await confirmSignOut();

    expect(keychain.token).toBeNull();
    expect([...storage.items.values()].join()).not.toMatch(/Siti|7KQ4M9XD2H/);
  });
});
