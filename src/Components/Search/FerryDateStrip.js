import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSeaForecast} from '../../Hooks/useSeaForecast';
import {
  getDayRange,
  getSailingRange,
  getSeaState,
} from '../../Services/seaForecast';
import {formatWaveHeight} from '../../Services/weatherText';
import {tones} from '../../Theme';
import {AppText} from '../Common/AppText';
import {Icon} from '../Common/Icon';
import {Row} from '../Common/Layout';
import {DateStrip} from '../Sections/DateStrip';
import {ForecastBanner} from '../Weather/ForecastBanner';
import {SEA_STATE_STYLES} from '../Weather/seaStateStyles';

const SELECTED_NOTE_COLORS = {
  none: 'primaryLight',
  uncertain: 'primaryLight',
  caution: 'accentLight',
  danger: 'dangerSurface',
};

function WaveNote({height, seaState, isSelected}) {
  const {icon, tone} = SEA_STATE_STYLES[seaState];
  const color = isSelected
    ? SELECTED_NOTE_COLORS[seaState]
    : tones[tone].foreground;
  return (
    <Row style={styles.note}>
      <Icon name={icon} size={12} color={color} />
      <AppText
        variant="captionStrong"
        color={color}
        maxFontSizeMultiplier={1.1}>
        {height}
      </AppText>
    </Row>
  );
}

/** The date strip with each day's highest wave, above the wave banner of the selected day. */
export function FerryDateStrip({
  departures = [],
  onOpenWeather,
  ...stripProps
}) {
  const {t} = useTranslation();
  const forecast = useSeaForecast();
  const {summarizeRange} = forecast;
  const sailingRange = getSailingRange(stripProps.value, departures);
  const isHighestOvernight =
    summarizeRange(sailingRange)?.waveMaxM !==
    summarizeRange(getDayRange(stripProps.value))?.waveMaxM;

  function getDayNote(date, isSelected) {
    const summary = summarizeRange(getDayRange(date));
    if (!summary) {
      return null;
    }
    const height = formatWaveHeight(summary.waveMaxM);
    const seaState = getSeaState(summary);
    return {
      label: `${t('weather.maxHeight', {height})}, ${t(`weather.seaStates.${seaState}`)}`,
      content: (
        <WaveNote height={height} seaState={seaState} isSelected={isSelected} />
      ),
    };
  }

  return (
    <>
      <DateStrip {...stripProps} getDayNote={getDayNote} />
      <ForecastBanner
        forecast={forecast}
        range={sailingRange}
        scope={isHighestOvernight ? 'overnight' : 'day'}
        onPress={onOpenWeather}
      />
    </>
  );
}

const styles = StyleSheet.create({
  note: {gap: 2},
});
