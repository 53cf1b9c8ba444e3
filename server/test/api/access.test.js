import {describe, expect, it} from 'vitest';
import {insertOperator, insertTraveller} from '../support/factories.js';
import {setUpTestServer} from '../support/testServer.js';
import {insertFixtures} from './operationFixtures.js';
import {listSamples, OPERATIONS, sendSample} from './operations.js';

setUpTestServer();

// `traveller` owns every resource. The permitted caller is last, because its call changes them.
const EXPECTED_RESULTS = {
  anyone: {guest: 'ok'},
  traveller: {guest: 401, otherTraveller: 'ok'},
  owner: {guest: 401, otherTraveller: 404, traveller: 'ok'},
  operator: {guest: 401, otherTraveller: 403, traveller: 403, operator: 'ok'},
  signedUrl: {guest: 401, otherTraveller: 401, traveller: 401, operator: 401},
};

it('has a sample for every operation in openapi.yaml', () => {
  const samples = listSamples(...Object.keys(EXPECTED_RESULTS));

  expect(samples.map(({operationId}) => operationId).sort()).toEqual(
    Object.keys(OPERATIONS).sort(),
  );
});

describe.each(Object.entries(EXPECTED_RESULTS))(
  'access=%s gives %j',
  (groupName, expectedResults) => {
    it.each(listSamples(groupName))('$operationId', async sample => {
      const users = {
        traveller: await insertTraveller(),
        otherTraveller: await insertTraveller(),
        operator: await insertOperator(),
      };
      const request = await insertFixtures(sample, users);

      const results = {};
      for (const callerName of Object.keys(expectedResults)) {
        const response = await sendSample(users[callerName], request);
        results[callerName] = response.ok ? 'ok' : response.status;
      }

      expect(results).toEqual(expectedResults);
    });
  },
);
