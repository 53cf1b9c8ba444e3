import {describe, expect, it} from 'vitest';
import {
  buildPassenger,
  insertDeparture,
  insertTraveller,
} from '../support/factories.js';
import {
  getSeatsLeft,
  postCheckIn,
  postVoyageCancellation,
  readBody,
  requestAs,
  requestAsGuest,
} from '../support/requests.js';
import {
  createCardPaidBooking,
  createUnpaidBooking,
} from '../support/scenarios.js';
import {getLastSentCode, signInByCode} from '../support/signInRequests.js';
import {testContext} from '../support/testContext.js';
import {runQueuedJobs, setUpTestServer} from '../support/testServer.js';

setUpTestServer();

describe('POST /me/deletion', () => {
  const requestDeletion = traveller =>
    readBody(requestAs(traveller).post('/me/deletion'));

  it('revokes the sessions on other phones', async () => {
    const traveller = await insertTraveller();
    const otherSession = await signInByCode(traveller.phone);

    await requestDeletion(traveller);

    expect(await requestAs(otherSession).get('/me')).toMatchObject({
      status: 401,
    });
  });

  it('releases the seats of unpaid bookings', async () => {
    const departure = await insertDeparture({capacity: 10});
    const {traveller} = await createUnpaidBooking({departure});

    await requestDeletion(traveller);

    expect(await getSeatsLeft(departure)).toBe(10);
  });

  it('keeps a paid ticket valid', async () => {
    const {traveller, operator, departure, booking} =
      await createCardPaidBooking();
    await requestDeletion(traveller);
    testContext.clock.setTime(departure.departAt);

    const response = await postCheckIn(operator, {code: booking.ticket.code});

    expect(response.status).toBe(200);
  });

  it("still sends a cancellation to the booking's contact phone", async () => {
    const passengers = [buildPassenger({phone: '+6281255500199'})];
    const {traveller, operator, departure} = await createCardPaidBooking({
      passengers,
    });
    await requestDeletion(traveller);

    await postVoyageCancellation(operator, departure);
    await runQueuedJobs();

    expect(testContext.smsGateway.messages).toMatchObject([
      {phone: '+6281255500199'},
    ]);
  });

  it('gives the same phone a new, empty profile', async () => {
    const {traveller} = await createCardPaidBooking();
    await requestDeletion(traveller);

    const session = await signInByCode(traveller.phone);

    expect(session.profile.name).toBe('');
    expect(await readBody(requestAs(session).get('/bookings'))).toMatchObject({
      items: [],
    });
  });
});

describe('web pages', () => {
  const PHONE = '+6281255500142';
  const submitForm = fields =>
    requestAsGuest().post('/account-deletion').type('form').send(fields);

  it.each([
    ['/privacy', /Kebijakan privasi.*Privacy policy/],
    ['/account-deletion', /Hapus akun.*Delete your account/],
  ])('serves %s in both languages', async (path, expectedHeading) => {
    const response = await requestAsGuest().get(path);

    expect(response).toMatchObject({
      type: 'text/html',
      text: expect.stringMatching(expectedHeading),
    });
  });

  it('deletes the account after the code is verified', async () => {
    const traveller = await insertTraveller({phone: PHONE});
    await submitForm({phone: '0812-5550-0142'});

    await submitForm({phone: PHONE, code: getLastSentCode()});

    expect(await requestAs(traveller).get('/me')).toMatchObject({status: 401});
  });

  it.each(['', '0000000'])(
    'keeps the account after the wrong code %j',
    async code => {
      const traveller = await insertTraveller({phone: PHONE});
      await submitForm({phone: PHONE});

      const response = await submitForm({phone: PHONE, code});

      expect(response.text).toContain('That code is wrong');
      expect(await requestAs(traveller).get('/me')).toMatchObject({
        status: 200,
      });
    },
  );

  it('confirms the request of a phone that has no account', async () => {
    await submitForm({phone: PHONE});

    const response = await submitForm({phone: PHONE, code: getLastSentCode()});

    expect(response.text).toContain('Request received');
  });

  it('still offers the code field after a double tap on Send code', async () => {
    await submitForm({phone: PHONE});

    const response = await submitForm({phone: PHONE});

    expect(response).toMatchObject({
      status: 429,
      text: expect.stringContaining('name="code"'),
    });
  });

  it('keeps an invalid phone in the field, escaped', async () => {
    const response = await submitForm({phone: '"><b>0812'});

    expect(response.text).toContain('value="&quot;&gt;&lt;b&gt;0812"');
  });
});
