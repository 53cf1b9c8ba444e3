import {describe, expect, it} from 'vitest';
import {insertDeparture, insertOperator} from '../support/factories.js';
import {
  fetchBooking,
  fetchNotifications,
  postOwnCancellation,
  postVoyageCancellation,
  postVoyageDelay,
  readBody,
  requestAs,
} from '../support/requests.js';
import {createUnpaidBooking} from '../support/scenarios.js';
import {setUpTestServer} from '../support/testServer.js';
import {putVoyage, searchDepartures} from '../support/voyageRequests.js';

setUpTestServer();

const NEXT_DAY = {
  departAt: '2027-01-13T02:00:00.000Z',
  arriveAt: '2027-01-13T05:30:00.000Z',
};

const buildClasses = overrides => [
  {class: 'executive', fareIdr: 150_000, capacity: 100, ...overrides},
];

describe('PUT /voyages/:id', () => {
  it("changes the fare without changing an existing booking's price", async () => {
    const {operator, traveller, departure, booking} = await createUnpaidBooking(
      {pax: 2},
    );

    await putVoyage(operator, departure, {
      classes: buildClasses({fareIdr: 200_000}),
    });

    expect(await searchDepartures()).toMatchObject({
      items: [{fareIdr: 200_000}],
    });
    expect(await fetchBooking(traveller, booking)).toMatchObject({
      totalIdr: 305_000,
    });
  });

  it('accepts a capacity equal to seatsSold', async () => {
    const {operator, departure} = await createUnpaidBooking({pax: 3});

    await putVoyage(operator, departure, {
      classes: buildClasses({capacity: 3}),
    });

    expect(await searchDepartures()).toMatchObject({items: [{seatsLeft: 0}]});
  });

  it('refuses a capacity below seatsSold', async () => {
    const {operator, departure} = await createUnpaidBooking({pax: 3});

    const response = await putVoyage(operator, departure, {
      classes: buildClasses({capacity: 2}),
    });

    expect(response.body).toMatchObject({
      code: 'capacity_below_seats_sold',
      params: {seatsSold: 3},
    });
  });

  it('replaces a class that has no bookings', async () => {
    const departure = await insertDeparture({class: 'executive'});

    await putVoyage(await insertOperator(), departure, {
      classes: buildClasses({class: 'vip'}),
    });

    expect(await searchDepartures()).toMatchObject({
      items: [{class: 'vip', voyageId: departure.voyageId}],
    });
  });

  it('refuses to remove a class that has bookings', async () => {
    const {operator, departure} = await createUnpaidBooking();

    const response = await putVoyage(operator, departure, {
      classes: buildClasses({class: 'vip'}),
    });

    expect(response.body.code).toBe('class_has_bookings');
  });

  it('gives a class added to a delayed voyage the same status', async () => {
    const {operator, departure} = await createUnpaidBooking();
    await postVoyageDelay(operator, departure);

    await putVoyage(operator, departure, {
      classes: [...buildClasses(), ...buildClasses({class: 'vip'})],
    });

    expect(await searchDepartures()).toMatchObject({
      items: [{status: 'delayed'}, {status: 'delayed'}],
    });
  });

  it('moves serviceDate with departAt', async () => {
    const {operator, traveller, departure, booking} =
      await createUnpaidBooking();

    await putVoyage(operator, departure, NEXT_DAY);

    expect(await fetchBooking(traveller, booking)).toMatchObject({
      serviceDate: '2027-01-13',
    });
  });

  it.each([
    {departAt: '2027-01-12T01:00:00Z'},
    {arriveAt: '2027-01-12T07:00:00Z'},
    {mainlandTerminal: 'paciran'},
  ])('notifies travellers of %j', async changes => {
    const {operator, traveller, departure} = await createUnpaidBooking();

    await putVoyage(operator, departure, changes);

    expect(await fetchNotifications(traveller)).toMatchObject([
      {kind: 'voyage_rescheduled'},
    ]);
  });

  it('notifies nobody when the same time is written with another offset', async () => {
    const {operator, traveller, departure} = await createUnpaidBooking();

    await readBody(
      putVoyage(operator, departure, {departAt: '2027-01-12T09:00:00+07:00'}),
    );

    expect(await fetchNotifications(traveller)).toEqual([]);
  });

  it("refuses to move a voyage to the time of the vessel's other voyage", async () => {
    await insertDeparture(NEXT_DAY);

    const response = await putVoyage(
      await insertOperator(),
      await insertDeparture(),
      NEXT_DAY,
    );

    expect(response.body.code).toBe('duplicate_voyage');
  });

  it("changes the capacity of a voyage that shares its time with the vessel's delayed voyage", async () => {
    const operator = await insertOperator();
    const departure = await insertDeparture(NEXT_DAY);
    await readBody(
      postVoyageDelay(operator, await insertDeparture(), NEXT_DAY),
    );

    const response = await putVoyage(operator, departure, {
      ...NEXT_DAY,
      classes: buildClasses({capacity: 40}),
    });

    expect(response.body).toMatchObject({classes: [{capacity: 40}]});
  });

  it('refuses to edit a cancelled voyage', async () => {
    const {operator, departure} = await createUnpaidBooking();
    await postVoyageCancellation(operator, departure);

    const response = await putVoyage(operator, departure, NEXT_DAY);

    expect(response.body.code).toBe('voyage_not_editable');
  });
});

describe('DELETE /voyages/:id', () => {
  it('deletes a voyage without bookings', async () => {
    const departure = await insertDeparture();

    await requestAs(await insertOperator()).delete(
      `/voyages/${departure.voyageId}`,
    );

    expect(await searchDepartures()).toMatchObject({items: []});
  });

  it('refuses a voyage whose only booking is cancelled', async () => {
    const {operator, traveller, departure, booking} =
      await createUnpaidBooking();
    await readBody(postOwnCancellation(traveller, booking));

    const response = await requestAs(operator).delete(
      `/voyages/${departure.voyageId}`,
    );

    expect(response.body).toMatchObject({
      status: 409,
      code: 'voyage_has_bookings',
    });
  });
});
