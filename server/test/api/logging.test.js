import {describe, expect, it, vi} from 'vitest';
import {createKannelGateway} from '../../src/gateways/kannelGateway.js';
import {signUrl} from '../../src/modules/files/signedUrls.js';
import {buildPassenger, insertOperator} from '../support/factories.js';
import {startHttpStub} from '../support/httpStub.js';
import {startSecondInstance} from '../support/secondInstance.js';
import {testContext} from '../support/testContext.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

describe('the log of a failed request', () => {
  it('holds no token, body or row values', async () => {
    const {agent, context, logLines} = await startSecondInstance();
    const {token, phone} = await insertOperator({phone: '+6281255500142'});
    // PostgreSQL quotes the phone in the detail of this unique violation.
    vi.spyOn(context.db, 'query').mockImplementation(() =>
      testContext.db.query('INSERT INTO profiles (phone) VALUES ($1)', [phone]),
    );

    await agent
      .post('/me/passengers')
      .auth(token, {type: 'bearer'})
      .send(buildPassenger({idNumber: '3525171205900003'}));

    expect(logLines).toEqual([expect.stringContaining('profiles_phone_key')]);
    expect(logLines[0]).not.toMatch(
      new RegExp(`${token}|81255500142|3525171205900003`),
    );
  });

  it('holds no URL signature', async () => {
    const {agent, context, logLines} = await startSecondInstance();
    const url = new URL(
      signUrl(context, '/exports/id/sales/2027-01-10/2027-01-10'),
    );
    vi.spyOn(context.db, 'query').mockRejectedValue(
      new Error('simulated failure'),
    );

    await agent.get(url.pathname + url.search);

    expect(logLines).toEqual([expect.stringContaining(url.pathname)]);
    expect(logLines[0]).not.toContain(url.searchParams.get('signature'));
  });

  it('holds no SMS text, phone or Kannel password', async () => {
    const {agent, context, logLines} = await startSecondInstance();
    const {baseUrl} = await startHttpStub({status: 403});
    context.smsGateway = createKannelGateway({
      baseUrl,
      password: 'kannel-secret',
    });

    await agent.post('/auth/request-code').send({phone: '+6281255500142'});

    expect(logLines).toEqual([
      expect.stringContaining('Kannel answered status=403'),
    ]);
    expect(logLines[0]).not.toMatch(/adalah|81255500142|kannel-secret/);
  });
});
