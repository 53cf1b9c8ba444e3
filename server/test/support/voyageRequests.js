import {readBody, requestAs, requestAsGuest} from './requests.js';

/** The defaults equal those of `insertDeparture`: Tuesday 12 January, 09:00 WIB. */
export const buildVoyageInput = overrides => ({
  carrier: 'Pelayaran Bahari',
  vesselOrFlightNo: 'Bahari Lestari',
  mainlandTerminal: 'gresik',
  departAt: '2027-01-12T02:00:00.000Z',
  arriveAt: '2027-01-12T05:30:00.000Z',
  classes: [{class: 'executive', fareIdr: 150_000, capacity: 100}],
  ...overrides,
});

export const buildScheduleInput = overrides =>
  buildVoyageInput({mode: 'ferry', direction: 'to_island', ...overrides});

export const postSchedule = (operator, overrides) =>
  requestAs(operator).post('/departures').send(buildScheduleInput(overrides));

export const putVoyage = (operator, {voyageId}, overrides) =>
  requestAs(operator)
    .put(`/voyages/${voyageId}`)
    .send(buildVoyageInput(overrides));

export const postResumption = (operator, {voyageId}, newTimes = {}) =>
  requestAs(operator).post(`/voyages/${voyageId}/resumption`).send(newTimes);

export const fetchVoyage = (operator, {voyageId}) =>
  readBody(requestAs(operator).get(`/voyages/${voyageId}`));

export const searchDepartures = query =>
  readBody(
    requestAsGuest()
      .get('/departures')
      .query({
        mode: 'ferry',
        direction: 'to_island',
        date: '2027-01-12',
        ...query,
      }),
  );
