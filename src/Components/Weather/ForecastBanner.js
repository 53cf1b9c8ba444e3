import {useTranslation} from 'react-i18next';
import {getSeaState} from '../../Services/seaForecast';
import {
  formatLimitations,
  formatWaveHeight,
  formatWaveRange,
} from '../../Services/weatherText';
import {Banner} from '../Common/Banner';
import {SEA_STATE_STYLES} from './seaStateStyles';

function getMissingReason({data, error}) {
  if (error) {
    return 'failed';
  }
  return data ? 'unpublished' : 'loading';
}

/**
 * The waves of one time range: a warning, their height, or why the height is unknown.
 * `forecast` comes from useSeaForecast. `scope` is a key of `weather.scopes` that names the range.
 */
export function ForecastBanner({forecast, range, scope, onPress}) {
  const {t} = useTranslation();
  const summary = forecast.summarizeRange(range);
  const scopeText = t(`weather.scopes.${scope}`);

  if (!summary) {
    const reason = getMissingReason(forecast);
    return (
      <Banner
        {...SEA_STATE_STYLES.uncertain}
        title={t(`weather.missing.${reason}.title`, {scope: scopeText})}
        message={t(`weather.missing.${reason}.message`)}
        onPress={onPress}
      />
    );
  }

  const isWarning = summary.warningLevel !== 'none';
  const message = [
    isWarning && t(`weather.advice.${summary.warningLevel}`),
    formatLimitations(summary),
  ]
    .filter(Boolean)
    .join(' ');
  return (
    <Banner
      {...SEA_STATE_STYLES[getSeaState(summary)]}
      aria-live="polite"
      title={t(isWarning ? 'weather.wavesUpTo' : 'weather.waves', {
        height: formatWaveHeight(summary.waveMaxM),
        range: formatWaveRange(summary),
        scope: scopeText,
      })}
      message={message || t('weather.source')}
      onPress={onPress}
    />
  );
}
