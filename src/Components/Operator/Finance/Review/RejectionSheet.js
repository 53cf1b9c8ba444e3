import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {parseRupiah} from '../../../../Services/currency';
import {formatRefundEffect} from '../../../../Services/financeText';
import {Banner} from '../../../Common/Banner';
import {FormSheet} from '../FormSheet';
import {ReasonField} from '../ReasonField';
import {ReceivedAmountField} from '../ReceivedAmountField';

const COMMON_REASONS = ['notReceived', 'wrongAmount', 'unreadable', 'reused'];

/** Rejects a receipt with a reason, and with any money that did arrive. Other props go to FormSheet. */
export function RejectionSheet({review: {booking}, onSubmit, ...sheetProps}) {
  const {t} = useTranslation();
  const form = useForm({defaultValues: {reason: '', amount: ''}});
  const receivedIdr = parseRupiah(form.watch('amount')) ?? 0;

  return (
    <FormSheet
      form={form}
      title={t('review.rejection.title')}
      submitTitle={t('review.rejection.submit')}
      submitVariant="danger"
      onSubmit={({reason}) =>
        onSubmit({decision: 'reject', reason, receivedIdr})
      }
      {...sheetProps}>
      <Banner
        tone="warning"
        icon="alert-outline"
        title={t(
          booking.status === 'under_review'
            ? 'review.rejection.cancelsBooking'
            : 'review.rejection.keepsBooking',
          {reference: booking.bookingReference},
        )}
        message={formatRefundEffect(receivedIdr)}
      />
      <ReasonField
        control={form.control}
        suggestions={COMMON_REASONS.map(name => t(`review.reasons.${name}`))}
      />
      <ReceivedAmountField
        isOptional
        control={form.control}
        hint={t('review.rejection.amountHint')}
      />
    </FormSheet>
  );
}
