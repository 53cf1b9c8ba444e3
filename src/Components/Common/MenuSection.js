import {StyleSheet} from 'react-native';
import {spacing} from '../../Theme';
import {AppText} from './AppText';
import {SectionedCard} from './Card';
import {Column} from './Layout';

/** A card of ListRows under a small title. */
export function MenuSection({title, children}) {
  return (
    <Column gap="sm" style={styles.section}>
      <AppText role="heading" variant="captionStrong" color="textSecondary">
        {title}
      </AppText>
      <SectionedCard>{children}</SectionedCard>
    </Column>
  );
}

const styles = StyleSheet.create({
  section: {marginTop: spacing.xs},
});
