import {useTranslation} from 'react-i18next';
import {useIsOffline} from '../../../Hooks/useIsOffline';
import {formatInWib} from '../../../Services/dateTime';
import {joinDetails} from '../../../Services/text';
import {formatVoyageTitle} from '../../../Services/voyages';
import {AppText} from '../../Common/AppText';
import {Banner} from '../../Common/Banner';
import {Button} from '../../Common/Button';
import {ErrorBanner} from '../../Common/ErrorBanner';
import {LabeledValue} from '../../Common/LabeledValue';
import {Column, Row} from '../../Common/Layout';
import {OfflineReason} from '../../Common/OfflineReason';
import {StatusChip} from '../../Common/StatusChip';
import {BottomSheet} from '../../Sheets/BottomSheet';

function groupByMonth(occurrences) {
  const groups = new Map();
  for (const occurrence of occurrences) {
    const month = formatInWib(occurrence.departAt, 'MMMM YYYY');
    groups.set(month, [...(groups.get(month) ?? []), occurrence]);
  }
  return [...groups];
}

function OccurrenceChip({occurrence: {departAt, isDuplicate}}) {
  const {t} = useTranslation();
  const day = formatInWib(departAt, 'ddd D');
  return isDuplicate ? (
    <StatusChip
      tone="warning"
      icon="content-duplicate"
      label={joinDetails(day, t('schedules.preview.exists'))}
    />
  ) : (
    <StatusChip icon="plus" label={day} />
  );
}

/** The dates that a recurring schedule would add, by month. Those that exist already are marked. */
export function SchedulePreviewSheet({
  schedule,
  occurrences,
  isSaving,
  error,
  onConfirm,
  onClose,
}) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const newCount = occurrences.filter(({isDuplicate}) => !isDuplicate).length;
  const duplicateCount = occurrences.length - newCount;
  return (
    <BottomSheet
      title={t('schedules.preview.title')}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={error} onRetry={onConfirm} />
          <OfflineReason />
          <Button
            title={t('schedules.preview.confirm', {count: newCount})}
            isLoading={isSaving}
            isDisabled={newCount === 0 || isOffline}
            onPress={onConfirm}
          />
        </>
      }>
      <LabeledValue
        variant="subheading"
        label={schedule.vesselOrFlightNo}
        value={formatVoyageTitle(schedule)}
      />
      {duplicateCount > 0 && (
        <Banner
          tone="warning"
          icon="content-duplicate"
          message={t('schedules.preview.duplicates', {count: duplicateCount})}
        />
      )}
      {groupByMonth(occurrences).map(([month, monthOccurrences]) => (
        <Column key={month} gap="sm">
          <AppText variant="captionStrong" color="textSecondary">
            {month}
          </AppText>
          <Row gap="xs" isWrapping>
            {monthOccurrences.map(occurrence => (
              <OccurrenceChip
                key={occurrence.departAt}
                occurrence={occurrence}
              />
            ))}
          </Row>
        </Column>
      ))}
    </BottomSheet>
  );
}
