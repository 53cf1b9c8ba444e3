import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {findPeriodAt, getSeaState} from '../../Services/seaForecast';
import {joinDetails} from '../../Services/text';
import {formatConditions, formatWaveRange} from '../../Services/weatherText';
import {spacing} from '../../Theme';
import {AppText} from '../Common/AppText';
import {Column, Row} from '../Common/Layout';
import {StatusChip} from '../Common/StatusChip';
import {SEA_STATE_STYLES} from './seaStateStyles';
import {WeatherIcon} from './WeatherIcon';

const UNKNOWN_HEIGHT = '– m';

function getMissingMessageKey({data, error}) {
  if (error) {
    return 'weather.missing.failed.message';
  }
  return data ? 'weather.noCurrentForecast' : 'weather.missing.loading.title';
}

/** The waves, weather and wind of the period that contains now, for the dark header. */
export function CurrentConditions({
  forecast: {data, error, periods, now, summarizeRange},
  areaName,
}) {
  const {t} = useTranslation();
  const period = findPeriodAt(periods, now);
  const seaState =
    period &&
    getSeaState(summarizeRange({startTime: now, endTime: period.validTo}));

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
      <Row gap="sm">
        <Column isFlexible>
          <AppText color="textOnDark">
            {period
              ? formatConditions(period)
              : t(getMissingMessageKey({data, error}))}
          </AppText>
        </Column>
        {period && seaState !== 'none' && (
          <StatusChip
            {...SEA_STATE_STYLES[seaState]}
            label={t(`weather.seaStates.${seaState}`)}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  conditions: {paddingHorizontal: spacing.xs},
});
