import {useTranslation} from 'react-i18next';
import {formatRupiah} from '../../../../Services/currency';
import {formatTimestamp} from '../../../../Services/dateTime';
import {AppText} from '../../../Common/AppText';
import {Banner} from '../../../Common/Banner';
import {CardSection, SectionedCard} from '../../../Common/Card';
import {Column, Row} from '../../../Common/Layout';
import {StatusChip} from '../../../Common/StatusChip';
import {BookingLinkRow} from '../BookingLinkRow';

/** A chargeback on a card payment. `reversedIdr` is 0 when the provider omitted a partial amount. */
export function ReversalCard({
  reversal: {reversedAt, payment, booking},
  onOpenBooking,
}) {
  const {t} = useTranslation();
  const {reversedIdr, receivedIdr} = payment;
  const isFull = reversedIdr >= receivedIdr;
  const extentKey = isFull
    ? 'finance.reversal.full'
    : 'finance.reversal.partial';

  return (
    <SectionedCard>
      <BookingLinkRow
        booking={booking}
        subtitle={formatTimestamp(reversedAt)}
        onPress={onOpenBooking}
      />
      <CardSection>
        <Column gap="xs">
          <Row isSpread isWrapping>
            <AppText variant="numericValue">
              {reversedIdr > 0
                ? formatRupiah(reversedIdr)
                : t('finance.reversal.unknownAmount')}
            </AppText>
            <StatusChip
              tone={isFull ? 'danger' : 'warning'}
              icon="credit-card-refund-outline"
              label={t(`${extentKey}.label`)}
            />
          </Row>
          <AppText variant="caption" color="textSecondary">
            {t(`${extentKey}.message`, {amount: formatRupiah(receivedIdr)})}
          </AppText>
        </Column>
        {reversedIdr === 0 && (
          <Banner message={t('finance.reversal.unknownAmountHint')} />
        )}
      </CardSection>
    </SectionedCard>
  );
}
