import {describe, expect, it} from 'vitest';
import {
  buildImage,
  insertOperator,
  insertTraveller,
} from '../support/factories.js';
import {postProfilePhoto} from '../support/fileRequests.js';
import {requestAs} from '../support/requests.js';
import {listUploadedFiles} from '../support/storedData.js';
import {setUpTestServer} from '../support/testServer.js';
import {insertFixtures} from './operationFixtures.js';
import {listSamples, sendSample} from './operations.js';

setUpTestServer();

const INVALID_VALUES = [
  'a\0b',
  2 ** 63,
  -1,
  null,
  {},
  ' ',
  '2027-02-31',
  '2027-02-31T00:00:00Z',
];
const UUID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';

/** Yields copies of `container` in which one value, at any depth, is invalid. */
function* generateMutations(container) {
  for (const [key, value] of Object.entries(container)) {
    const replacements =
      typeof value === 'object'
        ? [...generateMutations(value), undefined]
        : INVALID_VALUES;
    for (const replacement of replacements) {
      yield Object.assign(structuredClone(container), {[key]: replacement});
    }
  }
}

const SAMPLES = listSamples('anyone', 'traveller', 'owner', 'operator');

describe('no invalid field gives a 5xx', () => {
  it.each(SAMPLES.filter(({id, query, body}) => id || query || body))(
    '$operationId',
    async sample => {
      const operator = await insertOperator();
      const {operationId, bodyType, fileField, ...input} = await insertFixtures(
        sample,
        {traveller: operator, operator},
      );

      const failedInputs = [];
      for (const mutation of generateMutations(input)) {
        const response = await sendSample(operator, {
          operationId,
          bodyType,
          fileField,
          ...mutation,
        });
        if (response.serverError) {
          failedInputs.push(mutation);
        }
      }

      expect(failedInputs).toEqual([]);
    },
  );
});

describe('a cursor that the server did not issue is refused', () => {
  const cursors = [
    'garbage',
    `2027-02-31T00:00:00.000Z ${UUID}`,
    '2027-01-10T00:00:00.000Z 1',
  ].map(text => Buffer.from(text).toString('base64url'));

  it.each(SAMPLES.filter(({query}) => query?.limit))(
    '$operationId',
    async sample => {
      const operator = await insertOperator();
      const request = await insertFixtures(sample, {
        traveller: operator,
        operator,
      });

      const responses = await Promise.all(
        cursors.map(cursor =>
          sendSample(operator, {...request, query: {...request.query, cursor}}),
        ),
      );

      expect(responses.map(({body}) => body)).toMatchObject(
        cursors.map(() => ({status: 400, params: {field: 'cursor'}})),
      );
    },
  );
});

describe('malformed URL', () => {
  it.each([
    ['/bookings/%E0%A4%A', 400],
    ['/operator/bookings?query=%E0%A4%A%00', 400],
    ['/voyages?date=2027-02-31', 400],
    ['/voyages?date=2027-01-12&date=2027-01-13', 400],
    ['/photos/..%2Freceipts/full', 400],
    ['/%', 404],
    ['/checkin', 405],
  ])('answers GET %s with a %i problem', async (url, status) => {
    const response = await requestAs(await insertOperator()).get(url);

    expect(response).toMatchObject({
      type: 'application/problem+json',
      body: {status},
    });
  });
});

describe('malformed JSON body', () => {
  const patchProfile = async (text, headers = {}) =>
    requestAs(await insertTraveller())
      .patch('/me')
      .type('json')
      .set(headers)
      .send(text);

  it.each([
    ['truncated', '{"name": "Si'],
    ['null', 'null'],
    [
      'nested 20,000 deep',
      `{"name": ${'['.repeat(20_000)}${']'.repeat(20_000)}}`,
    ],
    ['with a NUL character', '{"name": "Si\\u0000ti"}'],
    ['with an unpaired surrogate', '{"name": "Siti \\ud83d"}'],
  ])('returns invalid_request for JSON %s', async (_, text) => {
    const response = await patchProfile(text);

    expect(response.body).toMatchObject({status: 400, code: 'invalid_request'});
  });

  it.each([
    [{'Content-Type': 'text/plain'}, 415],
    [{'Content-Type': ';;'}, 415],
    [{'Content-Type': 'application/json; charset=latin1'}, 415],
    [{'Content-Encoding': 'gzip'}, 400],
  ])('answers the wrong header %j with %i', async (headers, status) => {
    const response = await patchProfile('{"name": "Siti"}', headers);

    expect(response.body).toMatchObject({status});
  });
});

describe('malformed upload', () => {
  const PART_HEADER = '--edge\r\nContent-Disposition: form-data; name="photo"';
  const FORM_TYPE = 'multipart/form-data; boundary=edge';

  it.each([
    [
      'a truncated form',
      FORM_TYPE,
      `${PART_HEADER}; filename="a.jpg"\r\n\r\nabc`,
      400,
    ],
    [
      'a text field as the file',
      FORM_TYPE,
      `${PART_HEADER}\r\n\r\nabc\r\n--edge--\r\n`,
      400,
    ],
    ['a form without parts', FORM_TYPE, '--edge--\r\n', 400],
    ['a form without a boundary', 'multipart/form-data', 'abc', 400],
    ['JSON', 'application/json', '{"photo": "abc"}', 415],
  ])('refuses %s', async (_, contentType, text, status) => {
    const response = await requestAs(await insertTraveller())
      .post('/me/photo')
      .type(contentType)
      .send(text);

    expect(response.body).toMatchObject({status});
  });

  it.each(['jpeg', 'png', 'webp'])(
    'refuses a truncated %s and stores nothing',
    async format => {
      const imageBytes = await buildImage({format});

      const response = await postProfilePhoto(
        await insertTraveller(),
        imageBytes.subarray(0, imageBytes.length / 2),
      );

      expect(response.body).toMatchObject({
        status: 400,
        code: 'image_unreadable',
      });
      expect(await listUploadedFiles()).toEqual([]);
    },
  );
});
