import {describe, expect, it} from 'vitest';
import {deleteExpiredCredentials} from '../../src/modules/auth/sessionService.js';
import {insertTraveller} from '../support/factories.js';
import {requestAs} from '../support/requests.js';
import {startSecondInstance} from '../support/secondInstance.js';
import {requestCode, signInByCode} from '../support/signInRequests.js';
import {dumpDatabase} from '../support/storedData.js';
import {findFreePort, testContext} from '../support/testContext.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

const getProfileStatus = async session =>
  (await requestAs(session).get('/me')).status;

describe('sessions', () => {
  it('does not store the token', async () => {
    const {token} = await signInByCode('+6281255500142');

    expect(await dumpDatabase()).not.toContain(token);
  });

  it.each([
    [89, 200],
    [90, 401],
  ])(
    'answers a session unused for %i days with %i',
    async (dayCount, expectedStatus) => {
      const traveller = await insertTraveller();

      testContext.clock.advanceTime(dayCount, 'days');

      expect(await getProfileStatus(traveller)).toBe(expectedStatus);
    },
  );

  it('counts the 90 days from the last use', async () => {
    const traveller = await insertTraveller();
    testContext.clock.advanceTime(80, 'days');
    await requestAs(traveller).get('/me');

    testContext.clock.advanceTime(80, 'days');

    expect(await getProfileStatus(traveller)).toBe(200);
  });

  it('revokes only the session that signs out', async () => {
    const firstSession = await insertTraveller();
    const secondSession = await signInByCode(firstSession.phone);

    await requestAs(firstSession).post('/auth/sign-out');

    expect(await getProfileStatus(firstSession)).toBe(401);
    expect(await getProfileStatus(secondSession)).toBe(200);
  });

  it('serves a public operation to a caller with an invalid token', async () => {
    const response = await requestAs({token: 'revoked'}).get('/tours');

    expect(response.status).toBe(200);
  });

  it.each(['/me', '/health'])(
    'answers %s with 503 when the database is unreachable',
    async path => {
      const {token} = await insertTraveller();
      const {agent} = await startSecondInstance({
        databaseUrl: `postgres://127.0.0.1:${await findFreePort()}/unreachable`,
      });

      const response = await agent.get(path).auth(token, {type: 'bearer'});

      expect(response.body).toMatchObject({
        status: 503,
        code: 'service_unavailable',
      });
    },
  );
});

describe('deleteExpiredCredentials', () => {
  it('deletes only the expired sessions and codes', async () => {
    await insertTraveller();
    await requestCode('+6281255500142');
    testContext.clock.advanceTime(91, 'days');
    const activeTraveller = await insertTraveller();
    await requestCode('+6281255500143');

    await deleteExpiredCredentials(testContext);

    const sessions = await testContext.db.query(
      'SELECT profile_id FROM sessions',
    );
    const codes = await testContext.db.query('SELECT FROM sign_in_codes');
    expect(sessions.rows).toEqual([{profile_id: activeTraveller.id}]);
    expect(codes.rowCount).toBe(1);
  });
});
