import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DeadlineBanner} from '../../Components/Checkout/DeadlineBanner';
import {ReceiptCard} from '../../Components/Checkout/ReceiptCard';
import {StepHeading} from '../../Components/Checkout/StepHeading';
import {TransferDetailsCard} from '../../Components/Checkout/TransferDetailsCard';
import {UploadProgress} from '../../Components/Checkout/UploadProgress';
import {Button} from '../../Components/Common/Button';
import {
  ResourcePlaceholder,
  ResourceView,
} from '../../Components/Common/ResourceView';
import {Screen} from '../../Components/Common/Screen';
import {DiscardGuard} from '../../Components/Forms/DiscardGuard';
import {SubmitFooter} from '../../Components/Sections/SubmitFooter';
import {useExclusiveAction} from '../../Hooks/useExclusiveAction';
import {usePaymentState} from '../../Hooks/usePaymentState';
import {useResource} from '../../Hooks/useResource';
import {
  startTransferPayment,
  useUploadReceiptMutation,
} from '../../Services/Api/paymentsApi';
import {findPendingTransfer, isPayable} from '../../Services/paymentState';

/**
 * The account to transfer to, and the receipt upload. PaymentStatus replaces it once the booking
 * is no longer payable: after the upload, the deadline or a cancellation.
 * Route params: `{bookingId}`.
 */
export function BankTransferScreen({navigation, route}) {
  const {t} = useTranslation();
  const {bookingId} = route.params;
  const isFocused = useIsFocused();
  const {resource, state} = usePaymentState(bookingId);
  const booking = resource.data;
  // A slow refresh can deliver a copy of the booking from before the attempt started.
  const {data: startedPayment} = startTransferPayment.useQueryState(bookingId);
  const payment = booking && (findPendingTransfer(booking) ?? startedPayment);
  const paymentRequest = useResource(startTransferPayment, bookingId, {
    skip: !isPayable(state) || Boolean(payment),
  });
  const [uploadReceipt, upload] = useUploadReceiptMutation();
  const [image, setImage] = useState(null);
  const [progress, setProgress] = useState(0);
  const scrollView = useRef(null);

  const [sendReceipt, isSending] = useExclusiveAction(() => {
    setProgress(0);
    return uploadReceipt({
      paymentId: payment.id,
      image,
      onProgress: setProgress,
    });
  });

  useEffect(() => {
    if (isFocused && state && !isPayable(state)) {
      navigation.replace('PaymentStatus', {bookingId});
    }
  }, [bookingId, isFocused, navigation, state]);

  function handleImageChange(pickedImage) {
    upload.reset();
    setImage(pickedImage);
  }

  const renderSteps = ({expiresAt, bookingReference}) => (
    <>
      <DeadlineBanner expiresAt={expiresAt} method="transfer" />
      {payment ? (
        <>
          <StepHeading number={1} title={t('payment.transfer.step')} />
          <TransferDetailsCard
            payment={payment}
            bookingReference={bookingReference}
          />
          <StepHeading number={2} title={t('payment.receipt.step')} />
          <ReceiptCard
            image={image}
            isDisabled={isSending}
            onChange={handleImageChange}
          />
        </>
      ) : (
        <ResourcePlaceholder resource={paymentRequest} />
      )}
      {!image && (
        <Button
          isCompact
          variant="text"
          title={t('payment.transfer.useCard')}
          onPress={() =>
            navigation.replace('PaymentStatus', {bookingId, method: 'card'})
          }
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('trip.methods.transfer')}
      subtitle={
        booking && t('payment.reference', {reference: booking.bookingReference})
      }
      onBack={navigation.goBack}
      footer={
        payment && (
          <>
            {isSending && <UploadProgress fraction={progress} />}
            <SubmitFooter
              title={t('payment.receipt.send')}
              error={upload.error}
              isLoading={isSending}
              isDisabled={!image}
              onSubmit={sendReceipt}
              onSignIn={() => navigation.navigate('SignIn')}
            />
          </>
        )
      }>
      <ResourceView
        ref={scrollView}
        resource={resource}
        onContentSizeChange={() =>
          image && scrollView.current.scrollToEnd({animated: false})
        }>
        {renderSteps}
      </ResourceView>
      <DiscardGuard isDirty={Boolean(image)} />
    </Screen>
  );
}
