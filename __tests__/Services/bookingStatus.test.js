import {isUpcomingCrossing} from '../../src/Services/bookingStatus';
import {buildBooking, buildDeparture} from '../support/builders';

const NOW = '2027-01-12T03:00:00.000Z';

describe('isUpcomingCrossing', () => {
  it('returns true for a ferry that is still at sea', () => {
    const trip = buildDeparture({arriveAt: '2027-01-12T03:01:00.000Z'});

    expect(isUpcomingCrossing(buildBooking({trip}), NOW)).toBe(true);
  });

  it.each([
    ['a flight', {type: 'flight'}],
    ['a cancelled booking', {status: 'cancelled'}],
    ['an arrived ferry', {trip: buildDeparture({arriveAt: NOW})}],
    ['an unknown time', {trip: buildDeparture({isDepartureTimeUnknown: true})}],
  ])('returns false for %s', (_, overrides) => {
    expect(isUpcomingCrossing(buildBooking(overrides), NOW)).toBe(false);
  });
});
