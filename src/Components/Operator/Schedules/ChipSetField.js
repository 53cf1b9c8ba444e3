import {StyleSheet} from 'react-native';
import {spacing} from '../../../Theme';
import {Chip} from '../../Common/Chip';
import {Row} from '../../Common/Layout';
import {FieldFrame} from '../../Forms/FieldFrame';

/** Picks any number of `options`, each `{value, label}`. `value` lists them in the options' order. */
export function ChipSetField({label, error, options, value, onChange}) {
  function toggleOption(toggledValue) {
    const values = value.includes(toggledValue)
      ? value.filter(item => item !== toggledValue)
      : [...value, toggledValue];
    onChange(
      options.map(option => option.value).filter(item => values.includes(item)),
    );
  }

  return (
    <FieldFrame label={label} error={error}>
      <Row gap="sm" isWrapping style={styles.chips}>
        {options.map(option => (
          <Chip
            key={option.value}
            role="checkbox"
            label={option.label}
            isSelected={value.includes(option.value)}
            onPress={() => toggleOption(option.value)}
            style={styles.chip}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: {rowGap: spacing.sm},
  chip: {minWidth: '22%', paddingHorizontal: 10},
});
