import {AuthorizationStatus, EventType} from '@notifee/react-native';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const NOTIFICATION = {
  id: 'notification-1',
  title: 'Booking confirmed',
  body: 'Your e-ticket is ready.',
  bookingId: 'booking-1',
  channelName: 'Trip updates',
};
const PRESS_EVENT = {
  type: EventType.PRESS,
  detail: {
    notification: {id: 'notification-1', data: {bookingId: 'booking-1'}},
  },
};

let notifee;
let notifications;

function emitEvent(handlerName, event) {
  const [handleEvent] = notifee[handlerName].mock.lastCall;
  return handleEvent(event);
}

async function getDisplayedPayload(overrides) {
  await notifications.displayNotification({...NOTIFICATION, ...overrides});
  return notifee.displayNotification.mock.lastCall[0];
}

// The adapter keeps press state per process, so each test loads it again.
beforeEach(() => {
  jest.resetModules();
  notifee = require('@notifee/react-native').default;
  notifee.getInitialNotification.mockResolvedValue(null);
  const adapterModule = require('../../../src/Services/Device/notifications');
  adapterModule.registerNotificationEventHandlers();
  notifications = adapterModule.notifications;
});

describe.each([
  ['getPermission', 'getNotificationSettings'],
  ['requestPermission', 'requestPermission'],
])('%s', (adapterMethod, notifeeMethod) => {
  it.each([
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
    ['DENIED', 'denied'],
    ['NOT_DETERMINED', 'denied'],
  ])('maps %s to %s', async (statusName, expectedPermission) => {
    notifee[notifeeMethod].mockResolvedValue({
      authorizationStatus: AuthorizationStatus[statusName],
    });

    expect(await notifications[adapterMethod]()).toBe(expectedPermission);
  });
});

describe('displayNotification', () => {
  it('displays a notification that opens the app and carries bookingId', async () => {
    expect(await getDisplayedPayload()).toMatchObject({
      id: 'notification-1',
      title: 'Booking confirmed',
      body: 'Your e-ticket is ready.',
      data: {bookingId: 'booking-1'},
      android: {smallIcon: 'ic_notification', pressAction: {id: 'default'}},
    });
  });

  it('creates its Android channel under channelName', async () => {
    const {android} = await getDisplayedPayload({
      channelName: 'Info perjalanan',
    });

    expect(notifee.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({id: android.channelId, name: 'Info perjalanan'}),
    );
  });

  it('omits a null bookingId from data', async () => {
    const {data} = await getDisplayedPayload({bookingId: null});

    expect(data).toStrictEqual({});
  });

  it.each([
    ['android', 'amount &lt;total &amp; fee'],
    ['ios', 'amount <total & fee'],
  ])(
    'keeps markup characters as text on %s',
    async (platform, expectedBody) => {
      jest.replaceProperty(require('react-native').Platform, 'OS', platform);

      const {body} = await getDisplayedPayload({body: 'amount <total & fee'});

      expect(body).toBe(expectedBody);
    },
  );

  it('rejects when Notifee fails', async () => {
    notifee.displayNotification.mockRejectedValue(new Error('invalid icon'));

    await expect(
      notifications.displayNotification(NOTIFICATION),
    ).rejects.toThrow('invalid icon');
  });
});

describe('cancelAllNotifications', () => {
  it('clears the notification tray', async () => {
    await notifications.cancelAllNotifications();

    expect(notifee.cancelAllNotifications).toHaveBeenCalledWith();
  });
});

describe('subscribeToPress', () => {
  it.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'reports a press from %s',
    async handlerName => {
      const listener = jest.fn();
      notifications.subscribeToPress(listener);

      await emitEvent(handlerName, PRESS_EVENT);

      expect(listener.mock.calls).toEqual([[{bookingId: 'booking-1'}]]);
    },
  );

  it('ignores a dismissal', async () => {
    const listener = jest.fn();
    notifications.subscribeToPress(listener);

    await emitEvent('onForegroundEvent', {
      ...PRESS_EVENT,
      type: EventType.DISMISSED,
    });

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports nothing after unsubscribe', async () => {
    const listener = jest.fn();
    const unsubscribe = notifications.subscribeToPress(listener);

    unsubscribe();
    await emitEvent('onForegroundEvent', PRESS_EVENT);

    expect(listener).not.toHaveBeenCalled();
  });

  it('does not repeat a press that getInitialPress returned', async () => {
    const listener = jest.fn();
    notifications.subscribeToPress(listener);
    notifee.getInitialNotification.mockResolvedValue(PRESS_EVENT.detail);
    await notifications.getInitialPress();

    await emitEvent('onBackgroundEvent', PRESS_EVENT);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('getInitialPress', () => {
  it('returns null after a launch from the app icon', async () => {
    expect(await notifications.getInitialPress()).toBeNull();
  });

  it('returns the press of the initial notification', async () => {
    notifee.getInitialNotification.mockResolvedValue(PRESS_EVENT.detail);

    expect(await notifications.getInitialPress()).toEqual({
      bookingId: 'booking-1',
    });
  });

  it('returns, once, a press that was emitted before any subscription', async () => {
    await emitEvent('onForegroundEvent', PRESS_EVENT);

    expect(await notifications.getInitialPress()).toEqual({
      bookingId: 'booking-1',
    });
    expect(await notifications.getInitialPress()).toBeNull();
  });

  it('returns bookingId null for a notification without a booking', async () => {
    notifee.getInitialNotification.mockResolvedValue({
      notification: {id: 'notification-2'},
    });

    expect(await notifications.getInitialPress()).toEqual({bookingId: null});
  });
});
