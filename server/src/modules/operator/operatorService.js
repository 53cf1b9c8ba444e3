import {getWibDate} from '../../lib/wibTime.js';
import {countPickups} from '../bookings/bookingViewRepository.js';
import {listVoyages} from '../departures/voyageService.js';
import {summarizeReviewQueue} from '../payments/reviewRepository.js';
import {listPlaces} from '../places/placeService.js';
import {summarizeRefundQueue} from '../refunds/refundRepository.js';
import {getSalesReport} from '../reports/salesService.js';
import {listShuttleFares} from '../shuttles/shuttleService.js';
import {listTours} from '../tours/tourService.js';

/** Returns today's voyages and the counts of the work that waits for an operator. */
export async function getOperatorSummary(context) {
  const {db, clock} = context;
  const now = clock.getCurrentTime();
  const date = getWibDate(now);
  const [voyages, reviewQueue, refundQueue, pickupCount, sales] =
    await Promise.all([
      listVoyages(context, date),
      summarizeReviewQueue(db, now),
      summarizeRefundQueue(db),
      countPickups(db, date),
      getSalesReport(context, {from: date, to: date}),
    ]);
  return {
    date,
    voyages,
    ...reviewQueue,
    ...refundQueue,
    pickupCount,
    receivedTodayIdr: sales.receivedIdr,
  };
}

/** Lists every tour, place and shuttle fare, hidden ones included. */
export async function listAllListings(context) {
  const filter = {includesHidden: true};
  return {
    tours: await listTours(context, filter),
    places: await listPlaces(context, filter),
    shuttleFares: await listShuttleFares(context, filter),
  };
}
