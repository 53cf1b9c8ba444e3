import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Line, Rect, Text} from 'react-native-svg';
import {formatDateTime, formatInWib} from '../../Services/dateTime';
import {formatWaveHeight} from '../../Services/weatherText';
import {colors, fonts} from '../../Theme';
import {SEA_STATE_STYLES} from './seaStateStyles';

const PLOT_HEIGHT = 112;
const BASELINE_Y = 130;
const CHART_HEIGHT = 152;
const MIN_BAR_HEIGHT = 3;
const BAR_WIDTH_RATIO = 0.74;
const BAR_RADIUS = 5;
const WARNING_COLORS = {caution: colors.accent, danger: colors.danger};

const getY = fraction =>
  BASELINE_Y - Math.max(fraction * PLOT_HEIGHT, MIN_BAR_HEIGHT);

function ChartText({color = 'textSecondary', font = 'regular', ...props}) {
  return (
    <Text
      fill={colors[color]}
      fontFamily={fonts[font]}
      fontSize={12}
      textAnchor="middle"
      {...props}
    />
  );
}

function Bar({bar: {period, heightFraction, isClipped}, isCurrent, x, width}) {
  const y = getY(period ? heightFraction : 1);
  const frame = {x, y, width, height: BASELINE_Y - y, rx: BAR_RADIUS};
  // A full-height outline, because an absent bar would read as a flat sea.
  if (!period) {
    return (
      <Rect
        {...frame}
        fill="none"
        stroke={colors.inputBorder}
        strokeDasharray="2 3"
      />
    );
  }
  const calmColor = isCurrent ? colors.primary : colors.primaryLight;
  return (
    <>
      <Rect
        {...frame}
        fill={WARNING_COLORS[period.warningLevel] ?? calmColor}
      />
      {isClipped && (
        <Rect x={x} y={y + 10} width={width} height={3} fill={colors.surface} />
      )}
    </>
  );
}

/** The bars of `buildWaveChart`, with the caution line, the peak's height and the weekdays. */
export function WaveChart({chart: {bars, peakIndex, cautionFraction}}) {
  const {t} = useTranslation();
  const peak = bars[peakIndex].period;
  const getX = barOffset => `${(barOffset / bars.length) * 100}%`;
  const barInset = (1 - BAR_WIDTH_RATIO) / 2;

  function renderDateLabel({startTime, date, isFirstOfDate}, index) {
    // A label is wider than one bar, so it would run into that of the next date.
    if (!isFirstOfDate || bars[index + 1]?.isFirstOfDate) {
      return null;
    }
    const isLast = index === bars.length - 1;
    return (
      <ChartText
        key={startTime}
        x={getX(isLast ? bars.length : index + barInset)}
        y={CHART_HEIGHT - 3}
        textAnchor={isLast ? 'end' : 'start'}>
        {index === 0 ? t('weather.now') : formatInWib(date, 'ddd')}
      </ChartText>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('weather.chart.description', {
        height: formatWaveHeight(peak.waveMaxM),
        time: formatDateTime(peak.validFrom),
      })}>
      <Svg width="100%" height={CHART_HEIGHT}>
        {bars.map((bar, index) => (
          <Bar
            key={bar.startTime}
            bar={bar}
            isCurrent={index === 0}
            x={getX(index + barInset)}
            width={getX(BAR_WIDTH_RATIO)}
          />
        ))}
        <Line
          x1="0"
          x2="100%"
          y1={getY(cautionFraction)}
          y2={getY(cautionFraction)}
          stroke={colors.warning}
          strokeDasharray="4 3"
        />
        <ChartText
          x={getX(peakIndex + 0.5)}
          y={getY(bars[peakIndex].heightFraction) - 6}
          color={SEA_STATE_STYLES[peak.warningLevel].tone}
          font="bold">
          {formatWaveHeight(peak.waveMaxM)}
        </ChartText>
        {bars.map(renderDateLabel)}
      </Svg>
    </View>
  );
}
