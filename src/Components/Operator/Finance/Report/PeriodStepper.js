import {useTranslation} from 'react-i18next';
import {formatRupiah} from '../../../../Services/currency';
import {formatFullDate} from '../../../../Services/dateTime';
import {formatDateRange} from '../../../../Services/reportRange';
import {AppText} from '../../../Common/AppText';
import {IconButton} from '../../../Common/IconButton';
import {Column, Row} from '../../../Common/Layout';

/** The figures of the selected SalesPeriod, between arrows that select the previous and the next. */
export function PeriodStepper({unit, periods, selectedIndex, onSelect}) {
  const {t} = useTranslation();
  const period = periods[selectedIndex];
  return (
    <Row gap="sm">
      <IconButton
        variant="tonal"
        icon="chevron-left"
        label={t(`finance.report.${unit}.previous`)}
        isDisabled={selectedIndex === 0}
        onPress={() => onSelect(selectedIndex - 1)}
      />
      <Column isFlexible accessible aria-live="polite">
        <AppText variant="caption" color="textSecondary" align="center">
          {unit === 'day'
            ? formatFullDate(period.from)
            : formatDateRange(period)}
        </AppText>
        <AppText variant="subheading" align="center">
          {formatRupiah(period.receivedIdr)}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="center">
          {t('finance.report.periodRefunded', {
            amount: formatRupiah(period.refundedIdr),
          })}
        </AppText>
      </Column>
      <IconButton
        variant="tonal"
        icon="chevron-right"
        label={t(`finance.report.${unit}.next`)}
        isDisabled={selectedIndex === periods.length - 1}
        onPress={() => onSelect(selectedIndex + 1)}
      />
    </Row>
  );
}
