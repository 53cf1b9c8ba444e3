import sql from 'sql-template-tag';
import {queryRow, queryRows} from '../../db/query.js';

const COLUMNS = sql`
  title_id, title_en, desc_id, desc_en, itinerary_id, itinerary_en, included_id, included_en,
  duration_hours, price_idr, max_participants, photo_ids, active`;

const buildValues = tour => sql`
  ${tour.titleId}, ${tour.titleEn}, ${tour.descId}, ${tour.descEn}, ${tour.itineraryId},
  ${tour.itineraryEn}, ${tour.includedId}, ${tour.includedEn}, ${tour.durationHours},
  ${tour.priceIdr}, ${tour.maxParticipants}, ${tour.photoIds}, ${tour.active}`;

const buildActiveBookingCondition = tourId => sql`
  departure_id IS NULL AND tour_id = ${tourId} AND status NOT IN ('cancelled', 'expired')`;

export function selectTours(db, {includesHidden}) {
  return queryRows(
    db,
    sql`SELECT id, ${COLUMNS} FROM tours WHERE active OR ${includesHidden} ORDER BY sequence_number`,
  );
}

export function findTour(db, tourId) {
  return queryRow(
    db,
    sql`SELECT id, ${COLUMNS} FROM tours WHERE id = ${tourId}`,
  );
}

/** The tour's lock guards its capacity on every date. */
export function lockTour(db, tourId) {
  return queryRow(
    db,
    sql`SELECT id, ${COLUMNS} FROM tours WHERE id = ${tourId} FOR NO KEY UPDATE`,
  );
}

export function insertTour(db, tour) {
  return queryRow(
    db,
    sql`INSERT INTO tours (${COLUMNS}) VALUES (${buildValues(tour)}) RETURNING id, ${COLUMNS}`,
  );
}

export function updateTour(db, tourId, tour) {
  return queryRow(
    db,
    sql`
      UPDATE tours SET (${COLUMNS}) = (${buildValues(tour)}) WHERE id = ${tourId}
      RETURNING id, ${COLUMNS}`,
  );
}

export async function countSeatsSold(db, tourId, date) {
  const {seatCount} = await queryRow(
    db,
    sql`
      SELECT coalesce(sum(pax), 0) AS seat_count FROM bookings
      WHERE service_date = ${date} AND ${buildActiveBookingCondition(tourId)}`,
  );
  return seatCount;
}

export function findBusiestDate(db, tourId, firstDate) {
  return queryRow(
    db,
    sql`
      SELECT service_date, sum(pax) AS seats_sold FROM bookings
      WHERE service_date >= ${firstDate} AND ${buildActiveBookingCondition(tourId)}
      GROUP BY service_date ORDER BY seats_sold DESC LIMIT 1`,
  );
}
