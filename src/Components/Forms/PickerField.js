import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {formatFullDate} from '../../Services/dateTime';
import {AppText} from '../Common/AppText';
import {Icon} from '../Common/Icon';
import {Touchable} from '../Common/Touchable';
import {CalendarSheet} from '../Sheets/CalendarSheet';
import {OptionSheet} from '../Sheets/OptionSheet';
import {TimeSheet} from '../Sheets/TimeSheet';
import {FieldFrame, getFieldBoxStyle} from './FieldFrame';

/** A field that shows `text` and opens a sheet to change its value. Other props go to the sheet. */
function PickerField({
  sheet: Sheet,
  ref,
  label,
  hint,
  error,
  text,
  icon,
  onBlur,
  style,
  ...sheetProps
}) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const shownText = text || t('pickers.placeholder');

  function handleOpen() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function handleClose() {
    setIsOpen(false);
    onBlur?.();
  }

  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <Touchable
        ref={ref}
        aria-label={`${label}: ${shownText}`}
        onPress={handleOpen}
        style={getFieldBoxStyle({error})}>
        <AppText color={text ? 'text' : 'textSecondary'} style={styles.text}>
          {shownText}
        </AppText>
        <Icon name={icon} size={22} />
      </Touchable>
      {isOpen && <Sheet title={label} onClose={handleClose} {...sheetProps} />}
    </FieldFrame>
  );
}

/** Picks one of `options`. See OptionSheet. */
export function SelectField(props) {
  const option = props.options.find(({value}) => value === props.value);
  return (
    <PickerField
      sheet={OptionSheet}
      icon="chevron-down"
      text={option?.label}
      {...props}
    />
  );
}

/** Picks a `YYYY-MM-DD` date between `minDate` and `maxDate`. */
export function DateField(props) {
  return (
    <PickerField
      sheet={CalendarSheet}
      icon="calendar-month-outline"
      text={props.value && formatFullDate(props.value)}
      {...props}
    />
  );
}

/** Picks an `HH:mm` time of day in WIB. */
export function TimeField(props) {
  return (
    <PickerField
      sheet={TimeSheet}
      icon="clock-outline"
      text={props.value && `${props.value} WIB`}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: {flex: 1},
});
