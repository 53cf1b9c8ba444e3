import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {canRebook} from '../../Services/bookingActions';
import {describeCancellation} from '../../Services/bookingText';
import {formatRupiah} from '../../Services/currency';
import {getPayableRefunds, getRefundStage} from '../../Services/refunds';
import {joinDetails} from '../../Services/text';
import {spacing, tones} from '../../Theme';
import {BookingCard} from '../Cards/BookingCard';
import {IconText} from '../Common/IconText';
import {Column} from '../Common/Layout';
import {REFUND_STAGE_STYLES} from './RefundCard';

function CancellationNote({booking}) {
  const {title, message} = describeCancellation(booking);
  return (
    <IconText icon="information-outline" text={joinDetails(title, message)} />
  );
}

function RefundNote({refund}) {
  const {t} = useTranslation();
  const stage = getRefundStage(refund);
  const {icon, tone} = REFUND_STAGE_STYLES[stage];
  return (
    <IconText
      icon={icon}
      color={tones[tone].foreground}
      text={joinDetails(
        t('refund.summary', {amount: formatRupiah(refund.amountIdr)}),
        t(`refund.stages.${stage}`),
      )}
    />
  );
}

/** A BookingCard with the reason for a cancellation and the progress of each refund. */
export function OwnBookingCard({booking, ...props}) {
  const isCancelled = booking.status === 'cancelled';
  const refunds = getPayableRefunds(booking);
  const hasNotes = (isCancelled || refunds.length > 0) && !canRebook(booking);
  return (
    <BookingCard booking={booking} {...props}>
      {hasNotes && (
        <Column gap="xs" style={styles.notes}>
          {isCancelled && <CancellationNote booking={booking} />}
          {refunds.map(refund => (
            <RefundNote key={refund.id} refund={refund} />
          ))}
        </Column>
      )}
    </BookingCard>
  );
}

const styles = StyleSheet.create({
  notes: {paddingHorizontal: spacing.lg, paddingVertical: 10},
});
