import {useTranslation} from 'react-i18next';
import {BookedTourItinerary} from '../../Components/Bookings/BookedTourItinerary';
import {BookingFooter} from '../../Components/Bookings/BookingFooter';
import {BookingHistory} from '../../Components/Bookings/BookingHistory';
import {BookingTripCard} from '../../Components/Bookings/BookingTripCard';
import {DisruptionBanner} from '../../Components/Bookings/DisruptionBanner';
import {RefundSection} from '../../Components/Bookings/RefundSection';
import {RelatedTrips} from '../../Components/Bookings/RelatedTrips';
import {SessionGate} from '../../Components/Bookings/SessionGate';
import {SectionedCard} from '../../Components/Common/Card';
import {ResourceView} from '../../Components/Common/ResourceView';
import {Screen} from '../../Components/Common/Screen';
import {SupportRow} from '../../Components/Sections/CallRow';
import {WaveWarningBanner} from '../../Components/Weather/WaveWarningBanner';
import {useBooking} from '../../Hooks/useOwnBookings';
import {useServerNow} from '../../Hooks/useServerNow';
import {useSignInGate} from '../../Hooks/useSignInGate';
import {getBookingAction} from '../../Services/bookingActions';
import {isUpcomingCrossing} from '../../Services/bookingStatus';

/** Everything about one of the traveller's bookings. Route params: `{bookingId}`. */
export function BookingDetailScreen({navigation, route}) {
  const {t} = useTranslation();
  const navigateSignedIn = useSignInGate();
  const now = useServerNow();
  const {bookingId} = route.params;
  const resource = useBooking(bookingId);
  const booking = resource.data;
  const action = booking && getBookingAction(booking);
  const hasNextStep = Boolean(action) && action.routeName !== route.name;

  const renderDetails = () => (
    <>
      <DisruptionBanner booking={booking} />
      <BookingTripCard booking={booking} />
      {isUpcomingCrossing(booking, now) && (
        <WaveWarningBanner
          startTime={booking.trip.departAt}
          endTime={booking.trip.arriveAt}
          onPress={() => navigation.navigate('Weather')}
        />
      )}
      {booking.type === 'tour' && booking.status === 'confirmed' && (
        <BookedTourItinerary tourId={booking.tourId} />
      )}
      <RelatedTrips
        booking={booking}
        now={now}
        onBookReturn={params => navigation.navigate('DepartureSearch', params)}
        onAddShuttle={params => navigation.navigate('Shuttle', params)}
      />
      <RefundSection
        booking={booking}
        onClaim={refund => navigateSignedIn('RefundRequest', {refund})}
      />
      <BookingHistory booking={booking} />
      <SectionedCard>
        <SupportRow
          title={t(
            booking.status === 'confirmed'
              ? 'bookings.supportTitle'
              : 'common.callSupport',
          )}
        />
      </SectionedCard>
    </>
  );

  return (
    <Screen
      title={t('bookings.detailTitle')}
      subtitle={booking?.bookingReference}
      onBack={navigation.goBack}
      footer={
        hasNextStep && (
          <BookingFooter
            booking={booking}
            actionTitle={action.title}
            onAction={() =>
              navigation.navigate(action.routeName, {bookingId}, {pop: true})
            }
          />
        )
      }>
      <SessionGate
        resource={resource}
        onSignIn={() => navigation.navigate('SignIn')}>
        <ResourceView resource={resource}>{renderDetails}</ResourceView>
      </SessionGate>
    </Screen>
  );
}
