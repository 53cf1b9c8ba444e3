import sql from 'sql-template-tag';
import {buildPageClause} from '../../db/pagination.js';
import {
  camelizeRow,
  prepareStatement,
  queryRow,
  queryRows,
} from '../../db/query.js';

export const BOOKINGS_WITH_TRIPS = sql`
  bookings
  LEFT JOIN departures ON departures.id = bookings.departure_id
  LEFT JOIN tours ON tours.id = bookings.tour_id`;

/** When a booking's trip starts, for a query on BOOKINGS_WITH_TRIPS. */
export const TRIP_START = sql`
  coalesce(
    departures.depart_at,
    bookings.pickup_at,
    bookings.service_date::timestamp AT TIME ZONE INTERVAL '+07:00')`;

/** The API's `trip`, for a query on BOOKINGS_WITH_TRIPS. */
export const TRIP_JSON = sql`
  CASE bookings.type
    WHEN 'shuttle' THEN bookings.shuttle_route::json
    WHEN 'tour' THEN json_build_object(
      'titleId', tours.title_id, 'titleEn', tours.title_en, 'durationHours', tours.duration_hours)
    ELSE json_build_object(
      'voyageId', departures.voyage_id, 'mode', departures.mode,
      'direction', departures.direction, 'carrier', departures.carrier,
      'vesselOrFlightNo', departures.vessel_or_flight_no,
      'mainlandTerminal', departures.mainland_terminal, 'class', departures.class,
      'departAt', format_timestamp(departures.depart_at),
      'arriveAt', format_timestamp(departures.arrive_at),
      'isDepartureTimeUnknown', departures.is_departure_time_unknown,
      'status', departures.status, 'statusReason', departures.status_reason,
      'statusNote', departures.status_note)
  END`;

// One statement, so that a booking and its child rows come from one snapshot.
const SELECT_BOOKING_VIEWS = sql`
  SELECT bookings.id, booking_reference, profile_id, type, departure_id, tour_id, shuttle_fare_id,
    shuttle_direction, service_date, pickup_at, pickup_address, pax, subtotal_idr, fee_idr,
    total_idr, bookings.status, bookings.status_reason, created_at, expires_at,
    ${TRIP_START} AS start_at,
    ${TRIP_JSON} AS trip,
    (SELECT json_agg(passenger) FROM (
      SELECT id, full_name, id_type, id_number, phone FROM booking_passengers
      WHERE booking_id = bookings.id ORDER BY passenger_index) AS passenger) AS passengers,
    (SELECT json_agg(payment) FROM (
      SELECT id, booking_id, method, status, amount_idr, received_idr, reversed_idr, provider_ref,
        payment_url, receipt_key, reject_reason, format_timestamp(created_at) AS created_at,
        format_timestamp(receipt_uploaded_at) AS receipt_uploaded_at
      FROM payments
      WHERE booking_id = bookings.id ORDER BY sequence_number) AS payment) AS payments,
    (SELECT json_agg(refund) FROM (
      SELECT id, booking_id, payment_id, method, amount_idr, reason, status, is_provider_refused,
        bank_account, bank_reference, format_timestamp(created_at) AS created_at,
        format_timestamp(requested_at) AS requested_at,
        format_timestamp(completed_at) AS completed_at
      FROM refunds
      WHERE booking_id = bookings.id ORDER BY sequence_number) AS refund) AS refunds,
    (SELECT json_agg(entry) FROM (
      SELECT status, reason, note, actor, format_timestamp(created_at) AS created_at
      FROM booking_status_history
      WHERE booking_id = bookings.id ORDER BY sequence_number) AS entry) AS status_history,
    (SELECT to_json(ticket) FROM (
      SELECT id, booking_id, code, format_timestamp(issued_at) AS issued_at,
        format_timestamp(checked_in_at) AS checked_in_at
      FROM tickets WHERE booking_id = bookings.id) AS ticket) AS ticket
  FROM ${BOOKINGS_WITH_TRIPS}`;

const camelizeRows = rows => (rows ?? []).map(camelizeRow);

const camelizeChildRows = view => ({
  ...view,
  passengers: camelizeRows(view.passengers),
  payments: camelizeRows(view.payments),
  refunds: camelizeRows(view.refunds),
  statusHistory: camelizeRows(view.statusHistory),
  ticket: view.ticket && camelizeRow(view.ticket),
});

export async function findBookingView(db, bookingId) {
  const statement = sql`${SELECT_BOOKING_VIEWS} WHERE bookings.id = ${bookingId}`;
  const view = await queryRow(
    db,
    prepareStatement('findBookingView', statement),
  );
  return view && camelizeChildRows(view);
}

export async function selectBookingViews(db, bookingIds) {
  const views = await queryRows(
    db,
    sql`${SELECT_BOOKING_VIEWS} WHERE bookings.id = ANY(${bookingIds})`,
  );
  return views.map(camelizeChildRows);
}

// A voyage that moves leaves its cancelled and expired bookings on their service_date.
// They sort on that date, so that the order by start_at agrees with the order by service_date.
const START_ON_SERVICE_DATE = sql`
  (service_date + (${TRIP_START} AT TIME ZONE INTERVAL '+07:00')::time)
    AT TIME ZONE INTERVAL '+07:00'`;

function selectBookingKeys(db, condition, direction, page) {
  return queryRows(
    db,
    sql`
      SELECT id, start_at FROM (
        SELECT bookings.id, service_date, ${START_ON_SERVICE_DATE} AS start_at
        FROM ${BOOKINGS_WITH_TRIPS} WHERE ${condition}) AS trips
      WHERE ${buildPageClause('service_date, start_at, id', direction, page)}`,
  );
}

/** True for an active booking whose trip is today or later, or waits for a new time. */
export const buildOpenTripCondition = today => sql`(
  bookings.status NOT IN ('cancelled', 'expired')
  AND (service_date >= ${today} OR (
    departure_id IS NOT NULL
    AND departure_id = ANY(ARRAY(SELECT id FROM departures WHERE is_departure_time_unknown)))))`;

/** Selects `{id, startAt}` for one page of a profile's bookings. */
export function selectProfileBookingKeys(
  db,
  {profileId, segment, today},
  page,
) {
  // Inside an OR, ANY(ARRAY(...)) can use an index of bookings; IN, EXISTS and a join cannot.
  const isUpcoming = sql`(
    bookings.status = 'awaiting_payment'
    OR ${buildOpenTripCondition(today)}
    OR bookings.id = ANY(ARRAY(
      SELECT booking_id FROM refunds JOIN bookings ON bookings.id = booking_id
      WHERE profile_id = ${profileId} AND refunds.status = 'unclaimed')))`;
  const isInSegment = segment
    ? sql`${isUpcoming} = ${segment === 'upcoming'}`
    : sql`true`;
  const direction = segment === 'upcoming' ? 'ASC' : 'DESC';
  return selectBookingKeys(
    db,
    sql`profile_id = ${profileId} AND ${isInSegment}`,
    direction,
    page,
  );
}

const buildPickupCondition = date => sql`
  bookings.departure_id IS NULL AND service_date = ${date}
  AND bookings.status NOT IN ('cancelled', 'expired')`;

/** Selects `{id, startAt}` for one page of a date's active tour and shuttle bookings. */
export function selectPickupKeys(db, date, page) {
  return selectBookingKeys(db, buildPickupCondition(date), 'ASC', page);
}

export async function countPickups(db, date) {
  const {count} = await queryRow(
    db,
    sql`SELECT count(*) FROM bookings WHERE ${buildPickupCondition(date)}`,
  );
  return count;
}
