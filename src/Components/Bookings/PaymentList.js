import {useTranslation} from 'react-i18next';
import {formatRupiah} from '../../Services/currency';
import {formatTimestamp} from '../../Services/dateTime';
import {AppText} from '../Common/AppText';
import {CardSection, SectionedCard} from '../Common/Card';
import {Column, Row} from '../Common/Layout';
import {StatusChip} from '../Common/StatusChip';

const PAYMENT_STATUS_STYLES = {
  pending: {icon: 'timer-sand', tone: 'neutral'},
  under_review: {icon: 'magnify', tone: 'primary'},
  paid: {icon: 'check-circle', tone: 'success'},
  failed: {icon: 'alert-circle', tone: 'danger'},
  rejected: {icon: 'close-circle', tone: 'danger'},
};

function PaymentRow({payment}) {
  const {t} = useTranslation();
  const {method, status, receivedIdr, reversedIdr, rejectReason} = payment;
  const details = [
    formatTimestamp(payment.createdAt),
    receivedIdr > 0 &&
      t('bookings.paymentReceived', {amount: formatRupiah(receivedIdr)}),
    reversedIdr > 0 &&
      t('bookings.paymentReversed', {amount: formatRupiah(reversedIdr)}),
    rejectReason && t('bookings.paymentRejectReason', {reason: rejectReason}),
  ];
  return (
    <Column>
      <Row isSpread isWrapping>
        <AppText variant="bodyStrong">{t(`trip.methods.${method}`)}</AppText>
        <StatusChip
          {...PAYMENT_STATUS_STYLES[status]}
          label={t(`bookings.paymentStatuses.${status}`)}
        />
      </Row>
      <AppText variant="caption" color="textSecondary">
        {details.filter(Boolean).join('\n')}
      </AppText>
    </Column>
  );
}

/** A card with each payment attempt and its outcome. Nothing when there is none. */
export function PaymentList({payments}) {
  return (
    payments.length > 0 && (
      <SectionedCard>
        {payments.map(payment => (
          <CardSection key={payment.id}>
            <PaymentRow payment={payment} />
          </CardSection>
        ))}
      </SectionedCard>
    )
  );
}
