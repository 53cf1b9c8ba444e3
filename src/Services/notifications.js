import {i18n} from '../Localization/i18n';
import {addHandledIds, selectHandledIds} from '../Reducers/notificationsSlice';
import {selectProfile} from '../Reducers/sessionSlice';
import {
  getServerTime,
  markPermissionRequested,
  selectIsPermissionRequested,
} from '../Reducers/settingsSlice';
import {addTime, isBefore} from './dateTime';

/** @typedef {import('./Api/baseApi').Schemas['Notification']} Notification */

// An older unread notification, such as one found at sign-in, stays in the inbox only.
const MAX_DISPLAY_AGE_HOURS = 48;

const OPERATOR_ROUTE_NAMES = {
  receipt_uploaded: 'PaymentReview',
  receipt_overdue: 'PaymentReview',
  payment_reversed: 'OperatorBooking',
};

/**
 * Returns the screen that a notification opens, or null when it is about no booking.
 * @param {Notification} notification
 */
export function getNotificationRoute({kind, bookingId}) {
  return (
    bookingId && {
      name: OPERATOR_ROUTE_NAMES[kind] ?? 'BookingDetail',
      params: {bookingId},
    }
  );
}

/**
 * A thunk that shows each new notification on the phone, once. With the switch off or the
 * permission denied, they are marked as handled without being shown.
 * @param {Notification[]} notifications Newest first.
 */
export const displayNewNotifications =
  notifications => async (dispatch, getState, deviceAdapters) => {
    const handledIds = selectHandledIds(getState());
    const oldestTime = addTime(
      getServerTime(getState()),
      -MAX_DISPLAY_AGE_HOURS,
      'hours',
    );
    const newNotifications = notifications.filter(
      ({id, readAt, createdAt}) =>
        !handledIds.includes(id) && !readAt && isBefore(oldestTime, createdAt),
    );
    if (newNotifications.length === 0) {
      return;
    }
    dispatch(addHandledIds(newNotifications.map(({id}) => id)));

    const permission = await deviceAdapters.notifications.getPermission();
    if (
      permission !== 'granted' ||
      !selectProfile(getState())?.notificationsEnabled
    ) {
      return;
    }
    for (const {
      id,
      kind,
      title,
      body,
      bookingId,
    } of newNotifications.reverse()) {
      await deviceAdapters.notifications.displayNotification({
        id,
        title,
        body,
        // An operator's notification is about someone else's booking; it opens the inbox.
        bookingId: kind in OPERATOR_ROUTE_NAMES ? null : bookingId,
        channelName: i18n.t('inbox.channelName'),
      });
    }
  };

/** A thunk that asks for the notification permission, unless it has asked before. */
export const requestFirstPermission =
  () =>
  async (dispatch, getState, {notifications}) => {
    if (
      !selectIsPermissionRequested(getState()) &&
      selectProfile(getState()).notificationsEnabled
    ) {
      dispatch(markPermissionRequested());
      await notifications.requestPermission();
    }
  };
