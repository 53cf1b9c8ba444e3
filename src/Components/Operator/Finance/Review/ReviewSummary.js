import {useTranslation} from 'react-i18next';
import {useServerNow} from '../../../../Hooks/useServerNow';
import {formatRupiah} from '../../../../Services/currency';
import {
  formatDuration,
  formatRecentTime,
  getMinutesBetween,
  isBefore,
} from '../../../../Services/dateTime';
import {AppText} from '../../../Common/AppText';
import {CardSection, SectionedCard} from '../../../Common/Card';
import {Column, Row} from '../../../Common/Layout';
import {StatusChip} from '../../../Common/StatusChip';
import {BookingLinkRow} from '../BookingLinkRow';

const URGENT_MINUTES = 180;

function DueChip({dueAt, now}) {
  const {t} = useTranslation();
  if (!isBefore(now, dueAt)) {
    return (
      <StatusChip
        tone="danger"
        icon="alert-circle"
        label={t('review.overdue')}
      />
    );
  }
  const minutesLeft = Math.max(1, getMinutesBetween(now, dueAt));
  const roundedMinutes =
    minutesLeft < 60 ? minutesLeft : minutesLeft - (minutesLeft % 60);
  return (
    <StatusChip
      tone={minutesLeft < URGENT_MINUTES ? 'warning' : 'neutral'}
      icon="clock-outline"
      label={t('review.dueIn', {duration: formatDuration(roundedMinutes)})}
    />
  );
}

/** The amount that a receipt must show, when its review is due, and whose booking it is. */
export function ReviewSummary({
  review: {dueAt, payment, booking},
  onOpenBooking,
}) {
  const {t} = useTranslation();
  const now = useServerNow();
  return (
    <SectionedCard>
      <CardSection>
        <Column>
          <AppText variant="caption" color="textSecondary">
            {t('review.amountLabel')}
          </AppText>
          <Row isSpread isWrapping>
            <AppText variant="numericValue">
              {formatRupiah(payment.amountIdr)}
            </AppText>
            <DueChip dueAt={dueAt} now={now} />
          </Row>
        </Column>
      </CardSection>
      <BookingLinkRow
        booking={booking}
        subtitle={t('review.times', {
          sentAt: formatRecentTime(payment.receiptUploadedAt, now),
          dueAt: formatRecentTime(dueAt, now),
        })}
        onPress={onOpenBooking}
      />
    </SectionedCard>
  );
}
