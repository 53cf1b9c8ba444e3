import moment from 'moment';
import {createContext, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Calendar} from 'react-native-calendars';
import {formatFullDate, formatInWib} from '../../Services/dateTime';
import {colors, radii, sizes, spacing} from '../../Theme';
import {AppText} from '../Common/AppText';
import {IconButton} from '../Common/IconButton';
import {Column, Row} from '../Common/Layout';
import {Touchable} from '../Common/Touchable';

const MONDAY_FIRST_WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];
const CALENDAR_THEME = {weekVerticalMargin: 0};

// The library's own `state` never marks the phone's current date as disabled.
const SelectionContext = createContext(null);

function MonthHeader({month, addMonth}) {
  const {t, i18n} = useTranslation();
  const weekdayNames = moment.localeData(i18n.language).weekdaysShort();
  return (
    <Column gap="sm" style={styles.header}>
      <Row isSpread>
        <IconButton
          variant="tonal"
          icon="chevron-left"
          label={t('pickers.previousMonth')}
          onPress={() => addMonth(-1)}
        />
        <AppText variant="subheading" aria-live="polite">
          {formatInWib(month.toString('yyyy-MM-dd'), 'MMMM YYYY')}
        </AppText>
        <IconButton
          variant="tonal"
          icon="chevron-right"
          label={t('pickers.nextMonth')}
          onPress={() => addMonth(1)}
        />
      </Row>
      <Row aria-hidden gap="none">
        {MONDAY_FIRST_WEEKDAYS.map(weekday => (
          <AppText
            key={weekday}
            variant="label"
            color="textSecondary"
            align="center"
            style={styles.weekday}>
            {weekdayNames[weekday]}
          </AppText>
        ))}
      </Row>
    </Column>
  );
}

function DayCell({date: {dateString, day}}) {
  const {value, minDate, maxDate, onChange} = useContext(SelectionContext);
  const isSelected = dateString === value;
  const isDisabled = dateString < minDate || dateString > maxDate;
  return (
    <Touchable
      aria-label={formatFullDate(dateString)}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onChange(dateString)}
      style={[
        styles.day,
        isSelected && styles.selectedDay,
        isDisabled && styles.disabledDay,
      ]}>
      <AppText
        variant={isSelected ? 'bodyStrong' : 'body'}
        color={isSelected ? 'textOnDark' : 'text'}>
        {day}
      </AppText>
    </Touchable>
  );
}

/** A month of dates, from Monday. It opens on `value`, or on `minDate` without one. */
export function MonthCalendar({value, minDate, maxDate, onChange}) {
  return (
    <SelectionContext value={{value, minDate, maxDate, onChange}}>
      <Calendar
        hideExtraDays
        firstDay={1}
        initialDate={value || minDate}

        customHeader={MonthHeader}
        dayComponent={DayCell}

        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
    </SelectionContext>
  );
}

const styles = StyleSheet.create({
  // Six weeks high, so that the month buttons do not move between months.
  calendar: {minHeight: 8 * sizes.touchTarget, paddingLeft: 0, paddingRight: 0},
  header: {marginBottom: spacing.sm},
  weekday: {flex: 1},
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    width: '100%',
    height: sizes.touchTarget,
    borderRadius: radii.input,
  },
  selectedDay: {backgroundColor: colors.primaryDark},
  disabledDay: {opacity: 0.3},
});
