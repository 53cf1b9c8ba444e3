import {useTranslation} from 'react-i18next';
import {
  formatRecentTime,
  formatRelativeDate,
  formatTime,
  getWibDate,
} from '../../Services/dateTime';
import {getEarliestPickupTime, isPickupTooSoon} from '../../Services/shuttles';
import {IconText} from '../Common/IconText';
import {TimeField} from '../Forms/PickerField';
import {DateStrip} from '../Sections/DateStrip';

/** Picks a Pickup's date and time in one sheet. It names the earliest time when that is too soon. */
export function PickupField({value, leadTime, error, onChange, ...props}) {
  const {t} = useTranslation();
  const {now, leadTimeHours} = leadTime;
  const earliestTime = getEarliestPickupTime(leadTime);
  const minDate = getWibDate(earliestTime);
  // minDate can pass value.date while the screen is open.
  const selectedDate = value.date > minDate ? value.date : minDate;
  const leadTimeMessage = t('shuttle.leadTime', {
    hours: leadTimeHours,
    time: formatRecentTime(earliestTime, now),
  });
  return (
    <TimeField
      label={t('shuttle.pickup')}
      text={
        value.timeOfDay &&
        t('shuttle.pickupValue', {
          date: formatRelativeDate(value.date, now),
          time: value.timeOfDay,
        })
      }
      hint={value.timeOfDay === '' && leadTimeMessage}
      error={isPickupTooSoon(value, leadTime) ? leadTimeMessage : error}
      value={value.timeOfDay || formatTime(earliestTime)}
      onChange={timeOfDay => onChange({date: selectedDate, timeOfDay})}
      {...props}>
      <IconText icon="information-outline" text={leadTimeMessage} />
      <DateStrip
        value={selectedDate}
        minDate={minDate}
        onChange={date => onChange({...value, date})}
      />
    </TimeField>
  );
}
