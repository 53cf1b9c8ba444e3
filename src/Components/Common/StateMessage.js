import {Image, StyleSheet, View} from 'react-native';
import error from '../../Assets/Images/state-error.png';
import highWaves from '../../Assets/Images/state-high-waves.png';
import noDepartures from '../../Assets/Images/state-no-departures.png';
import noTrips from '../../Assets/Images/state-no-trips.png';
import offline from '../../Assets/Images/state-offline.png';
import paid from '../../Assets/Images/state-paid.png';
import underReview from '../../Assets/Images/state-under-review.png';
import {spacing} from '../../Theme';
import {AppText} from './AppText';
import {Button} from './Button';

const ILLUSTRATIONS = {
  error,
  highWaves,
  noDepartures,
  noTrips,
  offline,
  paid,
  underReview,
};

/** An empty, error or result state: an illustration, what happened, and the next action. */
export function StateMessage({
  illustration,
  title,
  message,
  actionTitle,
  onAction,
}) {
  return (
    <View style={styles.container}>
      <Image
        aria-hidden
        source={ILLUSTRATIONS[illustration]}
        style={styles.illustration}
      />
      <AppText role="heading" variant="subheading" align="center">
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      )}
      {onAction && (
        <Button
          title={actionTitle}
          onPress={() => onAction()}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  illustration: {width: 200, height: 150, marginBottom: spacing.xs},
  action: {minWidth: 180, marginTop: spacing.md, paddingHorizontal: spacing.xl},
});
