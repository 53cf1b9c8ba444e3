import {getWibDate} from './dateTime';

/**
 * Returns the `{name, params}` of the screen that sells trips like this one.
 * @param {object} booking A Booking or a CheckoutDraft.
 */
export function getSearchRoute({type, trip, startAt, pax, shuttleDirection}) {
  if (type === 'tour') {
    return {name: 'TourList'};
  }
  if (type === 'shuttle') {
    return {
      name: 'Shuttle',
      params: {port: trip.port, shuttleDirection, pickupAt: startAt, pax},
    };
  }
  return {
    name: 'DepartureSearch',
    params: {
      mode: type,
      direction: trip.direction,
      date: getWibDate(startAt),
      pax,
    },
  };
}
