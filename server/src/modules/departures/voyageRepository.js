import sql from 'sql-template-tag';
import {queryRow, queryRows} from '../../db/query.js';
import {DEPARTURE_COLUMNS} from './departureRepository.js';

const SCHEDULE_LOCK_KEY = 1;

/**
 * Serialises schedule changes. Row locks cannot protect the duplicate check, or a class
 * that another transaction is adding. Take it before any row lock.
 */
export function lockSchedule(db) {
  return queryRows(db, sql`SELECT pg_advisory_xact_lock(${SCHEDULE_LOCK_KEY})`);
}

export function lockVoyageDepartures(db, voyageId) {
  return queryRows(
    db,
    sql`
      SELECT ${DEPARTURE_COLUMNS} FROM departures WHERE voyage_id = ${voyageId}
      ORDER BY id FOR NO KEY UPDATE`,
  );
}

/** Selects the voyages, other than cancelled ones, that a vessel starts at one of `departTimes`. */
export function selectVesselVoyages(
  db,
  {mode, direction, vesselOrFlightNo},
  departTimes,
) {
  return queryRows(
    db,
    sql`
      SELECT DISTINCT voyage_id, depart_at FROM departures
      WHERE mode = ${mode} AND direction = ${direction} AND depart_at = ANY(${departTimes})
        AND lower(vessel_or_flight_no) = lower(${vesselOrFlightNo}) AND status <> 'cancelled'`,
  );
}

/** Inserts one departure for each occurrence and class. */
export function insertDepartures(db, {voyage, occurrences, classes, now}) {
  return queryRows(
    db,
    sql`
      INSERT INTO departures (
        voyage_id, mode, direction, carrier, vessel_or_flight_no, mainland_terminal,
        depart_at, arrive_at, class, fare_idr, capacity, updated_at)
      SELECT
        "voyageId", ${voyage.mode}, ${voyage.direction}, ${voyage.carrier},
        ${voyage.vesselOrFlightNo}, ${voyage.mainlandTerminal},
        "departAt", "arriveAt", class, "fareIdr", capacity, ${now}
      FROM json_to_recordset(${JSON.stringify(occurrences)})
          AS occurrence ("voyageId" uuid, "departAt" timestamptz, "arriveAt" timestamptz),
        json_to_recordset(${JSON.stringify(classes)})
          AS seat_class (class text, "fareIdr" integer, capacity integer)
      ORDER BY "departAt", "fareIdr"
      RETURNING ${DEPARTURE_COLUMNS}`,
  );
}

/** Writes the fields that all classes of a voyage share. */
export function updateVoyageFields(db, voyage, now) {
  return queryRows(
    db,
    sql`
      UPDATE departures SET
        carrier = ${voyage.carrier}, vessel_or_flight_no = ${voyage.vesselOrFlightNo},
        mainland_terminal = ${voyage.mainlandTerminal},
        depart_at = ${voyage.departAt}, arrive_at = ${voyage.arriveAt},
        is_departure_time_unknown = ${voyage.isDepartureTimeUnknown},
        status = ${voyage.status}, status_reason = ${voyage.statusReason},
        status_note = ${voyage.statusNote}, updated_at = ${now}
      WHERE voyage_id = ${voyage.voyageId}
      RETURNING id`,
  );
}

export function updateDepartureClass(db, departureId, {fareIdr, capacity}) {
  return queryRows(
    db,
    sql`UPDATE departures SET fare_idr = ${fareIdr}, capacity = ${capacity} WHERE id = ${departureId}`,
  );
}

export function deleteDepartures(db, departureIds) {
  return queryRows(
    db,
    sql`DELETE FROM departures WHERE id = ANY(${departureIds})`,
  );
}

export async function hasBookings(db, departureIds) {
  const {exists} = await queryRow(
    db,
    sql`SELECT EXISTS (SELECT FROM bookings WHERE departure_id = ANY(${departureIds}))`,
  );
  return exists;
}

export function updateDepartedStatuses(db, now) {
  return queryRows(
    db,
    sql`
      UPDATE departures SET status = 'departed', updated_at = ${now}
      WHERE id IN (
        SELECT id FROM departures
        WHERE status IN ('scheduled', 'delayed') AND depart_at <= ${now}
          AND NOT is_departure_time_unknown
        ORDER BY id FOR NO KEY UPDATE)
      RETURNING id`,
  );
}

function selectVoyages(db, condition) {
  return queryRows(
    db,
    sql`
      SELECT voyage_id AS id, mode, direction, carrier, vessel_or_flight_no, mainland_terminal,
        depart_at, arrive_at, is_departure_time_unknown, status, status_reason, status_note,
        json_agg(json_build_object(
          'departureId', departures.id, 'class', class, 'fareIdr', fare_idr,
          'capacity', capacity, 'seatsSold', seats_sold) ORDER BY fare_idr) AS classes,
        sum(booking_count) = 0 AS is_deletable,
        sum(active_booking_count) AS active_booking_count,
        coalesce(sum(paid_idr), 0) AS paid_idr,
        coalesce(sum(ticketed_pax), 0) AS ticketed_pax,
        coalesce(sum(checked_in_pax), 0) AS checked_in_pax
      FROM departures, LATERAL (
        SELECT count(*) AS booking_count,
          count(*) FILTER (WHERE status NOT IN ('cancelled', 'expired')) AS active_booking_count,
          sum(total_idr) FILTER (WHERE status IN ('confirmed', 'used')) AS paid_idr,
          sum(pax) FILTER (WHERE status IN ('confirmed', 'used')) AS ticketed_pax,
          sum(pax) FILTER (WHERE status = 'used') AS checked_in_pax
        FROM bookings WHERE departure_id = departures.id) AS sales
      WHERE ${condition}
      GROUP BY voyage_id, mode, direction, carrier, vessel_or_flight_no, mainland_terminal,
        depart_at, arrive_at, is_departure_time_unknown, status, status_reason, status_note
      ORDER BY depart_at, direction, voyage_id`,
  );
}

export async function findVoyage(db, voyageId) {
  const [voyage = null] = await selectVoyages(db, sql`voyage_id = ${voyageId}`);
  return voyage;
}

export function selectVoyagesInRange(
  db,
  {startTime, endTime, includesUnknownTime},
) {
  // The subquery lets each side of OR use an index; a plain condition scans all past departures.
  return selectVoyages(
    db,
    sql`
      (depart_at >= ${startTime} AND depart_at < ${endTime})
      OR departures.id = ANY(ARRAY(
        SELECT id FROM departures
        WHERE ${includesUnknownTime} AND status = 'delayed' AND is_departure_time_unknown
          AND depart_at < ${endTime}))`,
  );
}
