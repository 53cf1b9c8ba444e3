import {BUSINESS_RULES} from '../../businessRules.js';
import {runTransaction, StaleReadError} from '../../db/transaction.js';
import {ConflictError} from '../../lib/errors.js';
import {computeSha256} from '../../lib/hashing.js';
import {addTime} from '../../lib/wibTime.js';
import {lockActiveProfile} from '../profiles/profileService.js';
import {draftBooking} from './bookingDrafts.js';
import {findCheckoutState, insertBooking} from './bookingRepository.js';
import {getBooking} from './bookingService.js';

const {bookingFeeIdr, maxUnpaidSeatCount, paymentWindowMinutes} =
  BUSINESS_RULES;

function assertWithinUnpaidLimit(unpaidSeatCount, pax) {
  if (unpaidSeatCount + pax > maxUnpaidSeatCount) {
    throw new ConflictError(
      'unpaid_seat_limit',
      `profile holds ${unpaidSeatCount} unpaid seats, requested pax=${pax}, limit=${maxUnpaidSeatCount}`,
      {maxUnpaidSeatCount},
    );
  }
}

function assertExpectedTotal(totalIdr, expectedTotalIdr) {
  if (totalIdr !== expectedTotalIdr) {
    throw new ConflictError(
      'price_changed',
      `totalIdr=${totalIdr}, expectedTotalIdr=${expectedTotalIdr}`,
      {totalIdr, feeIdr: bookingFeeIdr},
    );
  }
}

async function findOrInsertBooking(
  transaction,
  {profile, idempotencyKey, input},
) {
  const now = transaction.clock.getCurrentTime();
  const requestHash = computeSha256(JSON.stringify(input));

  // The profile's lock serialises its checkouts, so the key and the limit cannot race.
  await lockActiveProfile(transaction, profile.id);
  const state = await findCheckoutState(
    transaction.db,
    profile.id,
    idempotencyKey,
  );
  if (state.bookingId && state.requestHash !== requestHash) {
    throw new ConflictError(
      'idempotency_key_reused',
      `Idempotency-Key created booking ${state.bookingId} from another body`,
      {bookingId: state.bookingId},
    );
  }
  if (state.bookingId) {
    return state.bookingId;
  }

  const draft = await draftBooking(transaction, {profile, input, now});
  const totalIdr = draft.subtotalIdr + bookingFeeIdr;
  assertWithinUnpaidLimit(state.unpaidSeatCount, draft.pax);
  assertExpectedTotal(totalIdr, input.expectedTotalIdr);

  const booking = await insertBooking(transaction.db, {
    ...draft,
    profileId: profile.id,
    type: input.type,
    feeIdr: bookingFeeIdr,
    totalIdr,
    idempotencyKey,
    requestHash,
    createdAt: now,
    expiresAt: addTime(now, paymentWindowMinutes, 'minutes'),
  });
  if (!booking) {
    // The next attempt reads the departure again and reports what changed.
    throw new StaleReadError(
      `departure ${draft.departureId} changed before its seats were reserved`,
    );
  }
  return booking.id;
}

/**
 * Creates a booking and reserves its seats in one transaction.
 * @param {string} idempotencyKey The same key and input return the same booking.
 * @param {object} input A BookingInput.
 */
export async function createBooking(context, profile, idempotencyKey, input) {
  const bookingId = await runTransaction(context, transaction =>
    findOrInsertBooking(transaction, {profile, idempotencyKey, input}),
  );
  return getBooking(context, bookingId);
}
