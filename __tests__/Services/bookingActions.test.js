import {i18n} from '../../src/Localization/i18n';
import {getBookingAction} from '../../src/Services/bookingActions';
import {buildBooking, buildRefund} from '../support/builders';

beforeAll(() => i18n.changeLanguage('en'));

describe('getBookingAction', () => {
  it.each([
    ['awaiting_payment', 'Pay', 'PaymentStatus'],
    ['under_review', 'Status', 'PaymentStatus'],
    ['confirmed', 'E-ticket', 'Ticket'],
    ['used', 'E-ticket', 'Ticket'],
    ['expired', 'Details', 'BookingDetail'],
    ['cancelled', 'Details', 'BookingDetail'],
  ])('maps status %s to %s', (status, title, routeName) => {
    expect(getBookingAction(buildBooking({status}))).toEqual({
      title,
      routeName,
    });
  });

  it.each([
    [{reason: 'voyage_cancelled', status: 'unclaimed'}, 'Move or refund'],
    [{reason: 'booking_cancelled', status: 'unclaimed'}, 'Claim refund'],
    [{status: 'requested', isProviderRefused: true}, 'Claim refund'],
    [{status: 'requested'}, 'Track refund'],
    [{status: 'completed'}, 'Details'],
  ])('maps a cancelled booking with refund %j to %s', (refund, title) => {
    const booking = buildBooking({
      status: 'cancelled',
      refunds: [buildRefund(refund)],
    });

    expect(getBookingAction(booking).title).toBe(title);
  });

  it('prefers the ticket to the refund of a duplicate payment', () => {
    const booking = buildBooking({
      status: 'confirmed',
      refunds: [buildRefund({reason: 'duplicate_payment'})],
    });

    expect(getBookingAction(booking).routeName).toBe('Ticket');
  });
});
