import {readFileSync} from 'node:fs';
import YAML from 'yaml';
import {buildImage} from '../support/factories.js';
import {requestAs, requestAsGuest} from '../support/requests.js';
import {OPERATION_SAMPLES} from './operationSamples.js';

export const API_SPEC = YAML.parse(
  readFileSync(new URL('../../openapi.yaml', import.meta.url), 'utf8'),
);

/** `{method, path}` by operationId. */
export const OPERATIONS = Object.fromEntries(
  Object.entries(API_SPEC.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, {operationId}]) => [
      operationId,
      {method, path},
    ]),
  ),
);

/** Lists the samples of the given groups of OPERATION_SAMPLES, each with its `operationId`. */
export const listSamples = (...groupNames) =>
  groupNames.flatMap(groupName =>
    Object.entries(OPERATION_SAMPLES[groupName]).map(
      ([operationId, sample]) => ({operationId, ...sample}),
    ),
  );

/** Sends a sample whose fixtures are inserted. `user` is undefined for a guest. */
export async function sendSample(user, sample) {
  const {
    operationId,
    id,
    params,
    query = {},
    body,
    bodyType = 'json',
    fileField,
  } = sample;
  const {method, path} = OPERATIONS[operationId];
  const url = path.replace(/{(\w+)}/g, (_, name) =>
    encodeURIComponent({id, ...params}[name]),
  );
  const agent = user ? requestAs(user) : requestAsGuest();
  const request = agent[method](url)
    .query(query)
    .set('Idempotency-Key', 'checkout-1');
  if (fileField) {
    return request.attach(fileField, await buildImage(), 'image.jpg');
  }
  return body ? request.type(bodyType).send(body) : request;
}
