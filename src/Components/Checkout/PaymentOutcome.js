import {useTranslation} from 'react-i18next';
import {useAppConfig} from '../../Hooks/useAppConfig';
import {RefundCard} from '../Bookings/RefundCard';
import {AppText} from '../Common/AppText';
import {Banner} from '../Common/Banner';
import {CardSection, SectionedCard} from '../Common/Card';
import {Column} from '../Common/Layout';
import {StateMessage} from '../Common/StateMessage';
import {SupportRow} from '../Sections/CallRow';

const ILLUSTRATIONS = {
  underReview: 'underReview',
  confirming: 'underReview',
  paid: 'paid',
  paidTooLate: 'noDepartures',
  rejected: 'error',
  expired: 'noDepartures',
  cancelled: 'noTrips',
};
const STATES_WITH_SUPPORT = ['expired', 'rejected', 'cancelled'];

function SupportCard({bookingReference}) {
  const {t} = useTranslation();
  return (
    <SectionedCard>
      <CardSection>
        <Column>
          <AppText variant="bodyStrong">{t('payment.support.title')}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t('payment.support.message', {reference: bookingReference})}
          </AppText>
        </Column>
      </CardSection>
      <SupportRow />
    </SectionedCard>
  );
}

/** The result for a booking that is no longer payable, with its refunds. `state` is a PaymentState. */
export function PaymentOutcome({booking, state, onClaimRefund}) {
  const {t} = useTranslation();
  const {reviewWindowHours} = useAppConfig();
  const {payments, refunds, bookingReference} = booking;
  return (
    <>
      <StateMessage
        illustration={ILLUSTRATIONS[state]}
        title={t(`payment.outcomes.${state}.title`)}
        message={t(`payment.outcomes.${state}.message`, {
          hours: reviewWindowHours,
        })}
      />
      {state === 'rejected' && (
        <Banner
          tone="danger"
          icon="close-circle-outline"
          title={t('payment.rejectReason')}
          message={
            payments.find(({status}) => status === 'rejected').rejectReason
          }
        />
      )}
      {refunds.map(refund => (
        <RefundCard key={refund.id} refund={refund} onClaim={onClaimRefund} />
      ))}
      {STATES_WITH_SUPPORT.includes(state) && refunds.length === 0 && (
        <SupportCard bookingReference={bookingReference} />
      )}
    </>
  );
}
