import {StyleSheet} from 'react-native';
import {useIsNarrowLayout} from '../../Hooks/useIsNarrowLayout';
import {spacing} from '../../Theme';
import {CopyButton} from './CopyButton';
import {LabeledValue} from './LabeledValue';
import {Row} from './Layout';

/** A card row with a large `value`, and a button that copies `copiedText`. */
export function CopyRow({label, value, copiedText}) {
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <Row gap="sm" isSpread isWrapping style={styles.row}>
      <LabeledValue
        style={styles.value}
        variant={isNarrowLayout ? 'subheading' : 'numericValue'}
        label={label}
        value={value}
      />
      <CopyButton label={label} text={copiedText} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
  value: {flexShrink: 1},
});
