import {describe, expect, it, vi} from 'vitest';
import {UnavailableError} from '../../src/lib/errors.js';
import {readBody} from '../support/requests.js';
import {startSecondInstance} from '../support/secondInstance.js';
import {
  advanceRateLimitTime,
  postCodeRequest,
  requestCode,
} from '../support/signInRequests.js';
import {testContext} from '../support/testContext.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

const PHONE = '+6281255500142';

const buildPhones = count =>
  Array.from({length: count}, (_, index) => `+62${81_255_520_000 + index}`);

const freezeSystemTime = () =>
  vi.spyOn(Date, 'now').mockReturnValue(Date.now());

async function requestCodes({codeCount, intervalSeconds}) {
  for (let index = 0; index < codeCount; index++) {
    await advanceRateLimitTime(intervalSeconds);
    await requestCode(PHONE);
  }
}

const postCodeRequestFrom = (agent, ipAddress, phone) =>
  agent
    .post('/auth/request-code')
    .set('X-Forwarded-For', ipAddress)
    .send({phone});

describe('limits per phone', () => {
  it.each([
    {codeCount: 1, intervalSeconds: 0, expectedWaitSeconds: 60},
    {codeCount: 5, intervalSeconds: 60, expectedWaitSeconds: 3_600 - 4 * 60},
    {
      codeCount: 10,
      intervalSeconds: 3_600,
      expectedWaitSeconds: 86_400 - 9 * 3_600,
    },
  ])(
    'returns 429 with Retry-After=$expectedWaitSeconds after $codeCount codes $intervalSeconds s apart',
    async ({expectedWaitSeconds, ...requests}) => {
      freezeSystemTime();
      await requestCodes(requests);

      const response = await postCodeRequest(PHONE);

      expect(response.body).toMatchObject({status: 429, code: 'rate_limited'});
      expect(response.get('Retry-After')).toBe(String(expectedWaitSeconds));
    },
  );

  it('sends one SMS for concurrent requests with different spellings of a phone', async () => {
    await Promise.all(
      [PHONE, '0812-5550-0142', '6281255500142'].map(phone =>
        postCodeRequest(phone),
      ),
    );

    expect(testContext.smsGateway.messages).toHaveLength(1);
  });

  it('does not count refused requests', async () => {
    await Promise.all(Array.from({length: 12}, () => postCodeRequest(PHONE)));
    await advanceRateLimitTime(60);

    const response = await postCodeRequest(PHONE);

    expect(response.status).toBe(200);
  });

  it('allows an immediate retry after the SMS gateway failed', async () => {
    vi.spyOn(testContext.smsGateway, 'sendSms').mockRejectedValueOnce(
      new UnavailableError('sms_unavailable', 'simulated outage'),
    );
    await postCodeRequest(PHONE).expect(503);

    const response = await postCodeRequest(PHONE);

    expect(response.status).toBe(200);
  });

  it('shares its counters between instances', async () => {
    await requestCode(PHONE);
    const {agent} = await startSecondInstance();

    const response = await agent
      .post('/auth/request-code')
      .send({phone: PHONE});

    expect(response.status).toBe(429);
  });
});

describe('limit per IP address', () => {
  it('refuses code 101 in an hour, whatever an untrusted X-Forwarded-For says', async () => {
    freezeSystemTime();
    await Promise.all(buildPhones(100).map(requestCode));

    const response = await postCodeRequest(PHONE).set(
      'X-Forwarded-For',
      '192.0.2.2',
    );

    expect(response.status).toBe(429);
    expect(response.get('Retry-After')).toBe('3600');
  });

  it('counts the clients of a trusted proxy separately', async () => {
    const {agent} = await startSecondInstance({trustProxyHops: 1});
    await Promise.all(
      buildPhones(100).map(phone =>
        readBody(postCodeRequestFrom(agent, '192.0.2.1', phone)),
      ),
    );

    const response = await postCodeRequestFrom(agent, '192.0.2.2', PHONE);

    expect(response.status).toBe(200);
  });
});

describe('SMS_DAILY_LIMIT', () => {
  async function exhaustDailyLimit() {
    const instance = await startSecondInstance({smsDailyLimit: 2});
    await Promise.all(buildPhones(2).map(requestCode));
    return instance;
  }

  it('refuses every phone once the limit is reached', async () => {
    freezeSystemTime();
    const {agent} = await exhaustDailyLimit();

    const response = await agent
      .post('/auth/request-code')
      .send({phone: PHONE});

    expect(response.status).toBe(429);
    expect(response.get('Retry-After')).toBe('86400');
  });

  it('logs the refusal, because nobody can sign in', async () => {
    const {agent, logLines} = await exhaustDailyLimit();

    await agent.post('/auth/request-code').send({phone: PHONE});

    expect(logLines.join('')).toContain('scope=total');
  });
});
