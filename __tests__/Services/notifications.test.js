import {act} from '@testing-library/react-native';
import {loadStore} from '../../src/Reducers/store';
import {bookingsApi} from '../../src/Services/Api/bookingsApi';
import {buildBooking, buildProfile} from '../support/builders';
import {
  createFakeAdapters,
  createSignedInAdapters,
} from '../support/fakeAdapters';
import {buildNotification, stubInbox} from '../support/notifications';
import {api, getCurrentRoute, renderApp} from '../support/renderApp';

const profile = buildProfile();

describe('displaying notifications', () => {
  it('shows a notification once across restarts', async () => {
    stubInbox([buildNotification()]);
    const adapters = await renderApp({profile});

    await renderApp({adapters});

    expect(adapters.notifications.displayNotification).toHaveBeenCalledTimes(1);
  });

  it('shows nothing when notificationsEnabled is false', async () => {
    stubInbox([buildNotification()]);

    const {notifications} = await renderApp({
      profile: buildProfile({notificationsEnabled: false}),
    });

    expect(notifications.displayNotification).not.toHaveBeenCalled();
  });

  it('shows nothing older than 48 h', async () => {
    stubInbox([buildNotification({createdAt: '2027-01-08T02:00:00.000Z'})]);

    const {notifications} = await renderApp({profile});

    expect(notifications.displayNotification).not.toHaveBeenCalled();
  });
});

describe('pressing a notification', () => {
  it('opens its booking', async () => {
    const {notifications} = await renderApp({profile});
    const [handlePress] = notifications.subscribeToPress.mock.lastCall;

    await act(async () => handlePress({bookingId: 'booking-1'}));

    expect(getCurrentRoute()).toMatchObject({
      name: 'BookingDetail',
      params: {bookingId: 'booking-1'},
    });
  });

  it('opens its booking from a cold start', async () => {
    const adapters = createFakeAdapters();
    adapters.notifications.getInitialPress.mockResolvedValue({
      bookingId: 'booking-1',
    });

    await renderApp({profile, adapters});

    expect(getCurrentRoute().name).toBe('BookingDetail');
  });
});

describe('the notification permission', () => {
  it('is not requested at launch', async () => {
    const {notifications} = await renderApp({profile});

    expect(notifications.requestPermission).not.toHaveBeenCalled();
  });

  it('is requested after the first booking only', async () => {
    api.onPost('/bookings').reply(201, buildBooking());
    const adapters = await createSignedInAdapters(profile);
    const {dispatch} = await loadStore(adapters);
    const {createBooking} = bookingsApi.endpoints;

    await dispatch(
      createBooking.initiate({idempotencyKey: 'first', input: {}}),
    );
    await dispatch(
      createBooking.initiate({idempotencyKey: 'second', input: {}}),
    );

    expect(adapters.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });
});
