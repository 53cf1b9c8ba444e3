import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useIsNarrowLayout} from '../../Hooks/useIsNarrowLayout';
import {getWibDate} from '../../Services/dateTime';
import {getDayRange, getSeaState} from '../../Services/seaForecast';
import {joinDetails} from '../../Services/text';
import {formatConditions, formatWaveRange} from '../../Services/weatherText';
import {radii, spacing} from '../../Theme';
import {AppText} from '../Common/AppText';
import {Card} from '../Common/Card';
import {Icon} from '../Common/Icon';
import {Column} from '../Common/Layout';
import {Skeleton, SkeletonBlock} from '../Common/Skeleton';
import {ForecastBanner} from '../Weather/ForecastBanner';
import {WeatherIcon} from '../Weather/WeatherIcon';
import {SectionError} from './SectionError';

const SOURCE_NAME = 'BMKG';

/** Today's waves and weather. Anything but a calm, complete and fresh forecast becomes a banner. */
export function WeatherStrip({forecast, onPress}) {
  const {t} = useTranslation();
  const isNarrow = useIsNarrowLayout();
  if (!forecast.data) {
    return forecast.error ? (
      <SectionError
        title={t('weather.missing.failed.title')}
        resource={forecast}
      />
    ) : (
      <Skeleton>
        <SkeletonBlock height={61} style={styles.skeleton} />
      </Skeleton>
    );
  }

  const range = getDayRange(getWibDate(forecast.now));
  const summary = forecast.summarizeRange(range);
  if (!summary || getSeaState(summary) !== 'none') {
    return (
      <ForecastBanner
        forecast={forecast}
        range={range}
        scope="today"
        onPress={onPress}
      />
    );
  }
  return (
    <Card onPress={onPress} style={styles.strip}>
      <WeatherIcon weatherCode={summary.weatherCode} size={32} color="accent" />
      <Column isFlexible>
        <AppText variant={isNarrow ? 'captionStrong' : 'bodyStrong'}>
          {t('weather.waves', {
            range: formatWaveRange(summary),
            scope: t('weather.scopes.today'),
          })}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {joinDetails(formatConditions(summary), SOURCE_NAME)}
        </AppText>
      </Column>
      {!isNarrow && (
        <Icon name="chevron-right" size={22} color="textSecondary" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.md,
    paddingVertical: 10,
  },
  skeleton: {borderRadius: radii.card},
});
