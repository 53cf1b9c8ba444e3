import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import {Platform} from 'react-native';

const CHANNEL_ID = 'booking-updates';

/** @typedef {{bookingId: string | null}} NotificationPress */

const pressListeners = new Set();
// A cold start emits its press event before the app has subscribed.
let undeliveredNotification = null;
// Android reports that press twice: as an event and as the initial notification.
let lastDeliveredId = null;

function convertToPermission({authorizationStatus}) {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED
    ? 'granted'
    : 'denied';
}

// Notifee parses text as HTML on Android, and a body can quote an operator's note.
function escapeText(text) {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

/** @returns {NotificationPress | null} Null if absent or already delivered. */
function consumePress(notification) {
  if (!notification || notification.id === lastDeliveredId) {
    return null;
  }
  lastDeliveredId = notification.id;
  undeliveredNotification = null;
  return {bookingId: notification.data?.bookingId ?? null};
}

async function handleEvent({type, detail}) {
  if (type !== EventType.PRESS) {
    return;
  }
  if (pressListeners.size === 0) {
    undeliveredNotification = detail.notification;
    return;
  }
  const press = consumePress(detail.notification);
  if (press) {
    pressListeners.forEach(listener => listener(press));
  }
}

/** Starts receiving press events. Call it once, outside the React tree. */
export function registerNotificationEventHandlers() {
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
}

export const notifications = {
  /** @returns {Promise<'granted' | 'denied'>} 'denied' also before the first request. */
  async getPermission() {
    return convertToPermission(await notifee.getNotificationSettings());
  },

  /** @returns {Promise<'granted' | 'denied'>} */
  async requestPermission() {
    return convertToPermission(await notifee.requestPermission());
  },

  /**
   * @param {object} notification
   * @param {string} notification.id Repeating an ID replaces that notification.
   * @param {string} notification.title
   * @param {string} notification.body
   * @param {string | null} notification.bookingId Reported on a press.
   * @param {string} notification.channelName Translated name in Android's settings.
   */
  async displayNotification({id, title, body, bookingId, channelName}) {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: channelName,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    await notifee.displayNotification({
      id,
      title: escapeText(title),
      body: escapeText(body),
      // Notifee rejects a null value in `data`.
      data: bookingId ? {bookingId} : {},
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        pressAction: {id: 'default'},
        showTimestamp: true,
        style: {type: AndroidStyle.BIGTEXT, text: escapeText(body)},
      },
      ios: {sound: 'default'},
    });
  },

  /** Removes this app's notifications from the notification tray. */
  cancelAllNotifications: () => notifee.cancelAllNotifications(),

  /**
   * Reports presses in the foreground and in the background.
   * @param {(press: NotificationPress) => void} listener
   * @returns {() => void} Unsubscribes `listener`.
   */
  subscribeToPress(listener) {
    pressListeners.add(listener);
    return () => {
      pressListeners.delete(listener);
    };
  },

  /**
   * Returns, once, the press that launched the app, unless a listener has received it.
   * @returns {Promise<NotificationPress | null>}
   */
  async getInitialPress() {
    const initial = await notifee.getInitialNotification();
    return consumePress(undeliveredNotification ?? initial?.notification);
  },
};
