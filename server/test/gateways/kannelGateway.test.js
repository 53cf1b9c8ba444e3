import {describe, expect, it} from 'vitest';
import {createKannelGateway} from '../../src/gateways/kannelGateway.js';
import {startHttpServer, startHttpStub} from '../support/httpStub.js';

const sendSms = (options, text = '123456 is your code') =>
  createKannelGateway({
    username: 'layar',
    password: 'p&ss word',
    sender: 'LayarBawean',
    ...options,
  }).sendSms({
    phone: '+6281255500142',
    text,
    validityMinutes: 5,
  });

async function captureRequest(text) {
  const {baseUrl, requests} = await startHttpStub({status: 202});
  await sendSms({baseUrl}, text);
  const {pathname, searchParams} = new URL(requests[0].url, baseUrl);
  return {pathname, ...Object.fromEntries(searchParams)};
}

describe('Kannel gateway', () => {
  it('encodes the message in the sendsms query', async () => {
    expect(await captureRequest('Tiket & refund +100%')).toEqual({
      pathname: '/cgi-bin/sendsms',
      username: 'layar',
      password: 'p&ss word',
      from: 'LayarBawean',
      to: '+6281255500142',
      text: 'Tiket & refund +100%',
      charset: 'UTF-8',
      coding: '0',
      validity: '5',
    });
  });

  it('selects UCS-2 for text outside ASCII', async () => {
    expect(await captureRequest('Nur’aini')).toMatchObject({coding: '2'});
  });

  it.each([200, 400, 403, 503])(
    'rejects with sms_unavailable for status=%i',
    async status => {
      const {baseUrl} = await startHttpStub({status});

      await expect(sendSms({baseUrl})).rejects.toMatchObject({
        status: 503,
        code: 'sms_unavailable',
      });
    },
  );

  it('times out with a message that holds no part of the query', async () => {
    const {baseUrl} = await startHttpServer(() => {});

    await expect(sendSms({baseUrl, timeoutMs: 20})).rejects.toMatchObject({
      code: 'sms_unavailable',
      message: 'Kannel request failed: TimeoutError',
    });
  });
});
