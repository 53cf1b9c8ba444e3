import {readBody, requestAsGuest} from './requests.js';
import {testContext} from './testContext.js';

export const postCodeRequest = (phone, fields) =>
  requestAsGuest()
    .post('/auth/request-code')
    .send({phone, ...fields});

export const postVerification = (phone, code, fields) =>
  requestAsGuest()
    .post('/auth/verify')
    .send({phone, code, ...fields});

export const getLastSentCode = () =>
  testContext.smsGateway.messages.at(-1).text.match(/\b\d{6}\b/)[0];

export async function requestCode(phone) {
  await readBody(postCodeRequest(phone));
  return getLastSentCode();
}

/** Returns `{token, profile}`. */
export async function signInByCode(phone, fields) {
  return readBody(postVerification(phone, await requestCode(phone), fields));
}

/** The rate limiter reads the system clock, so this moves its stored windows instead. */
export async function advanceRateLimitTime(seconds) {
  await testContext.db.query('UPDATE rate_limits SET expire = expire - $1', [
    seconds * 1000,
  ]);
}
