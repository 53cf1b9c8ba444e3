import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  BankAccountFields,
  EMPTY_BANK_ACCOUNT,
} from '../../Components/Bookings/BankAccountFields';
import {RefundCard} from '../../Components/Bookings/RefundCard';
import {AppText} from '../../Components/Common/AppText';
import {Banner} from '../../Components/Common/Banner';
import {Card, SectionedCard} from '../../Components/Common/Card';
import {ListRow} from '../../Components/Common/ListRow';
import {Screen} from '../../Components/Common/Screen';
import {ScrollContent} from '../../Components/Common/ScrollContent';
import {DiscardGuard} from '../../Components/Forms/DiscardGuard';
import {SubmitFooter} from '../../Components/Sections/SubmitFooter';
import {useExclusiveAction} from '../../Hooks/useExclusiveAction';
import {useReturnOnSuccess} from '../../Hooks/useReturnOnSuccess';
import {useRequestRefundMutation} from '../../Services/Api/refundsApi';
import {formatRupiah} from '../../Services/currency';
import {isBankRefund, isRebookableRefund} from '../../Services/refunds';

/** Claims a refund, to a bank account or back to the card. Route params: `{refund}`. */
export function RefundRequestScreen({navigation, route}) {
  const {t} = useTranslation();
  const {refund} = route.params;
  const form = useForm({mode: 'onTouched', defaultValues: EMPTY_BANK_ACCOUNT});
  const [requestRefund, {isSuccess, error}] = useRequestRefundMutation();
  useReturnOnSuccess(isSuccess, t('refund.requested'));

  const [submitRequest, isSubmitting] = useExclusiveAction(
    form.handleSubmit(bankAccount =>
      requestRefund({
        refundId: refund.id,
        bankAccount: isBankRefund(refund) ? bankAccount : undefined,
      }),
    ),
  );

  return (
    <Screen
      title={t('refund.claim')}
      onBack={navigation.goBack}
      footer={
        <SubmitFooter
          title={t('refund.submit', {amount: formatRupiah(refund.amountIdr)})}
          error={error}
          isLoading={isSubmitting}
          onSubmit={submitRequest}
          onSignIn={() => navigation.navigate('SignIn')}
        />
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
      <DiscardGuard isDirty={form.formState.isDirty} />
    </Screen>
  );
}
