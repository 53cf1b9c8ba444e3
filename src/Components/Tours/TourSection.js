import {StyleSheet} from 'react-native';
import {spacing} from '../../Theme';
import {AppText} from '../Common/AppText';
import {Column} from '../Common/Layout';

/** A part of the tour page, under a heading. */
export function TourSection({title, children}) {
  return (
    <Column gap="sm" style={styles.section}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: {marginTop: spacing.xs},
});
