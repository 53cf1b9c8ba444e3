import {beforeEach, describe, expect, it} from 'vitest';
import {BUSINESS_RULES} from '../../src/businessRules.js';
import {addDays} from '../../src/lib/wibTime.js';
import {
  buildImage,
  buildShuttleFareInput,
  buildTourInput,
  insertDeparture,
  insertOperator,
} from '../support/factories.js';
import {postProfilePhoto} from '../support/fileRequests.js';
import {postBooking, requestAs, requestAsGuest} from '../support/requests.js';
import {testContext} from '../support/testContext.js';
import {setUpTestServer} from '../support/testServer.js';
import {postSchedule} from '../support/voyageRequests.js';
import {API_SPEC} from './operations.js';

setUpTestServer();

let operator;

beforeEach(async () => {
  operator = await insertOperator();
});

const postClass = fields =>
  postSchedule(operator, {
    classes: [{class: 'vip', fareIdr: 1, capacity: 1, ...fields}],
  });

const buildFieldProblem = field => ({status: 400, params: {field}});

describe.each([
  {
    input: 'JSON body bytes',
    limit: 100 * 1024,
    sendRequest: size =>
      requestAs(operator)
        .patch('/me')
        .type('json')
        .send('{"name": "Siti"}'.padEnd(size)),
    expectedProblem: {status: 413, code: 'payload_too_large'},
  },
  {
    input: 'image bytes',
    limit: 10 * 1024 * 1024,
    sendRequest: async size =>
      postProfilePhoto(operator, Buffer.concat([await buildImage()], size)),
    expectedProblem: {status: 413, code: 'image_too_large'},
  },
  {
    input: 'image megapixels',
    limit: 60,
    sendRequest: async count =>
      postProfilePhoto(
        operator,
        await buildImage({width: 10_000, height: count * 100}),
      ),
    expectedProblem: {status: 413, code: 'image_too_large'},
  },
  {
    input: 'passengers',
    limit: 10,
    sendRequest: async pax =>
      postBooking(operator, {departure: await insertDeparture(), pax}),
    expectedProblem: buildFieldProblem('passengers'),
  },
  {
    input: 'capacity',
    limit: 5_000,
    sendRequest: capacity => postClass({capacity}),
    expectedProblem: buildFieldProblem('classes.0.capacity'),
  },
  {
    input: 'fare',
    limit: 50_000_000,
    sendRequest: fareIdr => postClass({fareIdr}),
    expectedProblem: buildFieldProblem('classes.0.fareIdr'),
  },
  {
    input: 'tour price',
    limit: 50_000_000,
    sendRequest: priceIdr =>
      requestAs(operator).post('/tours').send(buildTourInput({priceIdr})),
    expectedProblem: buildFieldProblem('priceIdr'),
  },
  {
    input: 'shuttle price',
    limit: 50_000_000,
    sendRequest: priceIdr =>
      requestAs(operator)
        .post('/shuttle-fares')
        .send(buildShuttleFareInput({priceIdr})),
    expectedProblem: buildFieldProblem('priceIdr'),
  },
  {
    input: 'recurrence days',
    limit: 366,
    sendRequest: dayCount =>
      postSchedule(operator, {
        recurrence: {
          weekdays: [2],
          untilDate: addDays('2027-01-12', dayCount - 1),
        },
      }),
    expectedProblem: buildFieldProblem('recurrence.untilDate'),
  },
  {
    input: 'page size',
    limit: 100,
    sendRequest: limit => requestAs(operator).get('/bookings').query({limit}),
    expectedProblem: buildFieldProblem('limit'),
  },
  {
    input: 'name characters',
    limit: 100,
    sendRequest: length =>
      requestAs(operator)
        .patch('/me')
        .send({name: '𠮷'.repeat(length)}),
    expectedProblem: buildFieldProblem('name'),
  },
])('$input', ({limit, sendRequest, expectedProblem}) => {
  it(`accepts ${limit}`, async () => {
    const response = await sendRequest(limit);

    expect(response.status).toBeOneOf([200, 201]);
  });

  it(`refuses ${limit + 1}`, async () => {
    const response = await sendRequest(limit + 1);

    expect(response.body).toMatchObject(expectedProblem);
  });
});

describe('image formats', () => {
  it.each([
    ['GIF', 'GIF89a'],
    ['HEIC', '\0\0\0\x18ftypheic'],
    ['PDF', '%PDF-1.7'],
    ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    ['an empty file', ''],
  ])('refuses %s and names the accepted formats', async (_, content) => {
    const response = await postProfilePhoto(operator, Buffer.from(content));

    expect(response.body).toMatchObject({
      status: 415,
      detail: expect.stringContaining('JPEG, PNG or WebP'),
    });
  });
});

describe('BUSINESS_RULES', () => {
  const {
    BookingInput,
    ClassInput,
    PassengerInput,
    PlaceInput,
    PriceIdr,
    TourInput,
  } = API_SPEC.components.schemas;

  it.each([
    ['maxPassengerCount', BookingInput.properties.passengers.maxItems],
    ['maxNameLength', PassengerInput.properties.fullName.maxLength],
    ['maxListingPhotoCount', TourInput.properties.photoIds.maxItems],
    ['maxListingPhotoCount', PlaceInput.properties.photoIds.maxItems],
    ['maxCapacity', ClassInput.properties.capacity.maximum],
    ['maxCapacity', TourInput.properties.maxParticipants.maximum],
    ['maxPriceIdr', PriceIdr.maximum],
  ])('has the %s of openapi.yaml', (ruleName, expectedValue) => {
    expect(BUSINESS_RULES[ruleName]).toBe(expectedValue);
  });

  it('is served with the support phone by GET /config', async () => {
    const response = await requestAsGuest().get('/config');

    expect(response.body).toMatchObject({
      ...BUSINESS_RULES,
      supportPhone: testContext.config.supportPhone,
    });
  });
});
