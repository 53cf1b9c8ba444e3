import {randomInt} from 'node:crypto';
import {runTransaction} from '../../db/transaction.js';
import {InvalidRequestError} from '../../lib/errors.js';
import {computeHmac} from '../../lib/hashing.js';
import {requirePhone} from '../../lib/phone.js';
import {normalizeIdentifier} from '../../lib/text.js';
import {addTime} from '../../lib/wibTime.js';
import {getTranslator} from '../../localization/translator.js';
import {
  deleteSignInCodes,
  incrementFailedAttempts,
  insertSignInCode,
  lockUnexpiredCodes,
} from './authRepository.js';
import {RESEND_INTERVAL_SECONDS} from './signInLimiter.js';

const CODE_LENGTH = 6;
const CODE_LIFETIME_MINUTES = 5;
const MAX_FAILED_ATTEMPT_COUNT = 5;

const FAILURE_DETAILS = {
  code_expired: 'phone has no unexpired code',
  invalid_code: 'code does not match an unexpired code',
  too_many_attempts: `${MAX_FAILED_ATTEMPT_COUNT} failed attempts invalidated every code`,
};

const hashPhone = (config, phone) =>
  computeHmac(config.authSecret, `phone:${phone}`);
const hashCode = (config, phone, code) =>
  computeHmac(config.authSecret, `code:${phone}:${code}`);

/**
 * Sends a random code to a phone. Earlier codes stay valid, because an SMS can arrive late.
 * @param {{phone: string, ipAddress: string, language?: 'id' | 'en'}} request `phone` as typed.
 * @returns {Promise<{phone: string, resendAfterSeconds: number}>}
 */
export async function sendSignInCode(
  context,
  {phone: typedPhone, ipAddress, language = 'id'},
) {
  const {db, config, clock, smsGateway, signInLimiter} = context;
  const phone = requirePhone(typedPhone);
  const phoneHash = hashPhone(config, phone);

  await signInLimiter.runWithinLimits({phoneHash, ipAddress}, async () => {
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(
      CODE_LENGTH,
      '0',
    );
    const text = getTranslator(language)('signInCode', {
      code,
      minutes: CODE_LIFETIME_MINUTES,
    });
    // Send first: a failed request uses no quota, so it must leave no code to guess.
    await smsGateway.sendSms({
      phone,
      text,
      validityMinutes: CODE_LIFETIME_MINUTES,
    });
    await insertSignInCode(db, {
      phoneHash,
      codeHash: hashCode(config, phone, code),
      expiresAt: addTime(
        clock.getCurrentTime(),
        CODE_LIFETIME_MINUTES,
        'minutes',
      ),
    });
  });
  return {phone, resendAfterSeconds: RESEND_INTERVAL_SECONDS};
}

// Returns the failure instead of throwing it, so that the attempt is committed.
async function recordAttempt({db, config, clock}, phone, code) {
  const phoneHash = hashPhone(config, phone);
  const storedCodes = await lockUnexpiredCodes(
    db,
    phoneHash,
    clock.getCurrentTime(),
  );
  if (storedCodes.length === 0) {
    return 'code_expired';
  }
  const codeHash = hashCode(config, phone, code);
  if (storedCodes.some(stored => stored.codeHash === codeHash)) {
    await deleteSignInCodes(db, phoneHash);
    return null;
  }
  if (
    storedCodes.some(
      stored => stored.failedAttemptCount + 1 >= MAX_FAILED_ATTEMPT_COUNT,
    )
  ) {
    await deleteSignInCodes(db, phoneHash);
    return 'too_many_attempts';
  }
  await incrementFailedAttempts(db, phoneHash);
  return 'invalid_code';
}

/**
 * Verifies a code, and consumes every code of that phone.
 * @param {{phone: string, code: string}} credentials As typed.
 * @returns {Promise<string>} The verified phone, in E.164 format.
 */
export async function consumeSignInCode(context, credentials) {
  const phone = requirePhone(credentials.phone);
  const code = normalizeIdentifier(credentials.code);
  const failure = await runTransaction(context, transaction =>
    recordAttempt(transaction, phone, code),
  );
  if (failure) {
    throw new InvalidRequestError(failure, FAILURE_DETAILS[failure], {
      field: 'code',
    });
  }
  return phone;
}
