import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../Common/AppText';
import {Button} from '../Common/Button';
import {Chip} from '../Common/Chip';
import {IconButton} from '../Common/IconButton';
import {Column, Row} from '../Common/Layout';
import {BottomSheet} from './BottomSheet';

const HOURS = Array.from({length: 24}, (_, hour) => hour);
const MINUTES = [0, 10, 15, 20, 30, 45];

const padNumber = number => String(number).padStart(2, '0');

function NumberGrid({label, numbers, value, onChange}) {
  return (
    <Column gap="xs">
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <View role="radiogroup" style={styles.grid}>
        {numbers.map(number => (
          <Chip
            key={number}
            label={padNumber(number)}
            aria-label={`${label} ${padNumber(number)}`}
            isSelected={number === value}
            onPress={() => onChange(number)}
            style={styles.cell}
          />
        ))}
      </View>
    </Column>
  );
}

/** A sheet that picks an `HH:mm` time of day in WIB, to the minute. `children` go above it. */
export function TimeSheet({title, value, onChange, onClose, children}) {
  const {t} = useTranslation();
  const [[hour, minute], setTime] = useState(
    (value || '09:00').split(':').map(Number),
  );
  const timeOfDay = `${padNumber(hour)}:${padNumber(minute)}`;

  function handleConfirm() {
    onChange(timeOfDay);
    onClose();
  }

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={<Button title={t('common.done')} onPress={handleConfirm} />}>
      {children}
      <Row isSpread>
        <IconButton
          variant="tonal"
          icon="minus"
          label={t('pickers.earlierMinute')}
          isDisabled={minute === 0}
          onPress={() => setTime([hour, minute - 1])}
        />
        <AppText variant="display" aria-live="polite" maxFontSizeMultiplier={1}>
          {timeOfDay} <AppText color="textSecondary">{t('common.wib')}</AppText>
        </AppText>
        <IconButton
          variant="tonal"
          icon="plus"
          label={t('pickers.laterMinute')}
          isDisabled={minute === 59}
          onPress={() => setTime([hour, minute + 1])}
        />
      </Row>
      <NumberGrid
        label={t('pickers.hour')}
        numbers={HOURS}
        value={hour}
        onChange={number => setTime([number, minute])}
      />
      <NumberGrid
        label={t('pickers.minute')}
        numbers={MINUTES}
        value={minute}
        onChange={number => setTime([hour, number])}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 4,
  },
  cell: {width: '15.6%', paddingHorizontal: 0},
});
