import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Line} from 'react-native-svg';
import {colors} from '../../Theme';

const NOTCH_RADIUS = 12;

/** The dashed line across a ticket, with a notch in the screen's colour at each end. */
export function TicketDivider() {
  return (
    <View aria-hidden style={styles.divider}>
      <Svg width="100%" height="100%">
        <Line
          x1="0"
          x2="100%"
          y1={NOTCH_RADIUS}
          y2={NOTCH_RADIUS}
          stroke={colors.border}
          strokeWidth={2}
          strokeDasharray="6 4"
        />
        {['0', '100%'].map(centerX => (
          <Circle
            key={centerX}
            cx={centerX}
            cy={NOTCH_RADIUS}
            r={NOTCH_RADIUS}
            fill={colors.primaryDark}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  divider: {height: 2 * NOTCH_RADIUS},
});
