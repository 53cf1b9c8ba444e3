/** The traveller's bookings. Without a session these hooks send nothing and return the cached copy. */
import {useSelector} from 'react-redux';
import {buildCacheKey, selectCacheEntry} from '../Reducers/offlineCacheSlice';
import {selectIsSignedIn} from '../Reducers/sessionSlice';
import {
  getBooking,
  listPastBookings,
  listRebookingOptions,
  listUpcomingBookings,
} from '../Services/Api/bookingsApi';
import {getTicket} from '../Services/Api/ticketsApi';
import {usePagedResource, useResource} from './useResource';

const REFRESH_INTERVAL_MS = 60_000;

function useSessionQueryOptions(isEnabled = true) {
  const isSignedIn = useSelector(selectIsSignedIn);
  return {
    skip: !isSignedIn || !isEnabled,
    pollingInterval: REFRESH_INTERVAL_MS,
  };
}

/** @param {'upcoming' | 'past'} segment */
export function useBookingList(segment) {
  const upcoming = usePagedResource(
    listUpcomingBookings,
    undefined,
    useSessionQueryOptions(segment === 'upcoming'),
  );
  const past = usePagedResource(
    listPastBookings,
    undefined,
    useSessionQueryOptions(segment === 'past'),
  );
  return segment === 'upcoming' ? upcoming : past;
}

export const useBooking = bookingId =>
  useResource(getBooking, bookingId, useSessionQueryOptions());

export const useRebookingOptions = (bookingId, isRebookable) =>
  usePagedResource(
    listRebookingOptions,
    bookingId,
    useSessionQueryOptions(isRebookable),
  );

/** Like `useBooking`, but refreshes through the ticket's endpoint once the cached copy has a ticket. */
export function useTicketBooking(bookingId) {
  const cacheKey = buildCacheKey(getBooking.name, bookingId);
  const ticketId = useSelector(
    state => selectCacheEntry(state, cacheKey)?.data.ticket?.id,
  );
  const hasTicket = ticketId !== undefined;
  const booking = useResource(
    getBooking,
    bookingId,
    useSessionQueryOptions(!hasTicket),
  );
  const ticket = useResource(
    getTicket,
    ticketId,
    useSessionQueryOptions(hasTicket),
  );
  return hasTicket
    ? {...ticket, data: booking.data, updatedAt: booking.updatedAt}
    : booking;
}
