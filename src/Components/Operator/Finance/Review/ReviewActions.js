import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useExclusiveAction} from '../../../../Hooks/useExclusiveAction';
import {useIsOffline} from '../../../../Hooks/useIsOffline';
import {spacing} from '../../../../Theme';
import {Button} from '../../../Common/Button';
import {ErrorBanner} from '../../../Common/ErrorBanner';
import {Column, Row} from '../../../Common/Layout';
import {OfflineReason} from '../../../Common/OfflineReason';
import {OverpaymentSheet} from './OverpaymentSheet';
import {RejectionSheet} from './RejectionSheet';

/** The decisions on one receipt. `onSubmit` takes `{decision, reason?, receivedIdr?}` and returns a promise. */
export function ReviewActions({
  review,
  isLocked,
  error,
  onSubmit,
  onClearError,
}) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const [sheetName, setSheetName] = useState(null);
  const [approveReceipt, isApproving] = useExclusiveAction(() =>
    onSubmit({decision: 'approve'}),
  );

  // Retry in the footer approves, so it must never show the error of a sheet's decision.
  function switchSheet(name) {
    onClearError();
    setSheetName(name);
  }

  const sheetProps = {
    review,
    error,
    onSubmit,
    onClose: () => switchSheet(null),
  };

  return (
    <>
      {!sheetName && <ErrorBanner error={error} onRetry={approveReceipt} />}
      <OfflineReason />
      <Column>
        <Row>
          <Button
            variant="dangerSecondary"
            title={t('review.reject')}
            isDisabled={isOffline || isApproving}
            onPress={() => switchSheet('rejection')}
            style={styles.decision}
          />
          <Button
            icon="check"
            title={t('review.approve')}
            isLoading={isApproving}
            isDisabled={isOffline || isLocked}
            onPress={approveReceipt}
            style={styles.decision}
          />
        </Row>
        <Button
          isCompact
          variant="text"
          title={t('review.overpayment.action')}
          isDisabled={isOffline || isApproving}
          onPress={() => switchSheet('overpayment')}
          style={styles.overpayment}
        />
      </Column>
      {sheetName === 'rejection' && <RejectionSheet {...sheetProps} />}
      {sheetName === 'overpayment' && <OverpaymentSheet {...sheetProps} />}
    </>
  );
}

const styles = StyleSheet.create({
  decision: {flex: 1, paddingHorizontal: spacing.sm},
  overpayment: {marginBottom: -spacing.sm},
});
