import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  addDays,
  formatFullDate,
  formatInWib,
  getDayOffset,
} from '../../Services/dateTime';
import {colors, radii, sizes, spacing} from '../../Theme';
import {AppText} from '../Common/AppText';
import {Icon} from '../Common/Icon';
import {Row} from '../Common/Layout';
import {Touchable} from '../Common/Touchable';
import {CalendarSheet} from '../Sheets/CalendarSheet';

const DAY_COUNT = 5;
const DAYS_BEFORE_SELECTION = 2;

/**
 * Five days around the selected date, and a button that opens the calendar.
 * `getDayNote(date, isSelected)` can return `{label, content}` for a day's third line.
 */
export function DateStrip({value, minDate, onChange, getDayNote}) {
  const {t} = useTranslation();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const earlierDayCount = Math.min(
    DAYS_BEFORE_SELECTION,
    minDate ? getDayOffset(value, minDate) : Infinity,
  );
  const dates = Array.from({length: DAY_COUNT}, (_, index) =>
    addDays(value, index - earlierDayCount),
  );

  return (
    <Row role="radiogroup" style={styles.strip}>
      {dates.map(date => {
        const isSelected = date === value;
        const captionColor = isSelected ? 'primaryLight' : 'textSecondary';
        const note = getDayNote?.(date, isSelected);
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={[formatFullDate(date), note?.label]
              .filter(Boolean)
              .join(', ')}
            onPress={() => onChange(date)}
            style={[styles.day, isSelected && styles.selectedDay]}>
            <AppText
              variant="caption"
              color={captionColor}
              maxFontSizeMultiplier={1.2}>
              {formatInWib(date, 'ddd')}
            </AppText>
            <AppText
              variant="subheading"
              color={isSelected ? 'textOnDark' : 'text'}>
              {formatInWib(date, 'D')}
            </AppText>
            {note?.content ?? (
              <AppText
                variant="caption"
                color={captionColor}
                maxFontSizeMultiplier={1.2}>
                {formatInWib(date, 'MMM')}
              </AppText>
            )}
          </Touchable>
        );
      })}
      <Touchable
        aria-label={t('pickers.date')}
        onPress={() => setIsCalendarOpen(true)}
        style={styles.calendarButton}>
        <Icon name="calendar-month-outline" size={24} color="primary" />
      </Touchable>
      {isCalendarOpen && (
        <CalendarSheet
          title={t('pickers.date')}
          value={value}
          minDate={minDate}
          onChange={onChange}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {alignItems: 'stretch', gap: 5},
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.banner,
    backgroundColor: colors.surface,
  },
  selectedDay: {
    borderColor: colors.primaryDark,
    backgroundColor: colors.primaryDark,
  },
  calendarButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    borderRadius: radii.banner,
    backgroundColor: colors.primarySurface,
  },
});
