import {
  NOTIFICATION_CHANNEL,
  publishMessage,
} from '../modules/events/channels.js';
import {insertNotification} from '../modules/notifications/notificationRepository.js';
import {updateProfileFields} from '../modules/profiles/profileRepository.js';

/**
 * @typedef {object} PushGateway
 * @property {(token: string, options: {profileId: string}) => Promise<void>} register
 *   Stores the app's installation ID.
 * @property {(profileId: string, title: string, body: string, options?: object) => Promise<void>} send
 *   Delivers a notification. The options are `bookingId`, `kind`, and `client`, the caller's
 *   transaction: nothing is delivered unless it commits.
 */

/**
 * Stores notifications, which the app reads from the event stream or by background fetch.
 * @returns {PushGateway}
 */
export function createPushGateway({db, clock}) {
  return {
    async register(token, {profileId}) {
      await updateProfileFields(db, profileId, {pushToken: token});
    },

    async send(
      profileId,
      title,
      body,
      {client = db, bookingId = null, kind = 'general'} = {},
    ) {
      const createdAt = clock.getCurrentTime();
      const notification = await insertNotification(client, {
        profileId,
        bookingId,
        kind,
        title,
        body,
        createdAt,
      });
      await publishMessage(client, NOTIFICATION_CHANNEL, {
        profileId,
        notification,
      });
    },
  };
}
