import sql from 'sql-template-tag';
import {buildPageClause} from '../../db/pagination.js';
import {prepareStatement, queryRow, queryRows} from '../../db/query.js';

/** The columns of the API's Departure. */
export const DEPARTURE_COLUMNS = sql`
  id, voyage_id, mode, direction, carrier, vessel_or_flight_no, mainland_terminal, class,
  depart_at, arrive_at, is_departure_time_unknown, fare_idr, capacity, seats_sold,
  capacity - seats_sold AS seats_left, status, status_reason, status_note, updated_at`;

// assertBookable in departureService.js names the cause when this condition fails.
const buildBookableCondition = ({pax, salesCutoff}) =>
  sql`status = 'scheduled' AND depart_at >= ${salesCutoff} AND seats_sold + ${pax} <= capacity`;

export function findNextBookableDeparture(
  db,
  {mode, direction, startTime, salesCutoff},
) {
  return queryRow(
    db,
    sql`
      SELECT depart_at FROM departures
      WHERE mode = ${mode} AND direction = ${direction} AND depart_at >= ${startTime}
        AND ${buildBookableCondition({pax: 1, salesCutoff})}
      ORDER BY depart_at LIMIT 1`,
  );
}

export function findDeparture(db, departureId) {
  const statement = sql`SELECT ${DEPARTURE_COLUMNS} FROM departures WHERE id = ${departureId}`;
  return queryRow(db, prepareStatement('findDeparture', statement));
}

export function selectDeparturesByIds(db, departureIds) {
  return queryRows(
    db,
    sql`SELECT ${DEPARTURE_COLUMNS} FROM departures WHERE id = ANY(${departureIds})`,
  );
}

export function lockDepartures(db, departureIds) {
  return queryRows(
    db,
    sql`
      SELECT ${DEPARTURE_COLUMNS} FROM departures WHERE id = ANY(${departureIds})
      ORDER BY id FOR NO KEY UPDATE`,
  );
}

/** Selects bookable departures that have the class `seatClass` or cost at most `maxFareIdr`. */
export function selectEquivalentDepartures(db, criteria, page) {
  return queryRows(
    db,
    sql`
      SELECT ${DEPARTURE_COLUMNS} FROM departures
      WHERE mode = ${criteria.mode} AND direction = ${criteria.direction}
        AND (class = ${criteria.seatClass} OR fare_idr <= ${criteria.maxFareIdr})
        AND ${buildBookableCondition(criteria)}
        AND ${buildPageClause('depart_at, id', 'ASC', page)}`,
  );
}

/**
 * Builds the UPDATE that reserves seats. It returns a row only if the departure is bookable
 * and still has the fare and time of `departure`, which was read without a lock.
 */
export function buildSeatReservation(departure, {pax, salesCutoff, now}) {
  return sql`
    UPDATE departures SET seats_sold = seats_sold + ${pax}, updated_at = ${now}
    WHERE id = ${departure.id} AND fare_idr = ${departure.fareIdr}
      AND date_trunc('milliseconds', depart_at) = ${departure.departAt}
      AND ${buildBookableCondition({pax, salesCutoff})}
    RETURNING id`;
}

/** `seatCount` is negative to release seats. The caller holds the departure's lock. */
export function addSeatsSold(db, departureId, seatCount, now) {
  return queryRows(
    db,
    sql`
      UPDATE departures SET seats_sold = seats_sold + ${seatCount}, updated_at = ${now}
      WHERE id = ${departureId}`,
  );
}
