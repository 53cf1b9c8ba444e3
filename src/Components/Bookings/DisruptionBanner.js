import {useTranslation} from 'react-i18next';
import {isActive, isPaid} from '../../Services/bookingStatus';
import {describeCancellation} from '../../Services/bookingText';
import {formatTimestamp} from '../../Services/dateTime';
import {formatDisruption} from '../../Services/tripText';
import {BOOKING_STATUS_STYLES} from '../Cards/BookingStatusChip';
import {DEPARTURE_STATUS_STYLES} from '../Cards/departureStatusStyles';
import {Banner} from '../Common/Banner';

function DelayBanner({booking}) {
  const {t} = useTranslation();
  const {trip} = booking;
  const reason = formatDisruption(trip);
  return (
    <Banner
      {...DEPARTURE_STATUS_STYLES.delayed}
      title={
        trip.isDepartureTimeUnknown
          ? t('bookings.delay.timeUnknown')
          : t('bookings.delay.newTime', {time: formatTimestamp(trip.departAt)})
      }
      message={
        isPaid(booking)
          ? `${reason}\n${t('bookings.delay.ticketValid')}`
          : reason
      }
    />
  );
}

/** Why a booking is cancelled or expired, or its new time after a delay. Nothing otherwise. */
export function DisruptionBanner({booking}) {
  if (!isActive(booking)) {
    return (
      <Banner
        {...BOOKING_STATUS_STYLES[booking.status]}
        {...describeCancellation(booking)}
      />
    );
  }
  return booking.trip.status === 'delayed' && <DelayBanner booking={booking} />;
}
