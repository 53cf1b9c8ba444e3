import {useTranslation} from 'react-i18next';
import {BookingHistory} from '../../../Components/Bookings/BookingHistory';
import {BookingTripCard} from '../../../Components/Bookings/BookingTripCard';
import {DisruptionBanner} from '../../../Components/Bookings/DisruptionBanner';
import {RefundSection} from '../../../Components/Bookings/RefundSection';
import {ResourceView} from '../../../Components/Common/ResourceView';
import {Screen} from '../../../Components/Common/Screen';
import {BookingActions} from '../../../Components/Operator/Finance/Bookings/BookingActions';
import {useResource} from '../../../Hooks/useResource';
import {getAnyBooking} from '../../../Services/Api/operatorBookingsApi';

/** Any traveller's booking, and what an operator can do with it. Route params: `{bookingId}`. */
export function OperatorBookingScreen({navigation, route}) {
  const {t} = useTranslation();
  const {bookingId} = route.params;
  const resource = useResource(getAnyBooking, bookingId);

  const renderDetails = booking => (
    <>
      {booking.status === 'cancelled' && <DisruptionBanner booking={booking} />}
      <BookingTripCard booking={booking} />
      <BookingActions
        booking={booking}
        onReviewReceipt={() =>
          navigation.navigate('PaymentReview', {bookingId})
        }
      />
      <RefundSection
        booking={booking}
        onClaim={refund => navigation.navigate('RefundRequest', {refund})}
      />
      <BookingHistory booking={booking} />
    </>
  );

  return (
    <Screen
      title={t('bookings.detailTitle')}
      subtitle={resource.data?.bookingReference}
      onBack={navigation.goBack}>
      <ResourceView resource={resource}>{renderDetails}</ResourceView>
    </Screen>
  );
}
