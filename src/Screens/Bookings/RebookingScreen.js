import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BookingTripCard} from '../../Components/Bookings/BookingTripCard';
import {DisruptionBanner} from '../../Components/Bookings/DisruptionBanner';
import {RebookingFooter} from '../../Components/Bookings/RebookingFooter';
import {RebookingOptionList} from '../../Components/Bookings/RebookingOptionList';
import {RefundSection} from '../../Components/Bookings/RefundSection';
import {SessionGate} from '../../Components/Bookings/SessionGate';
import {Button} from '../../Components/Common/Button';
import {IconButton} from '../../Components/Common/IconButton';
import {ResourceView} from '../../Components/Common/ResourceView';
import {Screen} from '../../Components/Common/Screen';
import {useExclusiveAction} from '../../Hooks/useExclusiveAction';
import {useBooking, useRebookingOptions} from '../../Hooks/useOwnBookings';
import {useReturnOnSuccess} from '../../Hooks/useReturnOnSuccess';
import {useSignInGate} from '../../Hooks/useSignInGate';
import {useRebookBookingMutation} from '../../Services/Api/bookingsApi';
import {isPaid} from '../../Services/bookingStatus';
import {formatShortDate} from '../../Services/dateTime';
import {isRebookableRefund} from '../../Services/refunds';
import {joinDetails} from '../../Services/text';
import {formatTripTime, formatTripTitle} from '../../Services/tripText';

/**
 * Moves a booking from a cancelled voyage to another departure, or leads to its refund.
 * Once the choice is made, it shows the outcome. Route params: `{bookingId}`.
 */
export function RebookingScreen({navigation, route}) {
  const {t} = useTranslation();
  const navigateSignedIn = useSignInGate();
  const {bookingId} = route.params;
  const resource = useBooking(bookingId);
  const booking = resource.data;
  const rebookableRefund = booking?.refunds.find(isRebookableRefund);
  const options = useRebookingOptions(bookingId, Boolean(rebookableRefund));
  const [selectedId, setSelectedId] = useState(null);
  const [rebookBooking, {data: movedBooking, isSuccess, error}] =
    useRebookBookingMutation();

  // A selected departure that sells out is never replaced by another one.
  const departures = options.data?.items ?? [];
  const departure = selectedId
    ? departures.find(({id}) => id === selectedId)
    : departures[0];

  useReturnOnSuccess(
    isSuccess,
    movedBooking &&
      t('bookings.rebooking.done', {time: formatTripTime(movedBooking)}),
  );

  const [handleRebook, isRebooking] = useExclusiveAction(() => {
    setSelectedId(departure.id);
    return rebookBooking({bookingId, departureId: departure.id});
  });

  const openRefundRequest = refund =>
    navigateSignedIn('RefundRequest', {refund});

  // The move succeeded, but its response was lost.
  const ticketButton = booking && isPaid(booking) && (
    <Button
      icon="qrcode"
      title={t('payment.openTicket')}
      onPress={() => navigation.popTo('Ticket', {bookingId})}
    />
  );

  const renderOutcome = () => (
    <>
      <DisruptionBanner booking={booking} />
      <RefundSection booking={booking} onClaim={openRefundRequest} />
      <BookingTripCard booking={booking} />
    </>
  );

  return (
    <Screen
      title={t(
        booking?.statusReason === 'voyage_cancelled'
          ? `bookings.rebooking.title.${booking.type}`
          : 'bookings.rebooking.title.default',
      )}
      subtitle={
        booking &&
        joinDetails(formatTripTitle(booking), formatShortDate(booking.startAt))
      }
      onBack={navigation.goBack}
      actions={
        <IconButton
          icon="text-box-outline"
          label={t('bookings.detailTitle')}
          onPress={() =>
            navigation.navigate('BookingDetail', {bookingId}, {pop: true})
          }
        />
      }
      footer={
        rebookableRefund ? (
          <RebookingFooter
            departure={departure}
            optionCount={options.data?.items.length}
            refund={rebookableRefund}
            isLoading={isRebooking}
            error={error}
            onRebook={handleRebook}
            onRefund={openRefundRequest}
          />
        ) : (
          ticketButton
        )
      }>
      <SessionGate
        resource={rebookableRefund ? options : resource}
        onSignIn={() => navigation.navigate('SignIn')}>
        {rebookableRefund ? (
          <RebookingOptionList
            booking={booking}
            refund={rebookableRefund}
            options={options}
            selectedId={departure?.id}
            onSelect={setSelectedId}
          />
        ) : (
          <ResourceView resource={resource}>{renderOutcome}</ResourceView>
        )}
      </SessionGate>
    </Screen>
  );
}
