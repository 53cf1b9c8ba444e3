import sql from 'sql-template-tag';
import {queryRow, queryRows} from '../../db/query.js';

const COLUMNS = sql`id, full_name, id_type, id_number, phone`;

export function selectSavedPassengers(db, profileId) {
  return queryRows(
    db,
    sql`SELECT ${COLUMNS} FROM saved_passengers WHERE profile_id = ${profileId} ORDER BY full_name, id`,
  );
}

export function upsertSavedPassenger(
  db,
  profileId,
  {fullName, idType, idNumber, phone},
) {
  return queryRow(
    db,
    sql`
      INSERT INTO saved_passengers (profile_id, full_name, id_type, id_number, phone)
      VALUES (${profileId}, ${fullName}, ${idType}, ${idNumber}, ${phone})
      ON CONFLICT (profile_id, id_number) DO UPDATE SET
        full_name = excluded.full_name,
        id_type = excluded.id_type,
        phone = coalesce(excluded.phone, saved_passengers.phone)
      RETURNING ${COLUMNS}`,
  );
}

export function updateSavedPassenger(
  db,
  profileId,
  {id, fullName, idType, idNumber, phone},
) {
  return queryRow(
    db,
    sql`
      UPDATE saved_passengers
      SET full_name = ${fullName}, id_type = ${idType}, id_number = ${idNumber}, phone = ${phone}
      WHERE id = ${id} AND profile_id = ${profileId}
      RETURNING ${COLUMNS}`,
  );
}

export function deleteSavedPassenger(db, profileId, passengerId) {
  return queryRow(
    db,
    sql`DELETE FROM saved_passengers WHERE id = ${passengerId} AND profile_id = ${profileId} RETURNING id`,
  );
}
