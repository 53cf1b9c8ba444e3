import {runTransaction} from '../../db/transaction.js';
import {ConflictError, NotFoundError} from '../../lib/errors.js';
import {normalizeLine, requireLine} from '../../lib/text.js';
import {getWibDate} from '../../lib/wibTime.js';
import {addPhotoUrls, assertPhotosExist} from '../files/listingPhotoService.js';
import {
  countSeatsSold,
  findBusiestDate,
  findTour,
  insertTour,
  lockTour,
  selectTours,
  updateTour,
} from './tourRepository.js';

const normalizeLines = lines => lines.map(normalizeLine).filter(Boolean);

async function parseTour(context, input) {
  requireLine(input.titleId + input.titleEn, 'titleId');
  await assertPhotosExist(context, input.photoIds);
  return {
    ...input,
    titleId: normalizeLine(input.titleId),
    titleEn: normalizeLine(input.titleEn),
    descId: input.descId.trim(),
    descEn: input.descEn.trim(),
    itineraryId: normalizeLines(input.itineraryId),
    itineraryEn: normalizeLines(input.itineraryEn),
    includedId: normalizeLines(input.includedId),
    includedEn: normalizeLines(input.includedEn),
  };
}

/** Lists tours in the order of their creation. */
export async function listTours(context, {includesHidden = false} = {}) {
  const tours = await selectTours(context.db, {includesHidden});
  return tours.map(tour => addPhotoUrls(context, tour));
}

/** Returns how many more participants a tour can take on a date. */
export async function countTourSeatsLeft({db}, tour, date) {
  return Math.max(
    0,
    tour.maxParticipants - (await countSeatsSold(db, tour.id, date)),
  );
}

/** Returns `{date, seatsLeft}` for an active tour. */
export async function getTourAvailability(context, tourId, date) {
  const tour = await findTour(context.db, tourId);
  if (!tour?.active) {
    throw new NotFoundError('tour', tourId);
  }
  return {date, seatsLeft: await countTourSeatsLeft(context, tour, date)};
}

/** Creates a tour from a TourInput. */
export async function createTour(context, input) {
  const tour = await insertTour(context.db, await parseTour(context, input));
  return addPhotoUrls(context, tour);
}

/** Replaces a tour with a TourInput. Existing bookings keep their price and their seats. */
export async function editTour(context, tourId, input) {
  const tour = await parseTour(context, input);
  return runTransaction(context, async ({db, clock}) => {
    if (!(await lockTour(db, tourId))) {
      throw new NotFoundError('tour', tourId);
    }
    const busiest = await findBusiestDate(
      db,
      tourId,
      getWibDate(clock.getCurrentTime()),
    );
    if (busiest && busiest.seatsSold > tour.maxParticipants) {
      throw new ConflictError(
        'capacity_below_seats_sold',
        `tour ${tourId} has seatsSold=${busiest.seatsSold} on ${busiest.serviceDate}, requested maxParticipants=${tour.maxParticipants}`,
        {field: 'maxParticipants', seatsSold: busiest.seatsSold},
      );
    }
    return addPhotoUrls(context, await updateTour(db, tourId, tour));
  });
}
