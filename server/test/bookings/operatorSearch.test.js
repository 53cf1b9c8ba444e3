import {describe, expect, it} from 'vitest';
import {
  buildPassenger,
  insertShuttleFare,
  insertTour,
  insertTraveller,
} from '../support/factories.js';
import {
  fetchItems,
  fetchPagedIds,
  postOperatorCancellation,
} from '../support/requests.js';
import {createUnpaidBooking} from '../support/scenarios.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

const searchBookings = (operator, query) =>
  fetchItems(operator, '/operator/bookings', {query});

describe('booking search', () => {
  it.each([
    ['as printed', reference => reference],
    [
      'in lower case with a space',
      reference => reference.toLowerCase().replace('-', ' '),
    ],
    ['without its prefix', reference => reference.slice(3)],
  ])('matches a reference %s', async (description, formatReference) => {
    const {operator, booking} = await createUnpaidBooking();
    await createUnpaidBooking();

    const results = await searchBookings(
      operator,
      formatReference(booking.bookingReference),
    );

    expect(results).toMatchObject([{id: booking.id}]);
  });

  it.each([
    [{fullName: "Mas'ud"}, 'Mas’ud'],
    [{fullName: 'Nur’aini'}, "nur'aini"],
    [{fullName: 'José Sutinah'}, 'jose sut'],
    [{phone: '+6281355500177'}, '0813-5550-0177'],
    [{phone: '+60123456789'}, '+60 12-345 6789'],
  ])('matches the passenger %j by %s', async (fields, query) => {
    const {operator, booking} = await createUnpaidBooking({
      passengers: [buildPassenger(fields)],
    });
    await createUnpaidBooking();

    expect(await searchBookings(operator, query)).toMatchObject([
      {id: booking.id},
    ]);
  });

  it("matches the account holder's phone", async () => {
    const traveller = await insertTraveller({phone: '+6281355500188'});
    const {operator, booking} = await createUnpaidBooking({traveller});

    expect(await searchBookings(operator, '081355500188')).toMatchObject([
      {id: booking.id},
    ]);
  });

  it.each(['%%%', 'S_ti'])(
    'reads %s as text, not as a pattern',
    async query => {
      const {operator} = await createUnpaidBooking({
        passengers: [buildPassenger({fullName: 'Siti'})],
      });

      expect(await searchBookings(operator, query)).toEqual([]);
    },
  );
});

describe('pickup list', () => {
  const date = '2027-01-12';

  it('has tours first, then shuttles by pickup time', async () => {
    const shuttleFare = await insertShuttleFare();
    const late = await createUnpaidBooking({
      shuttleFare,
      pickupAt: `${date}T23:30:00+07:00`,
    });
    const early = await createUnpaidBooking({
      shuttleFare,
      pickupAt: `${date}T00:30:00+07:00`,
    });
    const tour = await createUnpaidBooking({
      tour: await insertTour(),
      serviceDate: date,
    });

    const pages = await fetchPagedIds(tour.operator, '/operator/pickups', {
      date,
      limit: 2,
    });

    expect(pages).toEqual([
      [tour.booking.id, early.booking.id],
      [late.booking.id],
    ]);
  });

  it('omits ferries, other dates and cancelled bookings', async () => {
    const tour = await insertTour();
    await createUnpaidBooking();
    await createUnpaidBooking({tour, serviceDate: '2027-01-13'});
    const {operator, booking} = await createUnpaidBooking({
      tour,
      serviceDate: date,
    });
    await postOperatorCancellation(operator, booking);

    expect(await fetchItems(operator, '/operator/pickups', {date})).toEqual([]);
  });
});
