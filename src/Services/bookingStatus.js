import {isBefore} from './dateTime';

export const isPaid = ({status}) => status === 'confirmed' || status === 'used';

/** An active booking holds its seats. */
export const isActive = ({status}) =>
  status !== 'cancelled' && status !== 'expired';

/** Tells whether the booking is for a ferry that has known times and has not arrived at `now`. */
export const isUpcomingCrossing = (booking, now) =>
  booking.type === 'ferry' &&
  isActive(booking) &&
  !booking.trip.isDepartureTimeUnknown &&
  isBefore(now, booking.trip.arriveAt);
