import {runTransaction} from '../../db/transaction.js';
import {addDays, getWibDate, isBefore} from '../../lib/wibTime.js';
import {getDeparture} from '../departures/departureService.js';
import {getWeather} from '../weather/weatherService.js';
import {
  markBookingReminded,
  selectBookingsToRemind,
} from './notificationRepository.js';
import {notifyTravellers} from './notificationService.js';

async function findWaveWarning(transaction, booking, forecasts) {
  if (booking.type !== 'ferry') {
    return {};
  }
  const {departAt, arriveAt} = await getDeparture(
    transaction,
    booking.departureId,
  );
  const waveHeights = forecasts
    .filter(
      ({validFrom, validTo}) =>
        isBefore(validFrom, arriveAt) && isBefore(departAt, validTo),
    )
    .filter(({warningLevel}) => warningLevel !== 'none')
    .map(({waveMaxM}) => waveMaxM);
  return waveHeights.length > 0 ? {waveMaxM: Math.max(...waveHeights)} : {};
}

/** Reminds each confirmed booking of tomorrow once, with any wave warning for its crossing. */
export async function sendTripReminders(context) {
  const tomorrow = addDays(getWibDate(context.clock.getCurrentTime()), 1);
  const {items: forecasts} = await getWeather(context);
  for (const {id} of await selectBookingsToRemind(context.db, tomorrow)) {
    await runTransaction(context, async transaction => {
      const booking = await markBookingReminded(transaction.db, id, tomorrow);
      if (booking) {
        const warning = await findWaveWarning(transaction, booking, forecasts);
        await notifyTravellers(
          transaction,
          [booking],
          'trip_reminder',
          warning,
        );
      }
    });
  }
}
