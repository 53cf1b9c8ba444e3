import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing, tones} from '../../Theme';
import {AppText} from '../Common/AppText';
import {Icon} from '../Common/Icon';
import {Column, Row} from '../Common/Layout';

const MARKER_SIZE = 28;

function TimelineStep({step: {icon, tone, title, details}, isLast}) {
  const {foreground, background} = tones[tone];
  return (
    <Row accessible style={styles.step}>
      <View style={styles.track}>
        <View style={[styles.marker, {backgroundColor: colors[background]}]}>
          <Icon name={icon} size={16} color={foreground} />
        </View>
        {!isLast && <View style={styles.connector} />}
      </View>
      <Column isFlexible style={[styles.text, !isLast && styles.aboveStep]}>
        <AppText variant="bodyStrong">{title}</AppText>
        {details.filter(Boolean).map(detail => (
          <AppText key={detail} variant="caption" color="textSecondary">
            {detail}
          </AppText>
        ))}
      </Column>
    </Row>
  );
}

/** Steps joined by a vertical line. A step is `{icon, tone, title, details}`; empty details are omitted. */
export function Timeline({steps}) {
  return (
    <View>
      {steps.map((step, index) => (
        <TimelineStep
          key={index}
          step={step}
          isLast={index === steps.length - 1}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  step: {alignItems: 'stretch'},
  track: {alignItems: 'center'},
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.full,
  },
  connector: {flex: 1, width: 2, backgroundColor: colors.border},
  text: {paddingTop: 3},
  aboveStep: {paddingBottom: spacing.md},
});
