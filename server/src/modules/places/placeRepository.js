import sql from 'sql-template-tag';
import {queryRow, queryRows} from '../../db/query.js';

const COLUMNS = sql`
  kind, name_id, name_en, desc_id, desc_en, area, lat, lng, price_hint, photo_ids, active`;

const buildValues = place => sql`
  ${place.kind}, ${place.nameId}, ${place.nameEn}, ${place.descId}, ${place.descEn},
  ${place.area}, ${place.lat}, ${place.lng}, ${place.priceHint}, ${place.photoIds},
  ${place.active}`;

export function selectPlaces(db, {kind, includesHidden}) {
  return queryRows(
    db,
    sql`
      SELECT id, ${COLUMNS} FROM places
      WHERE kind = coalesce(${kind}, kind) AND (active OR ${includesHidden})
      ORDER BY sequence_number`,
  );
}

export function insertPlace(db, place) {
  return queryRow(
    db,
    sql`INSERT INTO places (${COLUMNS}) VALUES (${buildValues(place)}) RETURNING id, ${COLUMNS}`,
  );
}

export function updatePlace(db, placeId, place) {
  return queryRow(
    db,
    sql`
      UPDATE places SET (${COLUMNS}) = (${buildValues(place)}) WHERE id = ${placeId}
      RETURNING id, ${COLUMNS}`,
  );
}
