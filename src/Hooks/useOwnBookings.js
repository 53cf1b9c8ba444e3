/** The traveller's bookings. Without a session these hooks send nothing and return the cached copy. */
import {shallowEqual, useSelector} from 'react-redux';
import {selectIsSignedIn} from '../Reducers/sessionSlice';
import {
  getBooking,
  listPastBookings,
  listRebookingOptions,
  listUpcomingBookings,
} from '../Services/Api/bookingsApi';
import {getTicket} from '../Services/Api/ticketsApi';
import {selectCachedBooking} from '../Services/cachedBookings';
import {usePagedResource, useResource} from './useResource';

const REFRESH_INTERVAL_MS = 60_000;

function useSessionQueryOptions(isEnabled = true) {
  const isSignedIn = useSelector(selectIsSignedIn);
  return {
    skip: !isSignedIn || !isEnabled,
    pollingInterval: REFRESH_INTERVAL_MS,
  };
}

// A payment, rebooking or refund reaches the booking's own copy before the list has refreshed.
function useLatestBookings(list) {
  const items = useSelector(
    state =>
      list.data?.items.map(
        booking => selectCachedBooking(state, booking.id) ?? booking,
      ),
    shallowEqual,
  );
  return {...list, data: list.data && {...list.data, items}};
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
  return useLatestBookings(segment === 'upcoming' ? upcoming : past);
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
  const ticketId = useSelector(
    state => selectCachedBooking(state, bookingId)?.ticket?.id,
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
