import {selectNextTrip} from '../../src/Services/nextTrip';
import {buildBooking, buildDeparture, buildRefund} from '../support/builders';

const BEFORE_SAILING = '2027-01-11T03:00:00Z';
const AFTER_ARRIVAL = '2027-01-12T06:00:00Z';
const rebookableBooking = buildBooking({
  status: 'cancelled',
  refunds: [buildRefund()],
});
const laterBooking = buildBooking({
  id: 'booking-2',
  trip: buildDeparture({arriveAt: '2027-01-15T05:30:00Z'}),
});

describe('selectNextTrip', () => {
  it('skips a cached trip that has arrived', () => {
    expect(selectNextTrip([buildBooking(), laterBooking], AFTER_ARRIVAL)).toBe(
      laterBooking,
    );
  });

  it('skips an unpaid booking past its expiresAt', () => {
    const booking = buildBooking({
      status: 'awaiting_payment',
      expiresAt: '2027-01-10T03:30:00Z',
    });

    expect(selectNextTrip([booking], BEFORE_SAILING)).toBeUndefined();
  });

  it('keeps a delayed trip that has no new time', () => {
    const booking = buildBooking({
      trip: buildDeparture({isDepartureTimeUnknown: true}),
    });

    expect(selectNextTrip([booking], AFTER_ARRIVAL)).toBe(booking);
  });

  it('keeps a tour for its whole day', () => {
    const booking = buildBooking({
      type: 'tour',
      trip: {},
      startAt: '2027-01-12T00:00+07:00',
    });

    expect(selectNextTrip([booking], '2027-01-12T23:00+07:00')).toBe(booking);
  });

  it('moves from a shuttle to the ferry an hour after the pickup', () => {
    const shuttle = buildBooking({
      type: 'shuttle',
      trip: {},
      startAt: '2027-01-12T07:00+07:00',
    });
    const ferry = buildBooking();

    expect(selectNextTrip([shuttle, ferry], '2027-01-12T08:00+07:00')).toBe(
      ferry,
    );
  });

  it('puts a cancelled sailing before a later trip', () => {
    expect(
      selectNextTrip([rebookableBooking, laterBooking], BEFORE_SAILING),
    ).toBe(rebookableBooking);
  });

  it('puts a past cancelled sailing after a trip still to take', () => {
    expect(
      selectNextTrip([rebookableBooking, laterBooking], AFTER_ARRIVAL),
    ).toBe(laterBooking);
  });

  it('returns a past cancelled sailing when there is no other trip', () => {
    expect(selectNextTrip([rebookableBooking], AFTER_ARRIVAL)).toBe(
      rebookableBooking,
    );
  });
});
