import {useTranslation} from 'react-i18next';
import {usePagedResource} from '../../Hooks/useResource';
import {listUpcomingBookings} from '../../Services/Api/bookingsApi';
import {BookingCard} from '../Cards/BookingCard';
import {ResourcePlaceholder} from '../Common/ResourceView';

const UNPAID_STATUSES = ['awaiting_payment', 'under_review'];

/** The bookings that count towards the limit of unpaid seats. */
export function UnpaidBookingList({onSelect}) {
  const {t} = useTranslation();
  const bookings = usePagedResource(listUpcomingBookings);
  if (!bookings.data) {
    return <ResourcePlaceholder resource={bookings} />;
  }
  return bookings.data.items
    .filter(({status}) => UNPAID_STATUSES.includes(status))
    .map(booking => (
      <BookingCard
        key={booking.id}
        booking={booking}
        actionTitle={t('payment.details')}
        onPress={() => onSelect(booking)}
      />
    ));
}
