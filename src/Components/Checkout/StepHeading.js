import {StyleSheet, View} from 'react-native';
import {colors, radii} from '../../Theme';
import {AppText} from '../Common/AppText';
import {Row} from '../Common/Layout';

/** The heading of a numbered step. */
export function StepHeading({number, title}) {
  return (
    <Row>
      <View style={styles.badge}>
        <AppText variant="label" color="textOnDark">
          {number}
        </AppText>
      </View>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 26,
    height: 26,
    borderRadius: radii.full,
    backgroundColor: colors.primaryDark,
  },
  title: {flex: 1},
});
