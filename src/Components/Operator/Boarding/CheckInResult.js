import {useTranslation} from 'react-i18next';
import {useServerNow} from '../../../Hooks/useServerNow';
import {formatTicketedTrip} from '../../../Services/checkIn';
import {formatFullDate, formatRecentTime} from '../../../Services/dateTime';
import {formatTripTitle} from '../../../Services/tripText';
import {PassengerList} from '../../Cards/PassengerList';
import {IconText} from '../../Common/IconText';
import {Column} from '../../Common/Layout';
import {ResultBanner} from './ResultBanner';

const RESULT_STYLES = {
  checked_in: {color: 'success', icon: 'check-circle'},
  already_checked_in: {color: 'warning', icon: 'alert-circle'},
  voyage_mismatch: {color: 'warning', icon: 'swap-horizontal-circle'},
  not_valid_today: {color: 'danger', icon: 'calendar-remove'},
  booking_cancelled: {color: 'danger', icon: 'close-circle'},
  ticket_not_found: {color: 'danger', icon: 'help-circle'},
};

/** The server's result for a ticket, with its trip and passengers, and what to do about a refusal. */
export function CheckInResult({outcome: {result, ticket}}) {
  const {t} = useTranslation();
  const now = useServerNow();
  if (!ticket) {
    return (
      <ResultBanner
        {...RESULT_STYLES[result]}
        title={t(`checkIn.results.${result}`)}
        subtitle={t(`checkIn.advice.${result}`)}
      />
    );
  }

  const {booking, checkedInAt} = ticket;
  return (
    <Column gap="md">
      <ResultBanner
        {...RESULT_STYLES[result]}
        title={t(`checkIn.results.${result}`, {
          count: booking.pax,
          time: checkedInAt && formatRecentTime(checkedInAt, now),
        })}
        subtitle={formatTicketedTrip(booking)}
      />
      {result !== 'checked_in' && (
        <IconText
          icon="information-outline"
          color="text"
          text={t(`checkIn.advice.${result}`, {
            reference: booking.bookingReference,
            date: formatFullDate(booking.serviceDate),
            trip: booking.trip.vesselOrFlightNo ?? formatTripTitle(booking),
          })}
        />
      )}
      {Boolean(booking.pickupAddress) && (
        <IconText icon="map-marker-outline" text={booking.pickupAddress} />
      )}
      <PassengerList passengers={booking.passengers} />
    </Column>
  );
}
