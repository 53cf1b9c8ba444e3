import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useExport} from '../../../Hooks/useExport';
import {useIsOffline} from '../../../Hooks/useIsOffline';
import {createManifestExport} from '../../../Services/Api/voyagesApi';
import {countManifestPax} from '../../../Services/manifest';
import {AppText} from '../../Common/AppText';
import {Button} from '../../Common/Button';
import {Card, Divider} from '../../Common/Card';
import {ErrorBanner} from '../../Common/ErrorBanner';
import {Row} from '../../Common/Layout';
import {CheckInProgress} from './CheckInProgress';

/** A voyage's check-in progress, and the export of its ticketed passengers. */
export function ManifestSummary({voyageId, entries}) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const {startExport, isExporting, error} = useExport(
    createManifestExport,
    voyageId,
  );

  return (
    <Card>
      <CheckInProgress {...countManifestPax(entries)} />
      <Divider />
      <Row isWrapping>
        <AppText variant="caption" color="textSecondary" style={styles.hint}>
          {t(isOffline ? 'common.offlineReason' : 'manifest.exportHint')}
        </AppText>
        <Button
          isCompact
          variant="secondary"
          icon="tray-arrow-down"
          title={t('manifest.export')}
          isLoading={isExporting}
          isDisabled={isOffline}
          onPress={startExport}
        />
      </Row>
      <ErrorBanner error={error} onRetry={startExport} />
    </Card>
  );
}

const styles = StyleSheet.create({
  hint: {flexGrow: 1, flexBasis: 100},
});
