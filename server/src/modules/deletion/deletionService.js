import {runTransaction} from '../../db/transaction.js';
import {addDays, getWibDate} from '../../lib/wibTime.js';
import {deleteProfileSessions} from '../auth/authRepository.js';
import {consumeSignInCode} from '../auth/signInCodeService.js';
import {selectBookingsAwaitingPayment} from '../bookings/bookingRepository.js';
import {closeUnpaidBooking} from '../bookings/cancellationService.js';
import {DISRUPTION_WINDOW_DAYS} from '../departures/voyageStatusService.js';
import {deleteUnsentSms} from '../notifications/bookingSmsService.js';
import {findProfileByPhone} from '../profiles/profileRepository.js';
import {
  eraseBookingData,
  eraseProfileData,
  lockProfileBookings,
  markDeletionRequested,
  markProfileErased,
  selectClosedBookings,
  selectProfilesToErase,
  selectReceiptKeys,
} from './deletionRepository.js';

/** Hides a profile, revokes its sessions and cancels its unpaid bookings. Erasure follows. */
export async function requestDeletion(context, profile) {
  await runTransaction(context, async ({db, clock}) => {
    await markDeletionRequested(db, profile.id, clock.getCurrentTime());
    await deleteProfileSessions(db, profile.id);
  });
  const unpaidBookings = await selectBookingsAwaitingPayment(
    context.db,
    profile.id,
  );
  for (const {id} of unpaidBookings) {
    await closeUnpaidBooking(context, id, {
      status: 'cancelled',
      reason: 'account_deleted',
      actor: 'traveller',
      actorProfileId: profile.id,
    });
  }
}

/**
 * Requests the deletion of a verified phone's profile, if it has one.
 * @param {{phone: string, code: string}} credentials As typed.
 */
export async function requestDeletionByCode(context, credentials) {
  const phone = await consumeSignInCode(context, credentials);
  const profile = await findProfileByPhone(context.db, phone);
  if (profile) {
    await requestDeletion(context, profile);
  }
}

async function eraseProfile(transaction, profile) {
  const {db, clock, fileStorage} = transaction;
  const now = clock.getCurrentTime();
  await eraseProfileData(db, profile.id);
  const bookings = await lockProfileBookings(db, profile.id);
  // A trip stays open while its voyage can still be cancelled and refunded.
  const cutoffDate = addDays(getWibDate(now), -(DISRUPTION_WINDOW_DAYS + 1));
  const closedIds = (
    await selectClosedBookings(db, profile.id, cutoffDate)
  ).map(({id}) => id);

  // Files go before the commit: after a failure their keys remain for the next run.
  const receipts = await selectReceiptKeys(db, closedIds);
  const fileKeys = [
    profile.photoKey,
    ...receipts.map(({receiptKey}) => receiptKey),
  ].filter(Boolean);
  await Promise.all(fileKeys.map(key => fileStorage.deleteFile(key)));
  await eraseBookingData(db, closedIds);
  await deleteUnsentSms(transaction, closedIds);
  if (closedIds.length === bookings.length) {
    await markProfileErased(db, profile.id, now);
  }
}

/**
 * Erases the personal data of deleted profiles. A booking with an open trip, review or refund
 * keeps its data until a later run finds it closed. Amounts, dates and references stay.
 */
export async function eraseDeletedProfiles(context) {
  for (const profile of await selectProfilesToErase(context.db)) {
    await runTransaction(context, transaction =>
      eraseProfile(transaction, profile),
    );
  }
}
