import {once} from 'node:events';
import {get} from 'node:http';
import {beforeEach, describe, expect, it, onTestFinished, vi} from 'vitest';
import {
  insertDeparture,
  insertOperator,
  insertTraveller,
} from '../support/factories.js';
import {
  postReview,
  postVoyageCancellation,
  readBody,
  requestAs,
} from '../support/requests.js';
import {
  createBookingUnderReview,
  createUnpaidBooking,
} from '../support/scenarios.js';
import {startSecondInstance} from '../support/secondInstance.js';
import {testContext} from '../support/testContext.js';
import {setUpTestServer} from '../support/testServer.js';
import {postSchedule} from '../support/voyageRequests.js';

setUpTestServer();

const POLL_OPTIONS = {timeout: 20_000};

// Every change goes through the first instance; every stream is open on this one.
let streamInstance;

beforeEach(async () => {
  await testContext.eventHub.flushDepartureChanges();
  streamInstance = await startSecondInstance();
  for (const {eventHub} of [testContext, streamInstance.context]) {
    await eventHub.start();
    onTestFinished(eventHub.stop);
  }
});

const requestStream = user =>
  get(`${streamInstance.baseUrl}/events`, {
    headers: {
      'Accept-Encoding': 'gzip',
      ...(user && {Authorization: `Bearer ${user.token}`}),
    },
  });

async function openStream(user) {
  const [response] = await once(requestStream(user), 'response');
  let text = '';
  response.setEncoding('utf8').on('data', chunk => (text += chunk));
  const listEvents = name =>
    [...text.matchAll(new RegExp(`event: ${name}\ndata: (.*)\n\n`, 'g'))].map(
      ([, data]) => JSON.parse(data),
    );
  return {
    response,
    listEvents,
    pollEvents: name => expect.poll(() => listEvents(name), POLL_OPTIONS),
    pollIsEnded: () => expect.poll(() => response.complete, POLL_OPTIONS),
  };
}

const terminateListenerConnections = () =>
  testContext.db.query(`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND query LIKE 'LISTEN %'`);

describe('GET /events across two instances', () => {
  it('sends a seat change to a guest', async () => {
    const departure = await insertDeparture({capacity: 10});
    const stream = await openStream();

    await createUnpaidBooking({departure, pax: 3});

    await stream
      .pollEvents('departure')
      .toMatchObject([{id: departure.id, seatsLeft: 7}]);
  });

  it('sends a status change', async () => {
    const stream = await openStream();

    await postVoyageCancellation(
      await insertOperator(),
      await insertDeparture(),
    );

    await stream.pollEvents('departure').toMatchObject([{status: 'cancelled'}]);
  });

  it('sends the ID of a deleted departure', async () => {
    const departure = await insertDeparture();
    const stream = await openStream();

    await requestAs(await insertOperator()).delete(
      `/voyages/${departure.voyageId}`,
    );

    await stream.pollEvents('departure_deleted').toEqual([{id: departure.id}]);
  });

  it('sends one event for several queued changes of a departure', async () => {
    const {id} = await insertDeparture();
    const stream = await openStream();

    testContext.eventHub.queueDepartureChanges([id]);
    testContext.eventHub.queueDepartureChanges([id]);

    await stream.pollEvents('departure').toMatchObject([{id}]);
  });

  it('sends an approval to the owner of the booking', async () => {
    const {traveller, operator, booking, payment} =
      await createBookingUnderReview();
    const stream = await openStream(traveller);

    await postReview(operator, payment);

    await stream
      .pollEvents('notification')
      .toMatchObject([{kind: 'booking_confirmed', bookingId: booking.id}]);
  });

  it.each([
    ['a guest', () => undefined],
    ['another traveller', insertTraveller],
  ])('does not send a notification to %s', async (_, insertUser) => {
    const stream = await openStream(await insertUser());

    await testContext.pushGateway.send(
      (await insertTraveller()).id,
      'Title',
      'Body',
    );

    // Events keep their order, so this one arrives after any notification.
    await createUnpaidBooking();
    await stream.pollEvents('departure').toHaveLength(1);
    expect(stream.listEvents('notification')).toEqual([]);
  });

  it('returns 401 for a revoked token', async () => {
    const {response} = await openStream({token: 'revoked'});

    expect(response.statusCode).toBe(401);
  });

  it('ends the streams instead of sending each a year of new departures', async () => {
    const stream = await openStream();

    await readBody(
      postSchedule(await insertOperator(), {
        recurrence: {weekdays: [1, 2, 3, 4, 5, 6, 7], untilDate: '2027-12-31'},
      }),
    );

    await stream.pollIsEnded().toBe(true);
  });

  it('ends the streams after losing its database connection, then delivers again', async () => {
    const traveller = await insertTraveller();
    const firstStream = await openStream(traveller);
    await terminateListenerConnections();
    await firstStream.pollIsEnded().toBe(true);
    const secondStream = await openStream(traveller);

    await testContext.pushGateway.send(traveller.id, 'Title', 'Body');

    await secondStream
      .pollEvents('notification')
      .toMatchObject([{title: 'Title'}]);
  });

  it('ends a stream that opens during shutdown', async () => {
    await streamInstance.context.eventHub.stop();

    const stream = await openStream();

    await stream.pollIsEnded().toBe(true);
  });

  it('removes the subscriber of a client that disconnects while its session is read', async () => {
    const {context, requests} = streamInstance;
    const removeSubscriber = vi.fn();
    vi.spyOn(context.eventHub, 'addSubscriber').mockReturnValue(
      removeSubscriber,
    );
    vi.spyOn(context.db, 'query').mockImplementationOnce(async statement => {
      await once(requests[0].socket.destroy(), 'close');
      return testContext.db.query(statement);
    });

    await once(requestStream(await insertTraveller()), 'error');

    await expect.poll(() => removeSubscriber, POLL_OPTIONS).toHaveBeenCalled();
  });
});
