import {describe, expect, it} from 'vitest';
import {
  insertDeparture,
  insertOperator,
  insertShuttleFare,
  insertTour,
} from '../support/factories.js';
import {
  fetchBooking,
  postCheckIn,
  postVoyageCancellation,
  postVoyageDelay,
  readBody,
  requestAs,
} from '../support/requests.js';
import {createCardPaidBooking} from '../support/scenarios.js';
import {testContext} from '../support/testContext.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

const BOARDING_TIME = '2027-01-12T01:00:00.000Z';

/** Pays for a trip on 12 January and sets the clock to 08:00 WIB on that date. */
async function createTicketAtBoarding(options) {
  const scenario = await createCardPaidBooking(options);
  testContext.clock.setTime(BOARDING_TIME);
  return {...scenario, code: scenario.booking.ticket.code};
}

describe('GET /tickets/:id', () => {
  it('returns the code with its booking', async () => {
    const {traveller, booking} = await createCardPaidBooking();

    const {body} = await requestAs(traveller).get(
      `/tickets/${booking.ticket.id}`,
    );

    expect(body).toEqual({...booking.ticket, booking});
  });
});

describe('an accepted check-in', () => {
  it.each([
    ['departure', insertDeparture],
    ['tour', insertTour],
    ['shuttleFare', insertShuttleFare],
  ])('marks the booking of a %s as used', async (product, insertProduct) => {
    const {operator, code} = await createTicketAtBoarding({
      [product]: await insertProduct(),
    });

    const {body} = await postCheckIn(operator, {code});

    expect(body).toMatchObject({
      checkedInAt: BOARDING_TIME,
      booking: {status: 'used'},
    });
  });

  it('takes a code typed in lower case with a hyphen', async () => {
    const {operator, code} = await createTicketAtBoarding();
    const typedCode = `${code.slice(0, 5)}-${code.slice(5)}`.toLowerCase();

    const response = await postCheckIn(operator, {code: typedCode});

    expect(response.status).toBe(200);
  });

  it('takes a ticket of the selected voyage', async () => {
    const {operator, departure, code} = await createTicketAtBoarding();

    const response = await postCheckIn(operator, {
      code,
      voyageId: departure.voyageId,
    });

    expect(response.status).toBe(200);
  });

  it('takes a 07:00 flight at 06:15 WIB, which is the previous date in UTC', async () => {
    const departure = await insertDeparture({
      mode: 'flight',
      departAt: '2027-01-12T07:00:00+07:00',
    });
    const {operator, code} = await createTicketAtBoarding({departure});
    testContext.clock.setTime('2027-01-12T06:15:00+07:00');

    const response = await postCheckIn(operator, {code});

    expect(response.status).toBe(200);
  });

  it.each(['2027-01-14T09:00:00+07:00', undefined])(
    'takes a ticket on 14 January after a delay to departAt=%s',
    async departAt => {
      const {operator, departure, code} = await createTicketAtBoarding();
      await postVoyageDelay(operator, departure, {departAt});
      testContext.clock.setTime('2027-01-14T08:00:00+07:00');

      const response = await postCheckIn(operator, {code});

      expect(response.status).toBe(200);
    },
  );
});

describe('a refused check-in', () => {
  it.each(['ZZZZZZZZZZ', 'LB-4F7K2Q', 'WIFI:S:Pelabuhan;;'])(
    'returns ticket_not_found for %s',
    async code => {
      const {body} = await postCheckIn(await insertOperator(), {code});

      expect(body).toMatchObject({status: 404, code: 'ticket_not_found'});
    },
  );

  it('returns booking_cancelled for a used ticket of a cancelled voyage', async () => {
    const {operator, departure, code} = await createTicketAtBoarding();
    await readBody(postCheckIn(operator, {code}));
    await postVoyageCancellation(operator, departure);

    const {body} = await postCheckIn(operator, {code});

    expect(body.code).toBe('booking_cancelled');
  });

  it.each(['minutes', 'days'])(
    'returns already_checked_in with the first time, 2 %s later',
    async unit => {
      const {operator, code} = await createTicketAtBoarding();
      await postCheckIn(operator, {code});
      testContext.clock.advanceTime(2, unit);

      const {body} = await postCheckIn(operator, {code});

      expect(body).toMatchObject({
        code: 'already_checked_in',
        params: {ticket: {checkedInAt: BOARDING_TIME}},
      });
    },
  );

  it.each(['2027-01-11T23:59:59+07:00', '2027-01-13T00:00:00+07:00'])(
    'returns not_valid_today, before voyage_mismatch, at %s',
    async now => {
      const {operator, code} = await createTicketAtBoarding();
      const {voyageId} = await insertDeparture();
      testContext.clock.setTime(now);

      const {body} = await postCheckIn(operator, {code, voyageId});

      expect(body.code).toBe('not_valid_today');
    },
  );

  it.each([
    ['departure', insertDeparture],
    ['tour', insertTour],
  ])(
    'returns voyage_mismatch for another %s and leaves the ticket unused',
    async (product, insertProduct) => {
      const {traveller, operator, booking, code} = await createTicketAtBoarding(
        {[product]: await insertProduct()},
      );
      const {voyageId} = await insertDeparture();

      const {body} = await postCheckIn(operator, {code, voyageId});

      expect(body.code).toBe('voyage_mismatch');
      expect(await fetchBooking(traveller, booking)).toEqual(booking);
    },
  );
});

describe('a repeated scanId', () => {
  it('returns the first success', async () => {
    const {operator, code} = await createTicketAtBoarding();
    const ticket = await readBody(
      postCheckIn(operator, {code, scanId: 'scan-1'}),
    );
    testContext.clock.advanceTime(20, 'seconds');

    const {body} = await postCheckIn(operator, {code, scanId: 'scan-1'});

    expect(body).toEqual(ticket);
  });

  it('returns the first refusal', async () => {
    const {operator, booking} = await createCardPaidBooking();
    const scan = {code: booking.ticket.code, scanId: 'scan-1'};
    await postCheckIn(operator, scan);
    testContext.clock.setTime(BOARDING_TIME);

    const {body} = await postCheckIn(operator, scan);

    expect(body.code).toBe('not_valid_today');
  });
});
