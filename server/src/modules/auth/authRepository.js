import sql from 'sql-template-tag';
import {prepareStatement, queryRow, queryRows} from '../../db/query.js';

export function insertSignInCode(db, {phoneHash, codeHash, expiresAt}) {
  return queryRows(
    db,
    sql`
      INSERT INTO sign_in_codes (phone_hash, code_hash, expires_at)
      VALUES (${phoneHash}, ${codeHash}, ${expiresAt})`,
  );
}

export function lockUnexpiredCodes(db, phoneHash, now) {
  return queryRows(
    db,
    sql`
      SELECT code_hash, failed_attempt_count FROM sign_in_codes
      WHERE phone_hash = ${phoneHash} AND expires_at > ${now}
      ORDER BY id FOR NO KEY UPDATE`,
  );
}

export function incrementFailedAttempts(db, phoneHash) {
  return queryRows(
    db,
    sql`
      UPDATE sign_in_codes SET failed_attempt_count = failed_attempt_count + 1
      WHERE phone_hash = ${phoneHash}`,
  );
}

export function deleteSignInCodes(db, phoneHash) {
  return queryRows(
    db,
    sql`DELETE FROM sign_in_codes WHERE phone_hash = ${phoneHash}`,
  );
}

export function deleteCodesExpiredBefore(db, time) {
  return queryRows(
    db,
    sql`DELETE FROM sign_in_codes WHERE expires_at < ${time}`,
  );
}

export function insertSession(db, {tokenHash, profileId, now}) {
  return queryRows(
    db,
    sql`
      INSERT INTO sessions (token_hash, profile_id, last_used_at)
      VALUES (${tokenHash}, ${profileId}, ${now})`,
  );
}

export function findSessionProfile(db, tokenHash, usedAfter) {
  const statement = sql`
    SELECT id, auth_user_id, name, phone, photo_key, language, role, notifications_enabled,
      last_used_at
    FROM sessions JOIN profiles ON profiles.id = sessions.profile_id
    WHERE token_hash = ${tokenHash} AND last_used_at > ${usedAfter}
      AND deletion_requested_at IS NULL`;
  return queryRow(db, prepareStatement('findSessionProfile', statement));
}

export function updateSessionLastUse(db, tokenHash, now) {
  return queryRows(
    db,
    sql`UPDATE sessions SET last_used_at = ${now} WHERE token_hash = ${tokenHash}`,
  );
}

export function deleteSession(db, tokenHash) {
  return queryRows(
    db,
    sql`DELETE FROM sessions WHERE token_hash = ${tokenHash}`,
  );
}

export function deleteProfileSessions(db, profileId) {
  return queryRows(
    db,
    sql`DELETE FROM sessions WHERE profile_id = ${profileId}`,
  );
}

export function deleteSessionsUnusedSince(db, time) {
  return queryRows(db, sql`DELETE FROM sessions WHERE last_used_at <= ${time}`);
}
