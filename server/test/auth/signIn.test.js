import {describe, expect, it} from 'vitest';
import {insertTraveller} from '../support/factories.js';
import {requestAs} from '../support/requests.js';
import {startSecondInstance} from '../support/secondInstance.js';
import {
  advanceRateLimitTime,
  postCodeRequest,
  postVerification,
  requestCode,
  signInByCode,
} from '../support/signInRequests.js';
import {dumpDatabase} from '../support/storedData.js';
import {testContext} from '../support/testContext.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

const PHONE = '+6281255500142';
// Seven digits never match a code.
const WRONG_CODE = '0000000';

const postWrongCodes = count =>
  Promise.all(
    Array.from({length: count}, () => postVerification(PHONE, WRONG_CODE)),
  );

async function requestTwoCodes() {
  const firstCode = await requestCode(PHONE);
  await advanceRateLimitTime(60);
  return [firstCode, await requestCode(PHONE)];
}

describe('POST /auth/request-code', () => {
  it.each([
    ['0812-5550-0142', PHONE],
    ['+62 0812 5550 0142', PHONE],
    ['6281255500142', PHONE],
    ['812 5550 0142', PHONE],
    ['0062 812 5550 0142', PHONE],
    ['(+62) 812.5550.0142', PHONE],
    ['\u202a+62\u00a0812\u20115550\u20110142\u202c', PHONE],
    ['+60 12-345 6789', '+60123456789'],
    ['0065 8123 4567', '+6581234567'],
  ])('sends the code for %j to %s', async (typedPhone, expectedPhone) => {
    const response = await postCodeRequest(typedPhone);

    expect(response.body.phone).toBe(expectedPhone);
    expect(testContext.smsGateway.messages).toMatchObject([
      {phone: expectedPhone},
    ]);
  });

  it.each(['', '0812', '031 3981234', 'call 081255500142'])(
    'returns invalid_phone for %j',
    async typedPhone => {
      const response = await postCodeRequest(typedPhone);

      expect(response.body).toMatchObject({status: 400, code: 'invalid_phone'});
    },
  );

  it.each([
    [undefined, /^\d{6} adalah kode Layar Bawean/],
    ['en', /^\d{6} is your Layar Bawean code/],
  ])('writes the SMS for language=%s', async (language, expectedText) => {
    await postCodeRequest(PHONE, {language});

    expect(testContext.smsGateway.messages[0].text).toMatch(expectedText);
  });

  it('stores neither the code, the phone nor the IP address', async () => {
    const code = await requestCode(PHONE);

    expect(await dumpDatabase()).not.toMatch(
      new RegExp(`"${code}"|81255500142|127\\.0\\.0\\.1`),
    );
  });

  it('keys the stored code with AUTH_SECRET', async () => {
    const code = await requestCode(PHONE);
    const {agent} = await startSecondInstance({authSecret: 'another-secret'});

    const response = await agent
      .post('/auth/verify')
      .send({phone: PHONE, code});

    expect(response.status).toBe(400);
  });
});

describe('POST /auth/verify', () => {
  it('creates a traveller profile without a name for a new phone', async () => {
    const session = await signInByCode('0812-5550-0142', {language: 'en'});

    const response = await requestAs(session).get('/me');

    expect(response.body).toMatchObject({
      phone: PHONE,
      name: '',
      role: 'traveller',
      language: 'en',
    });
  });

  it('returns the existing profile of a known phone', async () => {
    const traveller = await insertTraveller({phone: PHONE, name: 'Sutinah'});

    const {profile} = await signInByCode(PHONE);

    expect(profile).toMatchObject({id: traveller.id, name: 'Sutinah'});
  });

  it('accepts a code typed with spaces', async () => {
    const code = await requestCode(PHONE);

    const response = await postVerification(
      PHONE,
      ` ${code.slice(0, 3)} ${code.slice(3)} `,
    );

    expect(response.status).toBe(200);
  });

  it("refuses another phone's code", async () => {
    const code = await requestCode('+6281255500199');

    const response = await postVerification(PHONE, code);

    expect(response.status).toBe(400);
  });

  it.each([
    [299, 200],
    [300, 400],
  ])(
    'answers a code that is %i s old with %i',
    async (ageSeconds, expectedStatus) => {
      const code = await requestCode(PHONE);
      testContext.clock.advanceTime(ageSeconds, 'seconds');

      const response = await postVerification(PHONE, code);

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('accepts an earlier code after a newer one was sent', async () => {
    const [firstCode] = await requestTwoCodes();

    const response = await postVerification(PHONE, firstCode);

    expect(response.status).toBe(200);
  });

  it('consumes every code of the phone on success', async () => {
    const [firstCode, secondCode] = await requestTwoCodes();
    await postVerification(PHONE, firstCode);

    const response = await postVerification(PHONE, secondCode);

    expect(response.body.code).toBe('code_expired');
  });

  it('accepts one of two concurrent uses of a code', async () => {
    const code = await requestCode(PHONE);

    const responses = await Promise.all([
      postVerification(PHONE, code),
      postVerification(PHONE, code),
    ]);

    expect(responses.map(({status}) => status).sort()).toEqual([200, 400]);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])(
    'answers the correct code after %i wrong attempts with %i',
    async (attemptCount, expectedStatus) => {
      const [, code] = await requestTwoCodes();
      await postWrongCodes(attemptCount);

      const response = await postVerification(PHONE, code);

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('compares only five of 20 concurrent wrong attempts', async () => {
    await requestTwoCodes();

    const responses = await postWrongCodes(20);

    expect(responses.map(({body}) => body.code).sort()).toEqual([
      ...Array(15).fill('code_expired'),
      ...Array(4).fill('invalid_code'),
      'too_many_attempts',
    ]);
  });
});
