import {useTranslation} from 'react-i18next';
import {formatRupiah} from '../../../../Services/currency';
import {AppText} from '../../../Common/AppText';
import {Banner} from '../../../Common/Banner';

/** Why a card refund goes by bank transfer, and what to check so that it is not paid twice. */
export function ProviderRefusalBanner({refund, booking}) {
  const {t} = useTranslation();
  const {reversedIdr} = booking.payments.find(
    ({id}) => id === refund.paymentId,
  );
  return (
    <Banner
      tone="warning"
      icon="credit-card-off-outline"
      title={t('finance.refunds.refusal.title')}
      message={t('finance.refunds.refusal.message')}>
      {reversedIdr > 0 && (
        <AppText variant="captionStrong" color="warning">
          {t('finance.refunds.refusal.reversed', {
            amount: formatRupiah(reversedIdr),
          })}
        </AppText>
      )}
    </Banner>
  );
}
