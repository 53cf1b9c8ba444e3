import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PriceCard} from '../../Components/Cards/PriceCard';
import {DraftCard} from '../../Components/Checkout/DraftCard';
import {PaymentMethodPicker} from '../../Components/Checkout/PaymentMethodPicker';
import {UnpaidBookingList} from '../../Components/Checkout/UnpaidBookingList';
import {Button} from '../../Components/Common/Button';
import {ErrorBanner} from '../../Components/Common/ErrorBanner';
import {IconText} from '../../Components/Common/IconText';
import {Screen} from '../../Components/Common/Screen';
import {ScrollContent} from '../../Components/Common/ScrollContent';
import {PassengerSaver} from '../../Components/Passengers/PassengerSaver';
import {SubmitFooter} from '../../Components/Sections/SubmitFooter';
import {BottomSheet} from '../../Components/Sheets/BottomSheet';
import {useAppConfig} from '../../Hooks/useAppConfig';
import {useCheckout} from '../../Hooks/useCheckout';
import {formatRupiah} from '../../Services/currency';
import {getSearchRoute} from '../../Services/searchRoute';

const TRIP_UNAVAILABLE_CODES = [
  'insufficient_seats',
  'sales_closed',
  'not_bookable',
  'not_found',
  'tour_too_soon',
  'pickup_too_soon',
  'vehicle_too_small',
];

/**
 * The trip, price and payment method of any product. Pay creates the booking.
 * Route params: `{draft, passengersToSave?}`.
 */
export function CheckoutScreen({navigation, route}) {
  const {t} = useTranslation();
  const {draft, passengersToSave = []} = route.params;
  const {paymentWindowMinutes} = useAppConfig();
  const [method, setMethod] = useState('transfer');
  const [isUnpaidListOpen, setIsUnpaidListOpen] = useState(false);
  const {price, totalIdr, error, isSubmitting, submitBooking} = useCheckout(
    draft,
    openPayment,
  );

  // The booking exists, so Back leads to Bookings and never to a second checkout.
  function openPayment({id: bookingId}) {
    const paymentRoute =
      method === 'card'
        ? {
            name: 'PaymentStatus',
            params: {bookingId, method, opensCardPage: true},
          }
        : {name: 'BankTransfer', params: {bookingId}};
    navigation.reset({
      index: 1,
      routes: [
        {name: 'Tabs', state: {routes: [{name: 'Bookings'}]}},
        paymentRoute,
      ],
    });
  }

  // A tour or shuttle form is still open under this screen. Passengers return with the search.
  function changeTrip() {
    if (draft.input.departureId) {
      const {name, params} = getSearchRoute(draft);
      navigation.popTo(
        name,
        {...params, passengers: draft.input.passengers},
        {merge: true},
      );
    } else {
      navigation.goBack();
    }
  }

  function openUnpaidBooking({id: bookingId}) {
    setIsUnpaidListOpen(false);
    navigation.navigate('BookingDetail', {bookingId});
  }

  const footer = TRIP_UNAVAILABLE_CODES.includes(error?.code) ? (
    <>
      <ErrorBanner error={error} />
      <IconText icon="check-circle-outline" text={t('checkout.detailsKept')} />
      <Button
        title={t(`checkout.changeTrip.${draft.type}`)}
        onPress={changeTrip}
      />
    </>
  ) : (
    <>
      <SubmitFooter
        title={t('checkout.pay', {amount: formatRupiah(totalIdr)})}
        icon="lock-outline"
        error={error}
        isLoading={isSubmitting}
        onSubmit={submitBooking}
        onSignIn={() => navigation.navigate('SignIn')}
      />
      {error?.code === 'unpaid_seat_limit' && (
        <Button
          isCompact
          variant="text"
          title={t('checkout.showUnpaidBookings')}
          onPress={() => setIsUnpaidListOpen(true)}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('checkout.title')}
      subtitle={t('checkout.subtitle')}
      onBack={navigation.goBack}
      footer={footer}>
      <ScrollContent>
        <DraftCard draft={draft} />
        {passengersToSave.length > 0 && (
          <PassengerSaver passengers={passengersToSave} />
        )}
        <PriceCard booking={{...draft, ...price}} />
        <PaymentMethodPicker
          value={method}
          isDisabled={isSubmitting}
          onChange={setMethod}
        />
        <IconText
          icon="clock-outline"
          text={t('checkout.hold', {minutes: paymentWindowMinutes})}
        />
      </ScrollContent>
      {isUnpaidListOpen && (
        <BottomSheet
          title={t('checkout.unpaidBookings')}
          onClose={() => setIsUnpaidListOpen(false)}>
          <UnpaidBookingList onSelect={openUnpaidBooking} />
        </BottomSheet>
      )}
    </Screen>
  );
}
