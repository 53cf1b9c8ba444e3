import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  formatDuration,
  formatTime,
  getDayOffset,
  getMinutesBetween,
  getWibDate,
} from '../../Services/dateTime';
import {joinDetails} from '../../Services/text';
import {getRouteEndpoints} from '../../Services/tripText';
import {colors, radii} from '../../Theme';
import {AppText} from '../Common/AppText';
import {Icon} from '../Common/Icon';
import {Row} from '../Common/Layout';
import {PRODUCT_STYLES} from './productStyles';

const UNKNOWN_TIME = '--:--';

/**
 * The times and terminals of a departure, voyage or trip:
 *
 *   09:00  ●───[ferry]───○  12:30
 *   Gresik   3 h 30 min    Bawean
 */
export function RouteLine({departure, isMuted}) {
  const {t} = useTranslation();
  const {mode, departAt, arriveAt, isDepartureTimeUnknown} = departure;
  const {origin, destination} = getRouteEndpoints(departure);
  const [departTime, arriveTime] = [departAt, arriveAt].map(time =>
    isDepartureTimeUnknown ? UNKNOWN_TIME : formatTime(time),
  );
  const dayOffset = isDepartureTimeUnknown
    ? 0
    : getDayOffset(getWibDate(arriveAt), getWibDate(departAt));
  const timeColor = isMuted ? 'textSecondary' : 'text';
  const lineColor = isMuted ? 'textSecondary' : 'primary';
  return (
    <View accessible>
      <Row gap="xs">
        <AppText variant="numericValue" color={timeColor}>
          {departTime}
        </AppText>
        <View
          style={[
            styles.stop,
            {
              borderColor: colors[lineColor],
              backgroundColor: colors[lineColor],
            },
          ]}
        />
        <View style={styles.line} />
        <Icon name={PRODUCT_STYLES[mode].icon} size={22} color={lineColor} />
        <View style={styles.line} />
        <View style={[styles.stop, {borderColor: colors[lineColor]}]} />
        <AppText variant="numericValue" color={timeColor}>
          {arriveTime}
        </AppText>
        {dayOffset > 0 && (
          <AppText variant="label" color={timeColor} style={styles.dayOffset}>
            +{dayOffset}
          </AppText>
        )}
      </Row>
      <Row gap="xs" isSpread>
        <AppText variant="caption" color="textSecondary">
          {origin}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          align="center"
          style={styles.duration}>
          {joinDetails(
            formatDuration(getMinutesBetween(departAt, arriveAt)),
            t('common.wib'),
          )}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {destination}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  stop: {
    width: 8,
    height: 8,
    marginHorizontal: 4,
    borderWidth: 2,
    borderRadius: radii.full,
  },
  line: {flex: 1, height: 2, backgroundColor: colors.primaryLight},
  dayOffset: {alignSelf: 'flex-start', marginLeft: -3},
  duration: {flex: 1},
});
