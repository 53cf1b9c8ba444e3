import {buildPage} from '../../db/pagination.js';
import {NotFoundError} from '../../lib/errors.js';
import {getWibDate} from '../../lib/wibTime.js';
import {serializeBooking} from './bookingSerializer.js';
import {
  findBookingView,
  selectBookingViews,
  selectPickupKeys,
  selectProfileBookingKeys,
} from './bookingViewRepository.js';

/** Returns the API's Booking, whoever owns it. */
export async function getBooking(context, bookingId) {
  const view = await findBookingView(context.db, bookingId);
  if (!view) {
    throw new NotFoundError('booking', bookingId);
  }
  return serializeBooking(context, view);
}

/** Returns the caller's booking. Another profile's booking is reported as not found. */
export async function getOwnBooking(context, profile, bookingId) {
  const booking = await getBooking(context, bookingId);
  if (booking.profileId !== profile.id) {
    throw new NotFoundError('booking', bookingId);
  }
  return booking;
}

/** Returns one Booking for each ID, in the order of `bookingIds`. */
export async function getBookings(context, bookingIds) {
  const views = await selectBookingViews(context.db, bookingIds);
  const bookingsById = new Map(
    views.map(view => [view.id, serializeBooking(context, view)]),
  );
  return bookingIds.map(id => bookingsById.get(id));
}

async function buildBookingPage(context, keys, page) {
  const {items, nextCursor} = buildPage(keys, 'startAt', page);
  const bookingIds = items.map(({id}) => id);
  return {items: await getBookings(context, bookingIds), nextCursor};
}

/**
 * Lists one page of the caller's bookings.
 * @param {{segment?: 'upcoming' | 'past', cursor?: string, limit: number}} query
 */
export async function listOwnBookings(context, profile, {segment, ...page}) {
  const today = getWibDate(context.clock.getCurrentTime());
  const keys = await selectProfileBookingKeys(
    context.db,
    {profileId: profile.id, segment, today},
    page,
  );
  return buildBookingPage(context, keys, page);
}

/**
 * Lists one page of a date's active tour and shuttle bookings: tours first, then by pickup time.
 * @param {{date: string, cursor?: string, limit: number}} query
 */
export async function listPickups(context, {date, ...page}) {
  return buildBookingPage(
    context,
    await selectPickupKeys(context.db, date, page),
    page,
  );
}
