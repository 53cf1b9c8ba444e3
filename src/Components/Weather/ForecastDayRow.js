import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  formatInWib,
  formatRelativeDate,
  formatTime,
  getWibDate,
} from '../../Services/dateTime';
import {getDayRange, getSeaState, isExpired} from '../../Services/seaForecast';
import {joinDetails} from '../../Services/text';
import {formatConditions, formatWaveRange} from '../../Services/weatherText';
import {colors, spacing} from '../../Theme';
import {AppText} from '../Common/AppText';
import {Icon} from '../Common/Icon';
import {Column, Row} from '../Common/Layout';
import {StatusChip} from '../Common/StatusChip';
import {Touchable} from '../Common/Touchable';
import {SEA_STATE_STYLES} from './seaStateStyles';
import {WeatherIcon} from './WeatherIcon';

const ICON_SIZE = 28;

// A period that began on the previous evening carries its weekday.
function formatPeriodTimes({validFrom, validTo}, date) {
  const startPattern = getWibDate(validFrom) === date ? 'HH:mm' : 'ddd HH:mm';
  return `${formatInWib(validFrom, startPattern)}–${formatTime(validTo)} WIB`;
}

function ConditionsRow({title, titleVariant, conditions, note, trailing}) {
  const {t} = useTranslation();
  const {weatherCode, validFrom, warningLevel} = conditions;
  return (
    <Row style={styles.row}>
      <WeatherIcon
        weatherCode={weatherCode}
        time={validFrom}
        size={ICON_SIZE}
        color="primary"
      />
      <Column isFlexible>
        <Row isSpread isWrapping gap="xs">
          <AppText variant={titleVariant}>{title}</AppText>
          <Row gap="xs">
            <StatusChip
              {...SEA_STATE_STYLES[getSeaState(conditions)]}
              label={formatWaveRange(conditions)}
            />
            {trailing}
          </Row>
        </Row>
        <AppText variant="caption" color="textSecondary">
          {joinDetails(
            warningLevel !== 'none' && t(`weather.seaStates.${warningLevel}`),
            formatConditions(conditions),
          )}
        </AppText>
        {note && (
          <AppText variant="captionStrong" color="textSecondary">
            {note}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

/** One day's worst conditions, which expand to its six-hour periods. */
export function ForecastDayRow({forecast: {now, summarizeRange}, date}) {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const summary = summarizeRange(getDayRange(date));
  const title = formatRelativeDate(date, now);

  if (!summary) {
    return (
      <Row style={styles.row}>
        <WeatherIcon size={ICON_SIZE} color="textSecondary" />
        <Column isFlexible>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t('weather.noForecast')}
          </AppText>
        </Column>
      </Row>
    );
  }

  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}>
        <ConditionsRow
          title={title}
          titleVariant="bodyStrong"
          conditions={summary}
          note={summary.isPartial && t('weather.limitations.isPartial')}
          trailing={
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              color="textSecondary"
            />
          }
        />
      </Touchable>
      {isExpanded && (
        <View style={styles.periods}>
          {summary.periods.map(period => (
            <ConditionsRow
              key={period.validFrom}
              title={joinDetails(
                formatPeriodTimes(period, date),
                isExpired(period, now) && t('weather.passed'),
              )}
              titleVariant={
                isExpired(period, now) ? 'caption' : 'captionStrong'
              }
              conditions={{...period, isStale: summary.isStale}}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {paddingLeft: spacing.lg, paddingRight: spacing.md, paddingVertical: 10},
  periods: {backgroundColor: colors.surfaceSelected},
});
