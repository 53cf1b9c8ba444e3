import {useTranslation} from 'react-i18next';
import {
  MAX_REPORT_DAYS,
  setRangeEnd,
  setRangeStart,
} from '../../../../Services/reportRange';
import {Card} from '../../../Common/Card';
import {DateField} from '../../../Forms/PickerField';

/** Picks both ends of a DateRange. Every range that it passes to `onChange` is valid. */
export function DateRangeFields({range, maxDate, onChange}) {
  const {t} = useTranslation();
  return (
    <Card>
      <DateField
        label={t('finance.report.from')}
        value={range.from}
        maxDate={maxDate}
        onChange={date => onChange(setRangeStart(range, date))}
      />
      <DateField
        label={t('finance.report.to')}
        hint={t('finance.report.rangeHint', {max: MAX_REPORT_DAYS})}
        value={range.to}
        maxDate={maxDate}
        onChange={date => onChange(setRangeEnd(range, date))}
      />
    </Card>
  );
}
