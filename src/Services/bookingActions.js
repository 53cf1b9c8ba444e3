import {i18n} from '../Localization/i18n';
import {canClaimRefund, isRebookableRefund} from './refunds';

/** @typedef {import('./Api/baseApi').Schemas['Booking']} Booking */

const ROUTE_NAMES = {
  pay: 'PaymentStatus',
  status: 'PaymentStatus',
  ticket: 'Ticket',
  rebook: 'Rebooking',
  claimRefund: 'BookingDetail',
  trackRefund: 'BookingDetail',
  details: 'BookingDetail',
};

const ACTIONS_BY_STATUS = {
  awaiting_payment: 'pay',
  under_review: 'status',
  confirmed: 'ticket',
  used: 'ticket',
};

/** @param {Booking} booking */
export const canRebook = booking => booking.refunds.some(isRebookableRefund);

function getInactiveBookingAction(booking) {
  if (canRebook(booking)) {
    return 'rebook';
  }
  if (booking.refunds.some(canClaimRefund)) {
    return 'claimRefund';
  }
  return booking.refunds.some(({status}) => status === 'requested')
    ? 'trackRefund'
    : 'details';
}

/**
 * Returns the traveller's next step for a booking. Every route takes `{bookingId}`.
 * @param {Booking} booking
 * @returns {{title: string, routeName: string}}
 */
export function getBookingAction(booking) {
  const action =
    ACTIONS_BY_STATUS[booking.status] ?? getInactiveBookingAction(booking);
  return {
    title: i18n.t(`bookings.actions.${action}`),
    routeName: ROUTE_NAMES[action],
  };
}
