import {
  buildArrivalShuttleParams,
  buildReturnSearchParams,
} from '../../src/Services/relatedTrips';
import {buildBooking, buildDeparture} from '../support/builders';

const SHUTTLE_OPTIONS = {now: '2027-01-12T00:00:00.000Z', leadTimeHours: 3};

const buildFerryBooking = trip => buildBooking({trip: buildDeparture(trip)});

describe('buildReturnSearchParams', () => {
  it('reverses the direction, from the WIB day after arrival', () => {
    const booking = buildFerryBooking({
      direction: 'to_mainland',
      arriveAt: '2027-01-12T23:00:00.000Z',
    });

    expect(buildReturnSearchParams(booking)).toEqual({
      mode: 'ferry',
      direction: 'to_island',
      date: '2027-01-14',
      sourceBooking: booking,
    });
  });

  it.each([
    ['an unpaid booking', {status: 'awaiting_payment'}],
    ['a tour', {type: 'tour', trip: {durationHours: 8}}],
  ])('returns null for %s', (_, overrides) => {
    expect(buildReturnSearchParams(buildBooking(overrides))).toBeNull();
  });
});

describe('buildArrivalShuttleParams', () => {
  it.each([
    ['island', {direction: 'to_island', mainlandTerminal: 'paciran'}],
    ['mainland', {direction: 'to_mainland', mainlandTerminal: 'gresik'}],
  ])('fills in the %s port and the arrival time for %j', (port, route) => {
    const arriveAt = '2027-01-12T03:00:00.000Z';
    const booking = buildFerryBooking({...route, arriveAt});

    expect(buildArrivalShuttleParams(booking, SHUTTLE_OPTIONS)).toEqual({
      port,
      shuttleDirection: 'pickup_from_port',
      pickupAt: arriveAt,
      pax: 2,
    });
  });

  it.each([
    ['at Paciran', {direction: 'to_mainland', mainlandTerminal: 'paciran'}],
    ['within the lead time', {arriveAt: '2027-01-12T02:59:00.000Z'}],
    ['at an unknown time', {isDepartureTimeUnknown: true}],
  ])('returns null for an arrival %s', (_, trip) => {
    const booking = buildFerryBooking(trip);

    expect(buildArrivalShuttleParams(booking, SHUTTLE_OPTIONS)).toBeNull();
  });

  it('returns null for a flight', () => {
    const booking = buildBooking({type: 'flight'});

    expect(buildArrivalShuttleParams(booking, SHUTTLE_OPTIONS)).toBeNull();
  });
});
