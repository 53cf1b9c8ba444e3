import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../Theme';
import {AppText} from '../Common/AppText';
import {Icon} from '../Common/Icon';
import {Column, Row} from '../Common/Layout';

/** Returns the style of a field's bordered box. */
export const getFieldBoxStyle = ({isFocused, error}) => [
  styles.box,
  isFocused && styles.focusedBox,
  Boolean(error) && styles.invalidBox,
];

/** A field's label above it, and its error or hint under it. */
export function FieldFrame({label, hint, error, style, children}) {
  return (
    <Column gap="xs" style={style}>
      {Boolean(label) && (
        <AppText aria-hidden variant="caption" color="textSecondary">
          {label}
        </AppText>
      )}
      {children}
      {Boolean(error) && (
        <Row accessible gap="xs" role="alert" aria-live="polite">
          <Icon name="alert-circle" size={16} color="danger" />
          <AppText variant="caption" color="danger" style={styles.message}>
            {error}
          </AppText>
        </Row>
      )}
      {!error && Boolean(hint) && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  focusedBox: {
    paddingHorizontal: 13,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  invalidBox: {
    paddingHorizontal: 13,
    borderWidth: 2,
    borderColor: colors.danger,
  },
  message: {flex: 1},
});
