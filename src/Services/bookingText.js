import {i18n} from '../Localization/i18n';
import {groupCharacters, joinDetails} from './text';
import {formatTripTime, formatTripTitle} from './tripText';

/** @typedef {import('./Api/baseApi').Schemas['Booking']} Booking */

/** `7KQ4M 9XD2H` */
export const formatTicketCode = code => groupCharacters(code, 5);

/** `Bahari Lestari` for a ferry, `Camar Air CM 210` for a flight. */
export const formatVessel = ({mode, carrier, vesselOrFlightNo}) =>
  mode === 'flight' ? `${carrier} ${vesselOrFlightNo}` : vesselOrFlightNo;

/** `Bahari Lestari · Executive` */
export const formatVesselAndClass = departure =>
  joinDetails(
    formatVessel(departure),
    i18n.t(`trip.classes.${departure.class}`),
  );

/**
 * Explains why a booking is cancelled or expired.
 * @param {Booking} booking
 * @returns {{title: string, message: string | null}} `message` holds the operator's note, if any.
 */
export function describeCancellation({statusReason, statusHistory, trip}) {
  if (statusReason === 'voyage_cancelled') {
    return {
      title: i18n.t('bookings.cancelledBecause', {
        reason: i18n.t(`trip.statusReasons.${trip.statusReason}`),
      }),
      message: trip.statusNote,
    };
  }
  return {
    title: i18n.t(`bookings.events.${statusReason}`),
    message:
      statusReason === 'payment_deadline'
        ? i18n.t('bookings.expiredMessage')
        : statusHistory.at(-1).note,
  };
}

/**
 * Returns a ticket as a text message. It has the passengers' names, but no ID numbers.
 * @param {Booking} booking
 */
export function formatTicketMessage(booking) {
  const {trip, pickupAddress, passengers, ticket, bookingReference} = booking;
  return [
    i18n.t('ticket.shareHeading', {reference: bookingReference}),
    formatTripTitle(booking),
    formatTripTime(booking),
    trip.mode ? formatVesselAndClass(trip) : pickupAddress,
    passengers.map(({fullName}) => fullName).join(', '),
    i18n.t('ticket.shareCode', {code: formatTicketCode(ticket.code)}),
  ]
    .filter(Boolean)
    .join('\n');
}
