import {addTime, isBefore} from './dateTime';

/** @typedef {import('./Api/baseApi').Schemas['Departure']} Departure */

export const isDisrupted = ({status}) =>
  status === 'delayed' || status === 'cancelled';

/**
 * Groups the classes of each sailing or flight, and keeps their order.
 * @param {Departure[]} departures
 * @returns {{id: string, departures: Departure[]}[]}
 */
export function groupByVoyage(departures) {
  const voyageIds = [...new Set(departures.map(({voyageId}) => voyageId))];
  return voyageIds.map(id => ({
    id,
    departures: departures.filter(({voyageId}) => voyageId === id),
  }));
}

/**
 * Returns the departure's status, or `sales_closed` when it is scheduled but too near.
 * @param {Departure} departure
 */
export function getSaleStatus({status, departAt}, {now, leadTimeHours}) {
  const isTooNear = isBefore(departAt, addTime(now, leadTimeHours, 'hours'));
  return status === 'scheduled' && isTooNear ? 'sales_closed' : status;
}
