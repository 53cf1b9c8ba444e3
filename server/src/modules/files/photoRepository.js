import sql from 'sql-template-tag';
import {queryRows} from '../../db/query.js';

export function insertPhoto(db, photoId, now) {
  return queryRows(
    db,
    sql`INSERT INTO photos (id, created_at) VALUES (${photoId}, ${now})`,
  );
}

export function selectPhotos(db, photoIds) {
  return queryRows(db, sql`SELECT id FROM photos WHERE id = ANY(${photoIds})`);
}
