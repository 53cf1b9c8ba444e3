import {useTranslation} from 'react-i18next';
import {PriceCard} from '../Cards/PriceCard';
import {AppText} from '../Common/AppText';
import {BookingTimeline} from './BookingTimeline';
import {PaymentList} from './PaymentList';

/** A booking's price with its payment attempts, and its timeline, each under a heading. */
export function BookingHistory({booking}) {
  const {t} = useTranslation();
  return (
    <>
      <AppText role="heading" variant="heading">
        {t('bookings.sections.payment')}
      </AppText>
      <PriceCard booking={booking} />
      <PaymentList payments={booking.payments} />
      <AppText role="heading" variant="heading">
        {t('bookings.sections.timeline')}
      </AppText>
      <BookingTimeline booking={booking} />
    </>
  );
}
