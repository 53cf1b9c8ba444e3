import {useTranslation} from 'react-i18next';
import {useServerNow} from '../../../Hooks/useServerNow';
import {formatRupiah} from '../../../Services/currency';
import {formatDuration, getMinutesBetween} from '../../../Services/dateTime';
import {ListRow} from '../../Common/ListRow';
import {MenuSection} from '../../Common/MenuSection';
import {StatusChip} from '../../Common/StatusChip';

function describeReceipts(
  {receiptCount, overdueReceiptCount, nextReviewDueAt},
  now,
  t,
) {
  if (receiptCount === 0) {
    return t('operator.review.none');
  }
  if (overdueReceiptCount > 0) {
    return t('operator.review.overdue', {count: overdueReceiptCount});
  }
  const minutesLeft = Math.max(1, getMinutesBetween(now, nextReviewDueAt));
  return t('operator.review.nextDue', {duration: formatDuration(minutesLeft)});
}

function QueueRow({count, countTone, ...props}) {
  if (count === 0) {
    return <ListRow {...props} />;
  }
  return (
    <ListRow
      tone="warning"
      trailing={<StatusChip tone={countTone} label={String(count)} />}
      {...props}
    />
  );
}

/** The receipts and refunds that wait for an operator. */
export function QueueSection({summary, onOpenReview, onOpenRefunds}) {
  const {t} = useTranslation();
  const now = useServerNow();
  const {receiptCount, refundCount, refundIdr} = summary;
  return (
    <MenuSection title={t('operator.sections.queues')}>
      <QueueRow
        icon="receipt-text-check-outline"
        title={t('operator.review.title')}
        subtitle={describeReceipts(summary, now, t)}
        count={receiptCount}
        countTone="danger"
        onPress={onOpenReview}
      />
      <QueueRow
        icon="cash-refund"
        title={t('operator.refunds.title')}
        subtitle={
          refundCount > 0
            ? t('operator.refunds.amount', {amount: formatRupiah(refundIdr)})
            : t('operator.refunds.none')
        }
        count={refundCount}
        countTone="warning"
        onPress={onOpenRefunds}
      />
    </MenuSection>
  );
}
