import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  BankAccountFields,
  EMPTY_BANK_ACCOUNT,
} from '../../Components/Bookings/BankAccountFields';
import {RefundCard} from '../../Components/Bookings/RefundCard';
import {AppText} from '../../Components/Common/AppText';
import {Banner} from '../../Components/Common/Banner';
import {Button} from '../../Components/Common/Button';
import {Card, SectionedCard} from '../../Components/Common/Card';
import {ErrorBanner} from '../../Components/Common/ErrorBanner';
import {ListRow} from '../../Components/Common/ListRow';
import {OfflineReason} from '../../Components/Common/OfflineReason';
import {Screen} from '../../Components/Common/Screen';
import {ScrollContent} from '../../Components/Common/ScrollContent';
import {DiscardGuard} from '../../Components/Forms/DiscardGuard';
import {useIsOffline} from '../../Hooks/useIsOffline';
import {useReturnOnSuccess} from '../../Hooks/useReturnOnSuccess';
import {useRequestRefundMutation} from '../../Services/Api/refundsApi';
import {formatRupiah} from '../../Services/currency';
import {isBankRefund, isRebookableRefund} from '../../Services/refunds';

/** Claims a refund, to a bank account or back to the card. Route params: `{refund}`. */
export function RefundRequestScreen({navigation, route}) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const {refund} = route.params;
  const form = useForm({mode: 'onTouched', defaultValues: EMPTY_BANK_ACCOUNT});
  const {isDirty, isSubmitting} = form.formState;
  const [requestRefund, {isSuccess, error}] = useRequestRefundMutation();
  useReturnOnSuccess(isSuccess, t('refund.requested'));

  const submitRequest = form.handleSubmit(bankAccount =>
    requestRefund({
      refundId: refund.id,
      bankAccount: isBankRefund(refund) ? bankAccount : undefined,
    }),
  );

  return (
    <Screen
      title={t('refund.claim')}
      onBack={navigation.goBack}
      footer={
        <>
          <ErrorBanner error={error} onRetry={submitRequest} />
          <OfflineReason />
          <Button
            title={t('refund.submit', {amount: formatRupiah(refund.amountIdr)})}
            isLoading={isSubmitting}
            isDisabled={isOffline}
            onPress={submitRequest}
          />
        </>
      }>
      <ScrollContent>
        <RefundCard refund={refund} />
        {isRebookableRefund(refund) && (
          <Banner
            tone="warning"
            icon="alert-outline"
            message={t('refund.endsRebooking')}
          />
        )}
        {isBankRefund(refund) ? (
          <Card>
            <AppText role="heading" variant="subheading">
              {t('refund.accountTitle')}
            </AppText>
            <BankAccountFields form={form} />
          </Card>
        ) : (
          <SectionedCard>
            <ListRow
              icon="credit-card-refund-outline"
              title={t('refund.cardTitle')}
              subtitle={t('refund.cardMessage')}
            />
          </SectionedCard>
        )}
      </ScrollContent>
      <DiscardGuard isDirty={isDirty} />
    </Screen>
  );
}
