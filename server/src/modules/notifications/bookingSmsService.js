import {enqueueJobs, removeJobs} from '../../jobs/jobQueue.js';
import {selectMessageSubjects} from './notificationRepository.js';

const PHONE_FIELDS = ['contactPhone', 'accountPhone'];
const SMS_VALIDITY_MINUTES = 24 * 60;

const getJobKey = (bookingId, phoneField) => `sms:${bookingId}:${phoneField}`;

function buildJobs({subject, text}) {
  const {id: bookingId, accountPhone, contactPhone} = subject;
  const hasTwoPhones = accountPhone && accountPhone !== contactPhone;
  return (hasTwoPhones ? PHONE_FIELDS : ['contactPhone']).map(phoneField => ({
    payload: {bookingId, phoneField, text},
    jobKey: getJobKey(bookingId, phoneField),
  }));
}

/**
 * Queues each SMS to its booking's contact phone and account phone. It replaces an unsent one:
 * a retried "delayed" must not arrive after "cancelled".
 * @param {{subject: object, text: string}[]} messages `subject` is a row of `selectMessageSubjects`.
 */
export function enqueueBookingSms({db}, messages) {
  return enqueueJobs(db, 'sendBookingSms', messages.flatMap(buildJobs));
}

/**
 * Sends a queued SMS. The phone is read now, so that the job does not hold it.
 * @param {{bookingId: string, phoneField: 'contactPhone' | 'accountPhone', text: string}} job
 */
export async function sendBookingSms(
  {db, smsGateway},
  {bookingId, phoneField, text},
) {
  const [subject] = await selectMessageSubjects(db, [bookingId]);
  const phone = subject[phoneField];
  if (phone) {
    await smsGateway.sendSms({
      phone,
      text,
      validityMinutes: SMS_VALIDITY_MINUTES,
    });
  }
}

/** Deletes the bookings' unsent SMS, whose text can quote an operator's note. */
export function deleteUnsentSms({db}, bookingIds) {
  return removeJobs(
    db,
    bookingIds.flatMap(id => PHONE_FIELDS.map(field => getJobKey(id, field))),
  );
}
