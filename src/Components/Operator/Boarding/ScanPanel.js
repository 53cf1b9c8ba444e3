import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsOffline} from '../../../Hooks/useIsOffline';
import {formatApiError, isRetryable} from '../../../Services/errorMessage';
import {colors, radii, spacing} from '../../../Theme';
import {Banner} from '../../Common/Banner';
import {Button} from '../../Common/Button';
import {IconButton} from '../../Common/IconButton';
import {Column, Row} from '../../Common/Layout';
import {OfflineReason} from '../../Common/OfflineReason';
import {CheckInResult} from './CheckInResult';
import {ResultBanner} from './ResultBanner';

function ScanStatus({checkIn: {outcome, isChecking, retryScan}}) {
  const {t} = useTranslation();
  if (isChecking) {
    return <ResultBanner color="primary" title={t('checkIn.checking')} />;
  }
  if (!outcome) {
    return <Banner icon="qrcode-scan" message={t('checkIn.instruction')} />;
  }
  if (outcome.error) {
    return (
      <Column gap="md">
        <ResultBanner
          color="textSecondary"
          icon="cloud-alert-outline"
          title={t('checkIn.noResult')}
          subtitle={formatApiError(outcome.error)}
        />
        {isRetryable(outcome.error) && (
          <Button
            icon="refresh"
            title={t('common.retry')}
            onPress={retryScan}
          />
        )}
      </Column>
    );
  }
  return <CheckInResult outcome={outcome} />;
}

/** The white panel under the viewfinder: the latest scan of `useCheckIn`, and the alternatives to scanning. */
export function ScanPanel({checkIn, onTypeCode, onOpenManifest}) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  return (
    <Column
      gap="md"
      style={[
        styles.panel,
        {paddingBottom: Math.max(insets.bottom + spacing.xs, spacing.lg)},
      ]}>
      <ScrollView persistentScrollbar>
        <ScanStatus checkIn={checkIn} />
      </ScrollView>
      <OfflineReason />
      <Row gap="sm">
        <Button
          variant="secondary"
          icon="keyboard-outline"
          title={t('checkIn.code.title')}
          isDisabled={isOffline || checkIn.isChecking}
          onPress={onTypeCode}
          style={styles.typeButton}
        />
        {onOpenManifest && (
          <IconButton
            variant="tonal"
            icon="account-search-outline"
            label={t('manifest.title')}
            onPress={onOpenManifest}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: {
    maxHeight: '58%',
    padding: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  typeButton: {flex: 1},
});
