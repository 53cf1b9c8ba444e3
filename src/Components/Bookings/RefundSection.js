import {useTranslation} from 'react-i18next';
import {getPayableRefunds} from '../../Services/refunds';
import {AppText} from '../Common/AppText';
import {RefundCard} from './RefundCard';

/** A booking's refunds that are owed or were sent, under a heading. Nothing when there is none. */
export function RefundSection({booking, onClaim}) {
  const {t} = useTranslation();
  const refunds = getPayableRefunds(booking);
  return (
    refunds.length > 0 && (
      <>
        <AppText role="heading" variant="heading">
          {t('refund.title')}
        </AppText>
        {refunds.map(refund => (
          <RefundCard key={refund.id} refund={refund} onClaim={onClaim} />
        ))}
      </>
    )
  );
}
