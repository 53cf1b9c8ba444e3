import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CardAttemptBanner} from '../../Components/Checkout/CardAttemptBanner';
import {DeadlineBanner} from '../../Components/Checkout/DeadlineBanner';
import {PaymentMethodPicker} from '../../Components/Checkout/PaymentMethodPicker';
import {PaymentOutcome} from '../../Components/Checkout/PaymentOutcome';
import {PaymentSummaryCard} from '../../Components/Checkout/PaymentSummaryCard';
import {Button} from '../../Components/Common/Button';
import {ResourceView} from '../../Components/Common/ResourceView';
import {Screen} from '../../Components/Common/Screen';
import {SubmitFooter} from '../../Components/Sections/SubmitFooter';
import {useCardPayment} from '../../Hooks/useCardPayment';
import {usePaymentState} from '../../Hooks/usePaymentState';
import {canRebook, getBookingAction} from '../../Services/bookingActions';
import {formatRupiah} from '../../Services/currency';
import {
  findPendingTransfer,
  findUnpaidCardPayment,
  isPayable,
} from '../../Services/paymentState';
import {getSearchRoute} from '../../Services/searchRoute';

function NextStepButton({booking, state, navigation}) {
  const {t} = useTranslation();
  if (state === 'underReview' || state === 'confirming') {
    return (
      <Button
        title={t('payment.openBookings')}
        onPress={() => navigation.popTo('Tabs', {screen: 'Bookings'})}
      />
    );
  }
  if (state === 'paid') {
    return (
      <Button
        icon="qrcode"
        title={t('payment.openTicket')}
        onPress={() => navigation.replace('Ticket', {bookingId: booking.id})}
      />
    );
  }
  if (canRebook(booking)) {
    const {title, routeName} = getBookingAction(booking);
    return (
      <Button
        title={title}
        onPress={() => navigation.replace(routeName, {bookingId: booking.id})}
      />
    );
  }
  const {name, params} = getSearchRoute(booking);
  // A traveller may have cancelled to correct a passenger, so only an expiry reuses them.
  const reusesPassengers = state === 'expired' && name === 'DepartureSearch';
  return (
    <Button
      title={t('payment.bookAgain')}
      onPress={() =>
        navigation.replace(
          name,
          reusesPassengers ? {...params, sourceBooking: booking} : params,
        )
      }
    />
  );
}

/**
 * The payment of one booking: the choice of method while it is payable, and then the result.
 * Route params: `{bookingId, method?, opensCardPage?}`; `method` is preselected, and
 * `opensCardPage` starts a card payment on arrival.
 */
export function PaymentStatusScreen({navigation, route}) {
  const {t} = useTranslation();
  const {bookingId, opensCardPage} = route.params;
  const {resource, state} = usePaymentState(bookingId);
  const booking = resource.data;
  const cardPayment = booking && findUnpaidCardPayment(booking);
  const card = useCardPayment(bookingId, cardPayment);
  const [selectedMethod, setSelectedMethod] = useState(route.params.method);
  const method = selectedMethod ?? (cardPayment ? 'card' : 'transfer');

  const openCardPageOnArrival = useEffectEvent(() => card.openCardPage());
  useEffect(() => {
    if (opensCardPage) {
      openCardPageOnArrival();
    }
  }, [opensCardPage]);

  // A result appears at the top, which a small phone has scrolled past to reach the methods.
  const scrollView = useRef(null);
  useEffect(() => {
    scrollView.current.scrollTo({y: 0, animated: false});
  }, [state, card.isOpening]);

  function renderFooter() {
    if (!isPayable(state)) {
      return (
        <NextStepButton
          booking={booking}
          state={state}
          navigation={navigation}
        />
      );
    }
    const openSignIn = () => navigation.navigate('SignIn');
    const openTransfer = () => navigation.replace('BankTransfer', {bookingId});
    // The account of a started transfer is cached, so it can be read at an ATM without signal.
    if (method === 'transfer' && findPendingTransfer(booking)) {
      return (
        <Button title={t('payment.transfer.resume')} onPress={openTransfer} />
      );
    }
    return method === 'card' ? (
      <SubmitFooter
        title={t('checkout.pay', {amount: formatRupiah(booking.totalIdr)})}
        icon="lock-outline"
        error={card.error}
        isLoading={card.isOpening}
        onSubmit={card.openCardPage}
        onSignIn={openSignIn}
      />
    ) : (
      <SubmitFooter
        title={t('payment.transfer.start')}
        onSubmit={openTransfer}
        onSignIn={openSignIn}
      />
    );
  }

  function renderContent() {
    const summary = (
      <PaymentSummaryCard
        booking={booking}
        onPress={() =>
          navigation.navigate('BookingDetail', {bookingId}, {pop: true})
        }
      />
    );
    return isPayable(state) ? (
      <>
        <DeadlineBanner expiresAt={booking.expiresAt} method={method} />
        {cardPayment && !card.isOpening && !card.error && (
          <CardAttemptBanner
            payment={cardPayment}
            isPolling={card.isPolling}
            onRetry={card.restartPolling}
          />
        )}
        {summary}
        <PaymentMethodPicker
          value={method}
          isDisabled={card.isOpening}
          onChange={setSelectedMethod}
        />
      </>
    ) : (
      <>
        <PaymentOutcome
          booking={booking}
          state={state}
          onClaimRefund={refund =>
            navigation.navigate('RefundRequest', {refund})
          }
        />
        {summary}
      </>
    );
  }

  return (
    <Screen
      title={t('payment.title')}
      subtitle={
        booking && t('payment.reference', {reference: booking.bookingReference})
      }
      onBack={navigation.goBack}
      footer={booking && renderFooter()}>
      <ResourceView ref={scrollView} resource={resource}>
        {renderContent}
      </ResourceView>
    </Screen>
  );
}
