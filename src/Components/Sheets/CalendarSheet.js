import {MonthCalendar} from '../Forms/MonthCalendar';
import {BottomSheet} from './BottomSheet';

/** A sheet that picks a date and then closes. Other props go to MonthCalendar. */
export function CalendarSheet({title, onChange, onClose, ...calendarProps}) {
  function handleChange(date) {
    onChange(date);
    onClose();
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <MonthCalendar {...calendarProps} onChange={handleChange} />
    </BottomSheet>
  );
}
