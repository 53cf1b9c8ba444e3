import {useTranslation} from 'react-i18next';
import {useExport} from '../../../../Hooks/useExport';
import {useIsOffline} from '../../../../Hooks/useIsOffline';
import {createSalesExport} from '../../../../Services/Api/reportsApi';
import {Button} from '../../../Common/Button';
import {ErrorBanner} from '../../../Common/ErrorBanner';
import {OfflineReason} from '../../../Common/OfflineReason';

/** Downloads the report of `range` as an XLSX file. */
export function SalesExportButton({range}) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const {startExport, isExporting, error} = useExport(createSalesExport, range);

  return (
    <>
      <ErrorBanner error={error} onRetry={startExport} />
      <OfflineReason />
      <Button
        isCompact
        variant="secondary"
        icon="tray-arrow-down"
        title={t('finance.report.export')}
        isLoading={isExporting}
        isDisabled={isOffline}
        onPress={startExport}
      />
    </>
  );
}
