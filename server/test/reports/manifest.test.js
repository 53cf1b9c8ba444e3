import {beforeEach, describe, expect, it} from 'vitest';
import {
  buildPassenger,
  insertDeparture,
  insertOperator,
} from '../support/factories.js';
import {
  postCheckIn,
  postOwnCancellation,
  readBody,
  requestAs,
} from '../support/requests.js';
import {
  createCardPaidBooking,
  createUnpaidBooking,
} from '../support/scenarios.js';
import {downloadSheets} from '../support/spreadsheets.js';
import {testContext} from '../support/testContext.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

const HEADER_ROW_COUNT = 5;

let operator;
let departure;

beforeEach(async () => {
  operator = await insertOperator({language: 'en'});
  departure = await insertDeparture();
});

const bookPassenger = (overrides, createBooking = createCardPaidBooking) =>
  createBooking({departure, passengers: [buildPassenger(overrides)]});

const fetchManifest = () =>
  readBody(requestAs(operator).get(`/voyages/${departure.voyageId}/manifest`));

async function downloadRows(requester = operator) {
  const [rows] = await downloadSheets(
    requestAs(requester).post(`/voyages/${departure.voyageId}/manifest-export`),
  );
  return rows;
}

describe('manifest', () => {
  it('lists passengers by name, with whole ID numbers', async () => {
    await bookPassenger({fullName: 'Sutinah', idNumber: '9171010101900001'});
    await bookPassenger(
      {fullName: "mas'ud", idNumber: '3525171205900003'},
      createUnpaidBooking,
    );

    const {items} = await fetchManifest();

    expect(items).toMatchObject([
      {
        fullName: "mas'ud",
        idNumber: '3525171205900003',
        bookingStatus: 'awaiting_payment',
      },
      {
        fullName: 'Sutinah',
        idNumber: '9171010101900001',
        bookingStatus: 'confirmed',
      },
    ]);
  });

  it('omits cancelled bookings and other voyages', async () => {
    const {traveller, booking} = await bookPassenger({}, createUnpaidBooking);
    await postOwnCancellation(traveller, booking);
    await createCardPaidBooking({departure: await insertDeparture()});

    expect(await fetchManifest()).toEqual({items: []});
  });

  it('checks a passenger in with the ticketCode of the list', async () => {
    await bookPassenger();
    const {items} = await fetchManifest();
    const checkedInAt = '2027-01-12T01:00:00.000Z';
    testContext.clock.setTime(checkedInAt);

    await postCheckIn(operator, {code: items[0].ticketCode});

    expect(await fetchManifest()).toMatchObject({items: [{checkedInAt}]});
  });
});

describe('manifest export', () => {
  it.each(['=1+1', '@SUM(A1)', 'Nur’aini <&> "Ani"', '007'])(
    'writes the name %s, the ID number and the phone as unchanged text',
    async fullName => {
      await bookPassenger({
        fullName,
        idNumber: '9171010101900001',
        phone: '+6281255500142',
      });

      const rows = await downloadRows();

      expect(rows[HEADER_ROW_COUNT].slice(0, 5)).toEqual([
        1,
        fullName,
        'National ID',
        '9171010101900001',
        '+6281255500142',
      ]);
    },
  );

  it('lists only passengers who have a ticket', async () => {
    await bookPassenger({}, createUnpaidBooking);

    expect(await downloadRows()).toHaveLength(HEADER_ROW_COUNT);
  });

  it("names the voyage in WIB and in the operator's language", async () => {
    const rows = await downloadRows(await insertOperator({language: 'id'}));

    expect(rows.slice(0, 3).map(([firstCell]) => firstCell)).toEqual([
      'Manifes penumpang',
      'Pelayaran Bahari · Bahari Lestari',
      'Kapal Gresik-Bawean · 2027-01-12 09:00 WIB',
    ]);
  });
});
