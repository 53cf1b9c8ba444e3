import sql from 'sql-template-tag';
import {prepareStatement, queryRow, queryRows} from '../../db/query.js';

export function findOrInsertProfile(db, {phone, language}) {
  // The update changes nothing; it makes RETURNING yield the existing row.
  return queryRow(
    db,
    sql`
      INSERT INTO profiles (phone, language) VALUES (${phone}, ${language})
      ON CONFLICT (phone) WHERE deletion_requested_at IS NULL DO UPDATE SET phone = excluded.phone
      RETURNING *`,
  );
}

export function findProfileByPhone(db, phone) {
  return queryRow(
    db,
    sql`SELECT * FROM profiles WHERE phone = ${phone} AND deletion_requested_at IS NULL`,
  );
}

export function lockProfile(db, profileId) {
  const statement = sql`
    SELECT photo_key, deletion_requested_at FROM profiles WHERE id = ${profileId} FOR NO KEY UPDATE`;
  return queryRow(db, prepareStatement('lockProfile', statement));
}

export function selectOperators(db) {
  return queryRows(
    db,
    sql`SELECT id, language FROM profiles WHERE role = 'operator' AND deletion_requested_at IS NULL`,
  );
}

/** A field that is undefined keeps its value. */
export function updateProfileFields(db, profileId, fields) {
  return queryRow(
    db,
    sql`
      UPDATE profiles SET
        name = coalesce(${fields.name}, name),
        language = coalesce(${fields.language}, language),
        role = coalesce(${fields.role}, role),
        notifications_enabled = coalesce(${fields.notificationsEnabled}, notifications_enabled),
        push_token = coalesce(${fields.pushToken}, push_token)
      WHERE id = ${profileId}
      RETURNING *`,
  );
}

export function updateProfilePhotoKey(db, profileId, photoKey) {
  return queryRow(
    db,
    sql`UPDATE profiles SET photo_key = ${photoKey} WHERE id = ${profileId} RETURNING *`,
  );
}

export async function isProfileDeleted(db, profileId) {
  const {deletionRequestedAt} = await queryRow(
    db,
    sql`SELECT deletion_requested_at FROM profiles WHERE id = ${profileId}`,
  );
  return deletionRequestedAt !== null;
}
