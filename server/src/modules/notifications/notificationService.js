import {buildPage} from '../../db/pagination.js';
import {selectOperators} from '../profiles/profileRepository.js';
import {enqueueBookingSms} from './bookingSmsService.js';
import {composeMessage} from './notificationMessages.js';
import {
  countUnreadNotifications,
  selectMessageSubjects,
  selectNotifications,
  updateReadTimes,
} from './notificationRepository.js';

// Background fetch can be hours late, so a change to the trip itself also goes by SMS.
const SMS_KINDS = [
  'booking_cancelled',
  'voyage_cancelled',
  'voyage_delayed',
  'voyage_rescheduled',
];

function sendPush(
  {db, pushGateway},
  profileId,
  {kind, bookingId, title, body},
) {
  return pushGateway.send(profileId, title, body, {
    client: db,
    bookingId,
    kind,
  });
}

/**
 * Notifies the owner of each booking, in the caller's transaction. Call it after the change:
 * the message is composed from the stored booking.
 * @param {{id: string}[]} bookings
 * @param {string} kind A Notification kind.
 * @param {object} [details] See `composeMessage`.
 */
export async function notifyTravellers(
  transaction,
  bookings,
  kind,
  details = {},
) {
  const bookingIds = bookings.map(({id}) => id);
  const smsMessages = [];
  for (const subject of await selectMessageSubjects(
    transaction.db,
    bookingIds,
  )) {
    const message = composeMessage(kind, subject, details);
    // A deleted profile has no inbox, but its open trip keeps a contact phone.
    if (subject.accountPhone) {
      await sendPush(transaction, subject.profileId, {
        ...message,
        kind,
        bookingId: subject.id,
      });
    }
    smsMessages.push({subject, text: `Layar Bawean: ${message.body}`});
  }
  if (SMS_KINDS.includes(kind)) {
    await enqueueBookingSms(transaction, smsMessages);
  }
}

/** Notifies every operator about one booking, in the caller's transaction. */
export async function notifyOperators(transaction, booking, kind, details) {
  const [subject] = await selectMessageSubjects(transaction.db, [booking.id]);
  for (const {id, language} of await selectOperators(transaction.db)) {
    const message = composeMessage(kind, {...subject, language}, details);
    await sendPush(transaction, id, {...message, kind, bookingId: booking.id});
  }
}

/** Lists one page of the caller's notifications, newest first. */
export async function listNotifications({db}, profile, page) {
  const notifications = await selectNotifications(db, profile.id, page);
  return {
    ...buildPage(notifications, 'createdAt', page),
    unreadCount: await countUnreadNotifications(db, profile.id),
  };
}

/** Marks the caller's notifications that were created up to `until` as read. */
export async function markNotificationsRead({db, clock}, profile, until) {
  await updateReadTimes(db, profile.id, {
    until: new Date(until),
    now: clock.getCurrentTime(),
  });
}
