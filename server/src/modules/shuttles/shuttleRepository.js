import sql from 'sql-template-tag';
import {queryRow, queryRows} from '../../db/query.js';

const COLUMNS = sql`port, zone, vehicle, seats, price_idr, active`;

const buildValues = fare => sql`
  ${fare.port}, ${fare.zone}, ${fare.vehicle}, ${fare.seats}, ${fare.priceIdr}, ${fare.active}`;

export function selectShuttleFares(db, {includesHidden}) {
  return queryRows(
    db,
    sql`
      SELECT id, ${COLUMNS} FROM shuttle_fares WHERE active OR ${includesHidden}
      ORDER BY port, zone, seats`,
  );
}

export function findShuttleFare(db, fareId) {
  return queryRow(
    db,
    sql`SELECT id, ${COLUMNS} FROM shuttle_fares WHERE id = ${fareId}`,
  );
}

export function insertShuttleFare(db, fare) {
  return queryRow(
    db,
    sql`
      INSERT INTO shuttle_fares (${COLUMNS}) VALUES (${buildValues(fare)})
      RETURNING id, ${COLUMNS}`,
  );
}

export function updateShuttleFare(db, fareId, fare) {
  return queryRow(
    db,
    sql`
      UPDATE shuttle_fares SET (${COLUMNS}) = (${buildValues(fare)}) WHERE id = ${fareId}
      RETURNING id, ${COLUMNS}`,
  );
}
