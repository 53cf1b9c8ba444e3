import {getSearchRoute} from '../../src/Services/searchRoute';
import {buildBooking} from '../support/builders';

describe('getSearchRoute', () => {
  it('searches the WIB date of a flight', () => {
    const booking = buildBooking({
      type: 'flight',
      startAt: '2027-01-11T23:30:00.000Z',
    });

    expect(getSearchRoute(booking)).toEqual({
      name: 'DepartureSearch',
      params: {
        mode: 'flight',
        direction: 'to_island',
        date: '2027-01-12',
        pax: 2,
      },
    });
  });

  it('keeps the port and direction of a shuttle', () => {
    const booking = buildBooking({
      type: 'shuttle',
      trip: {port: 'mainland'},
      shuttleDirection: 'drop_at_port',
    });

    expect(getSearchRoute(booking)).toMatchObject({
      name: 'Shuttle',
      params: {port: 'mainland', shuttleDirection: 'drop_at_port'},
    });
  });

  it('opens the list for a tour', () => {
    expect(getSearchRoute(buildBooking({type: 'tour'}))).toEqual({
      name: 'TourList',
    });
  });
});
