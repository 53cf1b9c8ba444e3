import {randomBytes} from 'node:crypto';
import {computeSha256} from '../../lib/hashing.js';
import {addTime, isBefore} from '../../lib/wibTime.js';
import {findOrInsertProfile} from '../profiles/profileRepository.js';
import {serializeProfile} from '../profiles/profileService.js';
import {
  deleteCodesExpiredBefore,
  deleteSession,
  deleteSessionsUnusedSince,
  findSessionProfile,
  insertSession,
  updateSessionLastUse,
} from './authRepository.js';
import {consumeSignInCode} from './signInCodeService.js';

const TOKEN_BYTE_COUNT = 32;
const SESSION_LIFETIME_DAYS = 90;
// A use is recorded at most this often, so that most requests write nothing.
const LAST_USE_RESOLUTION_MINUTES = 10;

const getSessionCutoff = now => addTime(now, -SESSION_LIFETIME_DAYS, 'days');

/** Starts a session and returns its token. Only the token's hash is stored. */
export async function createSession({db, clock}, profileId) {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await insertSession(db, {
    tokenHash: computeSha256(token),
    profileId,
    now: clock.getCurrentTime(),
  });
  return token;
}

/**
 * Exchanges a sign-in code for a session. A phone without a profile gets a new one.
 * @param {{phone: string, code: string, language?: 'id' | 'en'}} request
 */
export async function signIn(context, {language = 'id', ...credentials}) {
  const phone = await consumeSignInCode(context, credentials);
  const profile = await findOrInsertProfile(context.db, {phone, language});
  const token = await createSession(context, profile.id);
  return {token, profile: serializeProfile(context, profile)};
}

/** Returns the profile of a valid token and extends its session; otherwise returns null. */
export async function resumeSession({db, clock}, token) {
  const now = clock.getCurrentTime();
  const tokenHash = computeSha256(token);
  const profile = await findSessionProfile(
    db,
    tokenHash,
    getSessionCutoff(now),
  );
  if (
    profile &&
    isBefore(
      profile.lastUsedAt,
      addTime(now, -LAST_USE_RESOLUTION_MINUTES, 'minutes'),
    )
  ) {
    await updateSessionLastUse(db, tokenHash, now);
  }
  return profile;
}

/** Ends one session. */
export async function revokeSession({db}, token) {
  await deleteSession(db, computeSha256(token));
}

/** Deletes the sessions and sign-in codes that can no longer be used. */
export async function deleteExpiredCredentials({db, clock}) {
  const now = clock.getCurrentTime();
  await deleteSessionsUnusedSince(db, getSessionCutoff(now));
  await deleteCodesExpiredBefore(db, now);
}
