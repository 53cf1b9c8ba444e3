import {Children, Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../Theme';
import {Touchable} from './Touchable';

export const Divider = () => <View style={styles.divider} />;

/** A padded white card. With `onPress` it is a button. */
export function Card({onPress, style, ...props}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      style={[styles.card, styles.section, style]}
      {...props}
    />
  );
}

/** A card without padding that draws a line between its children: CardSections or ListRows. */
export function SectionedCard({children, style, ...props}) {
  return (
    <Card style={[styles.sectioned, style]} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

export function CardSection({style, ...props}) {
  return <View style={[styles.section, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  section: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  sectioned: {gap: 0, paddingHorizontal: 0, paddingVertical: 0},
  divider: {height: 1, backgroundColor: colors.border},
});
