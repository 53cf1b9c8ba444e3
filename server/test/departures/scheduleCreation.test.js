import {beforeEach, describe, expect, it} from 'vitest';
import {insertDeparture, insertOperator} from '../support/factories.js';
import {postVoyageCancellation, requestAs} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';
import {
  buildScheduleInput,
  postSchedule,
  searchDepartures,
} from '../support/voyageRequests.js';

setUpTestServer();

const ECONOMY = {class: 'economy', fareIdr: 76_000, capacity: 150};
const VIP = {class: 'vip', fareIdr: 250_000, capacity: 20};
const TWO_TUESDAYS = {weekdays: [2], untilDate: '2027-01-19'};

let operator;

beforeEach(async () => {
  operator = await insertOperator();
});

const listDepartTimes = response =>
  response.body.items.map(({departAt}) => departAt);

const postPreview = overrides =>
  requestAs(operator)
    .post('/departures/preview')
    .send(buildScheduleInput(overrides));

describe('POST /departures', () => {
  it('creates one departure per class, with a shared voyageId', async () => {
    await postSchedule(operator, {classes: [VIP, ECONOMY]});

    const {items} = await searchDepartures();
    expect(items).toMatchObject([
      ECONOMY,
      {...VIP, voyageId: items[0].voyageId},
    ]);
  });

  it('repeats on WIB weekdays through untilDate', async () => {
    const response = await postSchedule(operator, {
      departAt: '2027-01-12T06:00:00+07:00',
      arriveAt: '2027-01-12T07:00:00+07:00',
      recurrence: {weekdays: [2, 7], untilDate: '2027-01-19'},
    });

    expect(listDepartTimes(response)).toEqual([
      '2027-01-11T23:00:00.000Z',
      '2027-01-16T23:00:00.000Z',
      '2027-01-18T23:00:00.000Z',
    ]);
  });

  it('gives each occurrence its own voyageId and arrival', async () => {
    const response = await postSchedule(operator, {recurrence: TWO_TUESDAYS});

    const [first, second] = response.body.items;
    expect(second.voyageId).not.toBe(first.voyageId);
    expect(second.arriveAt).toBe('2027-01-19T05:30:00.000Z');
  });

  it('skips an existing voyage, whatever the case and spacing of the vessel name', async () => {
    await insertDeparture({vesselOrFlightNo: 'Bahari Lestari'});

    const response = await postSchedule(operator, {
      vesselOrFlightNo: ' bahari  LESTARI',
      recurrence: TWO_TUESDAYS,
    });

    expect(listDepartTimes(response)).toEqual(['2027-01-19T02:00:00.000Z']);
  });

  it('creates one voyage when the form is submitted twice concurrently', async () => {
    const responses = await Promise.all([
      postSchedule(operator),
      postSchedule(operator),
    ]);

    expect(responses.map(({status}) => status).sort()).toEqual([201, 409]);
  });

  it('does not count a cancelled voyage as a duplicate', async () => {
    await postVoyageCancellation(operator, await insertDeparture());

    const response = await postSchedule(operator);

    expect(response.status).toBe(201);
  });

  it.each([
    [
      'departure_in_past',
      'departAt',
      {departAt: '2027-01-10T02:59:00Z', arriveAt: '2027-01-10T06:00:00Z'},
    ],
    [
      'arrival_before_departure',
      'arriveAt',
      {arriveAt: '2027-01-12T02:00:00Z'},
    ],
    ['invalid_request', 'arriveAt', {arriveAt: '2027-02-12T05:30:00Z'}],
    ['duplicate_class', 'classes', {classes: [VIP, VIP]}],
    ['invalid_request', 'carrier', {carrier: '  '}],
    [
      'invalid_recurrence',
      'recurrence.untilDate',
      {recurrence: {weekdays: [2], untilDate: '2027-01-11'}},
    ],
    [
      'invalid_recurrence',
      'recurrence.weekdays',
      {recurrence: {weekdays: [5], untilDate: '2027-01-13'}},
    ],
  ])('returns %s for an invalid %s', async (code, field, overrides) => {
    const response = await postSchedule(operator, overrides);

    expect(response.body).toMatchObject({status: 400, code, params: {field}});
  });
});

describe('POST /departures/preview', () => {
  it('marks the occurrences that exist', async () => {
    await insertDeparture({departAt: '2027-01-12T02:00:00.000Z'});

    const response = await postPreview({recurrence: TWO_TUESDAYS});

    expect(response.body.items).toMatchObject([
      {departAt: '2027-01-12T02:00:00.000Z', isDuplicate: true},
      {departAt: '2027-01-19T02:00:00.000Z', isDuplicate: false},
    ]);
  });

  it('creates nothing', async () => {
    await postPreview().expect(200);

    expect(await searchDepartures()).toMatchObject({items: []});
  });
});
