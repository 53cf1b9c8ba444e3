import {useTranslation} from 'react-i18next';
import {getTravellerName} from '../../../../Services/financeText';
import {formatPhone} from '../../../../Services/phone';
import {joinDetails, matchesSearch} from '../../../../Services/text';
import {BookingCard} from '../../../Cards/BookingCard';
import {ListRow} from '../../../Common/ListRow';

/** A booking that matches `query`, with its reference and the passenger whose name matched. */
export function SearchResultCard({booking, query, onPress}) {
  const {t} = useTranslation();
  const {bookingReference, contactPhone, passengers} = booking;
  const matchingPassenger = passengers.find(({fullName}) =>
    matchesSearch(query, [fullName]),
  );

  return (
    <BookingCard
      booking={booking}
      actionTitle={t('bookings.actions.details')}
      onPress={onPress}>
      <ListRow
        title={matchingPassenger?.fullName ?? getTravellerName(booking)}
        subtitle={joinDetails(
          bookingReference,
          contactPhone && formatPhone(contactPhone),
        )}
      />
    </BookingCard>
  );
}
