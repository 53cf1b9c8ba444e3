import DataLoader from 'dataloader';
import sql from 'sql-template-tag';
import {prepareStatement, queryRows} from '../../db/query.js';
import {DEPARTURE_COLUMNS} from './departureRepository.js';

const MAX_BATCH_SIZE = 16;

async function selectDeparturesInRanges(db, ranges) {
  // OFFSET 0 keeps one index scan per range; a flattened join could read the whole table.
  const statement = sql`
    SELECT departure.*, range_number
    FROM unnest(
        ${ranges.map(range => range.mode)}::text[],
        ${ranges.map(range => range.direction)}::text[],
        ${ranges.map(range => range.startTime)}::timestamptz[],
        ${ranges.map(range => range.endTime)}::timestamptz[]
      ) WITH ORDINALITY AS ranges (mode, direction, start_time, end_time, range_number),
      LATERAL (
        SELECT ${DEPARTURE_COLUMNS} FROM departures
        WHERE mode = ranges.mode AND direction = ranges.direction
          AND depart_at >= start_time AND depart_at < end_time
        OFFSET 0) AS departure
    ORDER BY depart_at, voyage_id, fare_idr`;
  const rows = await queryRows(
    db,
    prepareStatement('selectDeparturesInRanges', statement),
  );
  const departuresByRange = ranges.map(() => []);
  for (const row of rows) {
    departuresByRange[row.rangeNumber - 1].push(row);
    delete row.rangeNumber;
  }
  return departuresByRange;
}

/**
 * Creates the loader whose `load({mode, direction, startTime, endTime})` selects departures.
 * The calls of one event loop iteration share a statement. It starts after all of them and its
 * result is not cached, so each call sees every booking that was committed before it.
 */
export function createDepartureLoader(db) {
  return new DataLoader(ranges => selectDeparturesInRanges(db, ranges), {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: setImmediate,
  });
}
