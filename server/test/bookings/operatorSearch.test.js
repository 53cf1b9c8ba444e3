import sql from 'sql-template-tag';
import {describe, expect, it} from 'vitest';
import {selectIdsByName} from '../../src/modules/bookings/bookingSearchRepository.js';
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
import {testContext} from '../support/testContext.js';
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
    [{fullName: 'Muhammad Ali Fauzi'}, 'FAUZI muh'],
    [{fullName: 'Muhammad Ali Fauzi'}, 'muhammad f'],
    [{fullName: 'Moh.Ridwan Al-Hakim'}, 'ridwan hakim'],
    [{fullName: 'Moh Ridwan'}, 'Ridwan, Moh.'],
    [{fullName: 'Анна Иванова'}, 'иван анна'],
    [{fullName: 'محمد رضوان'}, 'رضو'],
    [{fullName: '欧阳小明'}, '欧阳小'],
    [{fullName: '남궁민수'}, '남궁민'],
    [{fullName: 'Venkatanarasimharajuvaripeta'}, 'venkatanarasimharajuvari'],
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

  it('omits a name that has only some of the words', async () => {
    const {operator} = await createUnpaidBooking({
      passengers: [buildPassenger({fullName: 'Siti Aminah'})],
    });

    expect(await searchBookings(operator, 'Siti Fatimah')).toEqual([]);
  });

  it.each(['%%%', 'S_ti', "'''", '{"a"}', 'a\\\\'])(
    'reads %s as text, not as a pattern',
    async query => {
      const {operator} = await createUnpaidBooking({
        passengers: [buildPassenger({fullName: 'Siti'})],
      });

      expect(await searchBookings(operator, query)).toEqual([]);
    },
  );
});

describe('selectIdsByName', () => {
  async function bookPassenger(fullName) {
    const {booking} = await createUnpaidBooking({
      passengers: [buildPassenger({fullName})],
    });
    return booking;
  }

  const advancePassengerSequence = passengerCount =>
    testContext.db.query(sql`
      SELECT setval(sequence_name, nextval(sequence_name) + ${passengerCount})
      FROM pg_get_serial_sequence('booking_passengers', 'sequence_number') AS sequence_name`);

  it('returns the newest matches up to the limit', async () => {
    await bookPassenger('Ahmad Basri');
    const second = await bookPassenger('Ahmad Fauzi');
    const third = await bookPassenger('Ridwan Ahmad');

    const matches = await selectIdsByName(testContext.db, 'Ahmad', 2);

    expect(matches).toEqual([{id: third.id}, {id: second.id}]);
  });

  it.each([10_000, 1_000_000])(
    'includes a match that is %i passengers older than the newest',
    async passengerCount => {
      const older = await bookPassenger('Ahmad Fauzi');
      await advancePassengerSequence(passengerCount);
      const newer = await bookPassenger('Ahmad Fauzi');

      const matches = await selectIdsByName(testContext.db, 'Ahmad Fauzi', 2);

      expect(matches).toEqual([{id: newer.id}, {id: older.id}]);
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
