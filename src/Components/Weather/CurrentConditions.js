import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {findPeriodAt} from '../../Services/seaForecast';
import {joinDetails} from '../../Services/text';
import {formatConditions, formatWaveRange} from '../../Services/weatherText';
import {spacing} from '../../Theme';
import {AppText} from '../Common/AppText';
import {Column, Row} from '../Common/Layout';
import {WeatherIcon} from './WeatherIcon';

const UNKNOWN_HEIGHT = '– m';

/** The waves, weather and wind of the period that contains now, for the dark header. */
export function CurrentConditions({
  forecast: {data, error, periods, now},
  areaName,
}) {
  const {t} = useTranslation();
  const period = findPeriodAt(periods, now);
  const missingKey =
    data || error
      ? 'weather.noCurrentForecast'
      : 'weather.missing.loading.title';

  return (
    <Column style={styles.conditions}>
      <Row gap="sm">
        <Column isFlexible>
          <AppText variant="caption" color="primaryLight">
            {joinDetails(t('weather.wavesNow'), areaName)}
          </AppText>
          <AppText
            variant="display"
            color="textOnDark"
            maxFontSizeMultiplier={1}>
            {period ? formatWaveRange(period) : UNKNOWN_HEIGHT}
          </AppText>
        </Column>
        <WeatherIcon
          weatherCode={period?.weatherCode}
          time={now}
          size={60}
          color={period ? 'accentLight' : 'surfaceOnDark'}
        />
      </Row>
      <AppText color="textOnDark">
        {period ? formatConditions(period) : t(missingKey)}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  conditions: {paddingHorizontal: spacing.xs},
});
