import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ResourceView} from '../../../Components/Common/ResourceView';
import {Screen} from '../../../Components/Common/Screen';
import {StateMessage} from '../../../Components/Common/StateMessage';
import {ChipSelector} from '../../../Components/Operator/ChipSelector';
import {DateRangeFields} from '../../../Components/Operator/Finance/Report/DateRangeFields';
import {ReceivedSections} from '../../../Components/Operator/Finance/Report/ReceivedSections';
import {RefundTotals} from '../../../Components/Operator/Finance/Report/RefundTotals';
import {SalesExportButton} from '../../../Components/Operator/Finance/Report/SalesExportButton';
import {useResource} from '../../../Hooks/useResource';
import {useServerNow} from '../../../Hooks/useServerNow';
import {getSalesReport} from '../../../Services/Api/reportsApi';
import {getWibDate} from '../../../Services/dateTime';
import {
  formatDateRange,
  getPresetRange,
  RANGE_PRESETS,
} from '../../../Services/reportRange';
import {joinDetails} from '../../../Services/text';

/** The money received and refunded in a range of dates. */
export function SalesReportScreen({navigation}) {
  const {t} = useTranslation();
  const today = getWibDate(useServerNow());
  const [preset, setPreset] = useState('last7Days');
  const [customRange, setCustomRange] = useState(null);
  const range =
    preset === 'custom' ? customRange : getPresetRange(preset, today);
  const resource = useResource(getSalesReport, range);

  function handlePresetChange(value) {
    setCustomRange(range);
    setPreset(value);
  }

  const renderReport = report => (
    <>
      {report.paymentCount > 0 ? (
        <ReceivedSections report={report} />
      ) : (
        <StateMessage
          illustration="noTrips"
          title={t('finance.report.empty.title')}
          message={t('finance.report.empty.message')}
        />
      )}
      <RefundTotals report={report} />
    </>
  );

  return (
    <Screen
      title={t('finance.report.title')}
      subtitle={joinDetails(formatDateRange(range), t('common.wib'))}
      onBack={navigation.goBack}
      footer={<SalesExportButton range={range} />}>
      <ResourceView
        resource={resource}
        header={
          <>
            <ChipSelector
              options={[...RANGE_PRESETS, 'custom'].map(value => ({
                value,
                label: t(`finance.report.presets.${value}`),
              }))}
              value={preset}
              onChange={handlePresetChange}
            />
            {preset === 'custom' && (
              <DateRangeFields
                range={range}
                maxDate={today}
                onChange={setCustomRange}
              />
            )}
          </>
        }>
        {renderReport}
      </ResourceView>
    </Screen>
  );
}
