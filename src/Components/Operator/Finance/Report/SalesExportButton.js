import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {useExclusiveAction} from '../../../../Hooks/useExclusiveAction';
import {useIsOffline} from '../../../../Hooks/useIsOffline';
import {useCreateSalesExportMutation} from '../../../../Services/Api/reportsApi';
import {Button} from '../../../Common/Button';
import {ErrorBanner} from '../../../Common/ErrorBanner';
import {OfflineReason} from '../../../Common/OfflineReason';

/** Downloads the report of `range` as an XLSX file, through the phone's browser. */
export function SalesExportButton({range}) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const [createExport, {error}] = useCreateSalesExportMutation();
  const [exportReport, isExporting] = useExclusiveAction(async () => {
    const {data} = await createExport(range);
    if (data) {
      await Linking.openURL(data.url);
    }
  });

  return (
    <>
      <ErrorBanner error={error} onRetry={exportReport} />
      <OfflineReason />
      <Button
        isCompact
        variant="secondary"
        icon="tray-arrow-down"
        title={t('finance.report.export')}
        isLoading={isExporting}
        isDisabled={isOffline}
        onPress={exportReport}
      />
    </>
  );
}
