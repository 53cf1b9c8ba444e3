import {
  buildBooking,
  buildDeparture,
  buildProfile,
  buildRefund,
} from './builders';
import {buildUnpaidBooking} from './paymentBuilders';
import {advanceTime, api, renderApp} from './renderApp';

// Long enough for a request that starts only after another one has finished.
const RESPONSE_DELAY_MS = 100;

export const waitForResponses = () => advanceTime(RESPONSE_DELAY_MS);

/** Paid, on a ferry that was cancelled for high waves, with an unclaimed refund. */
export const buildRefundableBooking = overrides =>
  buildBooking({
    status: 'cancelled',
    statusReason: 'voyage_cancelled',
    trip: buildDeparture({status: 'cancelled', statusReason: 'high_waves'}),
    refunds: [buildRefund()],
    ...overrides,
  });

export const buildRejectedBooking = note =>
  buildUnpaidBooking({
    status: 'cancelled',
    statusReason: 'receipt_rejected',
    statusHistory: [
      {
        status: 'cancelled',
        reason: 'receipt_rejected',
        note,
        actor: 'operator',
        createdAt: '2027-01-10T03:00:00.000Z',
      },
    ],
  });

/** Replies to the requests for one booking and for its ticket. */
export function stubBooking(booking) {
  api.onGet(`/bookings/${booking.id}`).reply(200, booking);
  if (booking.ticket) {
    api
      .onGet(`/tickets/${booking.ticket.id}`)
      .reply(200, {...booking.ticket, booking});
  }
}

/** Starts the app signed in, on one screen of `booking`. Returns the adapters. */
export async function renderBookingScreen(routeName, booking) {
  stubBooking(booking);
  const adapters = await renderApp({
    profile: buildProfile(),
    route: [routeName, {bookingId: booking.id}],
  });
  await waitForResponses();
  return adapters;
}
