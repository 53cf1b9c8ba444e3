import {useTranslation} from 'react-i18next';
import {formatRupiah} from '../../Services/currency';
import {formatTimestamp} from '../../Services/dateTime';
import {
  canClaimRefund,
  getRefundStage,
  isBankRefund,
} from '../../Services/refunds';
import {joinDetails} from '../../Services/text';
import {AppText} from '../Common/AppText';
import {Button} from '../Common/Button';
import {CardSection, SectionedCard} from '../Common/Card';
import {Column, Row} from '../Common/Layout';
import {StatusChip} from '../Common/StatusChip';
import {Timeline} from '../Sections/Timeline';

export const REFUND_STAGE_STYLES = {
  unclaimed: {icon: 'cash-refund', tone: 'warning'},
  needs_account: {icon: 'bank-outline', tone: 'warning'},
  requested: {icon: 'progress-clock', tone: 'primary'},
  completed: {icon: 'check-circle', tone: 'success'},
  voided: {icon: 'cancel', tone: 'neutral'},
};
const COMPLETED_STEP = {icon: 'check', tone: 'success'};
const PENDING_STEP = {icon: 'dots-horizontal', tone: 'neutral'};

const formatBankAccount = ({bankName, accountNumber, accountHolder}) =>
  joinDetails(`${bankName} ···· ${accountNumber.slice(-4)}`, accountHolder);

function RefundProgress({refund}) {
  const {t} = useTranslation();
  const {bankAccount, bankReference, requestedAt, completedAt} = refund;
  const destination = isBankRefund(refund) ? 'bank' : 'card';
  const requestStep = {
    ...COMPLETED_STEP,
    title: t('refund.steps.requested'),
    details: [formatTimestamp(requestedAt)],
  };
  const transferStep = {
    ...(completedAt ? COMPLETED_STEP : PENDING_STEP),
    title: t(`refund.steps.${completedAt ? 'sent' : 'sending'}.${destination}`),
    details: [
      bankAccount && formatBankAccount(bankAccount),
      bankReference && t('refund.bankReference', {bankReference}),
      completedAt && formatTimestamp(completedAt),
    ],
  };
  return <Timeline steps={[requestStep, transferStep]} />;
}

/** A refund's amount, reason and progress. With `onClaim(refund)`, a claimable one has a button. */
export function RefundCard({refund, onClaim}) {
  const {t} = useTranslation();
  const stage = getRefundStage(refund);
  const needsAccount = stage === 'needs_account';
  return (
    <SectionedCard>
      <CardSection>
        <Column>
          <Row isSpread isWrapping>
            <AppText variant="numericValue">
              {formatRupiah(refund.amountIdr)}
            </AppText>
            <StatusChip
              {...REFUND_STAGE_STYLES[stage]}
              label={t(`refund.stages.${stage}`)}
            />
          </Row>
          <AppText variant="caption" color="textSecondary">
            {t(`refund.reasons.${refund.reason}`)}
          </AppText>
        </Column>
        {needsAccount && <AppText>{t('refund.providerRefused')}</AppText>}
        {onClaim && canClaimRefund(refund) && (
          <Button
            isCompact
            variant="secondary"
            title={t(needsAccount ? 'refund.addAccount' : 'refund.claim')}
            onPress={() => onClaim(refund)}
          />
        )}
      </CardSection>
      {(stage === 'requested' || stage === 'completed') && (
        <CardSection>
          <RefundProgress refund={refund} />
        </CardSection>
      )}
    </SectionedCard>
  );
}
