import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Path, Svg} from 'react-native-svg';
import {
  buildBarPath,
  getBarIndex,
  layOutBars,
} from '../../../../Services/barChart';
import {colors} from '../../../../Theme';

export const PLOT_HEIGHT = 132;
const GRID_LINE_OFFSETS = [0.5, PLOT_HEIGHT / 2, PLOT_HEIGHT - 0.5];

/** Bars that share the available width. Touching or dragging selects the nearest one. */
export function BarPlot({values, axisMax, selectedIndex, onSelect}) {
  const [width, setWidth] = useState(0);
  const bars = layOutBars(values, {width, height: PLOT_HEIGHT, axisMax});
  const selectedBar = bars[selectedIndex];
  const cursorX = selectedBar.x + selectedBar.width / 2;

  function handleTouch({nativeEvent}) {
    onSelect(
      getBarIndex(nativeEvent.locationX, {width, barCount: values.length}),
    );
  }

  return (
    <View
      aria-hidden
      testID="bar-plot"
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}
      style={styles.plot}>
      <Svg width="100%" height={PLOT_HEIGHT}>
        <Path
          d={GRID_LINE_OFFSETS.map(y => `M0 ${y}H${width}`).join('')}
          stroke={colors.border}
        />
        <Path d={buildBarPath(bars)} fill={colors.primary} />
        <Path
          d={`M${cursorX} 0V${selectedBar.y}`}
          stroke={colors.warning}
          strokeDasharray="3 3"
        />
        <Path
          d={buildBarPath([selectedBar])}
          fill={colors.accent}
          stroke={colors.accent}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // `locationX` is relative to the touched view, which must be this one.
  plot: {pointerEvents: 'box-only'},
});
