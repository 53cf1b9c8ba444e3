import {describe, expect, it} from 'vitest';
import {sendTripReminders} from '../../src/modules/notifications/reminderService.js';
import {
  insertDeparture,
  insertShuttleFare,
  insertTour,
  insertTraveller,
} from '../support/factories.js';
import {buildPeriod, storeForecasts} from '../support/forecasts.js';
import {fetchNotifications, postVoyageDelay} from '../support/requests.js';
import {
  createBookingUnderReview,
  createCardPaidBooking,
} from '../support/scenarios.js';
import {testContext} from '../support/testContext.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

async function sendRemindersOn(date) {
  testContext.clock.setTime(`${date}T18:00:00+07:00`);
  await sendTripReminders(testContext);
}

async function fetchReminderTexts(traveller) {
  const notifications = await fetchNotifications(traveller);
  return notifications
    .filter(({kind}) => kind === 'trip_reminder')
    .map(({body}) => body);
}

const storeHighWavesFrom = validFrom =>
  storeForecasts(() => [buildPeriod({validFrom, waveMaxM: 2.8})]);

describe('reminders for a trip on 12 January', () => {
  it.each([
    [
      'id',
      'Kapal Gresik-Bawean, 12 Jan 09:00 WIB. Siapkan kartu identitas dan e-tiket.',
    ],
    [
      'en',
      'Ferry Gresik-Bawean, 12 Jan 09:00 WIB. Bring your ID and e-ticket.',
    ],
  ])(
    'sends one in language=%s the evening before, however often the job runs',
    async (language, expectedText) => {
      const {traveller} = await createCardPaidBooking({
        traveller: await insertTraveller({language}),
      });

      await Promise.all([
        sendRemindersOn('2027-01-11'),
        sendRemindersOn('2027-01-11'),
      ]);

      expect(await fetchReminderTexts(traveller)).toEqual([expectedText]);
    },
  );

  it('sends none two days before', async () => {
    const {traveller} = await createCardPaidBooking();

    await sendRemindersOn('2027-01-10');

    expect(await fetchReminderTexts(traveller)).toEqual([]);
  });

  it('sends none for an unconfirmed booking', async () => {
    const {traveller} = await createBookingUnderReview();

    await sendRemindersOn('2027-01-11');

    expect(await fetchReminderTexts(traveller)).toEqual([]);
  });

  it('sends none while the departure time is unknown', async () => {
    const {traveller, operator, departure} = await createCardPaidBooking();
    await postVoyageDelay(operator, departure);

    await sendRemindersOn('2027-01-11');

    expect(await fetchReminderTexts(traveller)).toEqual([]);
  });

  it('sends another after a delay to a later date', async () => {
    const {traveller, operator, departure} = await createCardPaidBooking();
    await sendRemindersOn('2027-01-11');
    await postVoyageDelay(operator, departure, {
      departAt: '2027-01-14T09:00:00+07:00',
    });

    await sendRemindersOn('2027-01-13');

    expect(await fetchReminderTexts(traveller)).toHaveLength(2);
  });

  it.each([
    ['id', 'hingga 2,8 m'],
    ['en', 'up to 2.8 m'],
  ])(
    'includes the wave warning for the crossing in language=%s',
    async (language, expectedText) => {
      const {traveller} = await createCardPaidBooking({
        traveller: await insertTraveller({language}),
      });
      await storeHighWavesFrom('2027-01-12T07:00:00+07:00');

      await sendRemindersOn('2027-01-11');

      expect(await fetchReminderTexts(traveller)).toEqual([
        expect.stringContaining(expectedText),
      ]);
    },
  );

  it.each([
    [
      'a ferry that arrives before the waves rise',
      'ferry',
      '2027-01-12T13:00:00+07:00',
    ],
    ['a flight', 'flight', '2027-01-12T07:00:00+07:00'],
  ])('includes no wave warning for %s', async (_, mode, wavesFrom) => {
    const {traveller} = await createCardPaidBooking({
      departure: await insertDeparture({mode}),
    });
    await storeHighWavesFrom(wavesFrom);

    await sendRemindersOn('2027-01-11');

    expect(await fetchReminderTexts(traveller)).toEqual([
      expect.not.stringContaining('Waves'),
    ]);
  });

  it("names a tour in the other language when the traveller's is empty", async () => {
    const tour = await insertTour({titleId: 'Jelajah Kastoba', titleEn: ''});
    const {traveller} = await createCardPaidBooking({tour});

    await sendRemindersOn('2027-01-11');

    expect(await fetchReminderTexts(traveller)).toEqual([
      expect.stringContaining('Jelajah Kastoba, 12 Jan.'),
    ]);
  });

  it("gives a shuttle's pickup time", async () => {
    const {traveller} = await createCardPaidBooking({
      shuttleFare: await insertShuttleFare({zone: 'Tambak'}),
      pickupAt: '2027-01-12T05:30:00+07:00',
    });

    await sendRemindersOn('2027-01-11');

    expect(await fetchReminderTexts(traveller)).toEqual([
      expect.stringContaining('Shuttle Tambak, 12 Jan 05:30 WIB'),
    ]);
  });
});
