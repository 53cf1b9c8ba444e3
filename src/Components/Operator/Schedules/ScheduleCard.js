import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatRupiah} from '../../../Services/currency';
import {isDisrupted} from '../../../Services/departures';
import {formatDisruption} from '../../../Services/tripText';
import {formatFormerTime, formatSeatsSold} from '../../../Services/voyages';
import {DEPARTURE_STATUS_STYLES} from '../../Cards/departureStatusStyles';
import {RouteLine} from '../../Cards/RouteLine';
import {AppText} from '../../Common/AppText';
import {CardSection, SectionedCard} from '../../Common/Card';
import {Icon} from '../../Common/Icon';
import {IconText} from '../../Common/IconText';
import {Column, Row} from '../../Common/Layout';
import {StatusChip} from '../../Common/StatusChip';

/** A voyage as an operator sees it: its status, its times, and the fare and sales of each class. */
export function ScheduleCard({voyage, onPress}) {
  const {t} = useTranslation();
  const {status, vesselOrFlightNo, carrier, classes} = voyage;
  return (
    <SectionedCard onPress={onPress}>
      <CardSection>
        <Row isWrapping>
          <Column style={styles.vessel}>
            <AppText variant="bodyStrong">{vesselOrFlightNo}</AppText>
            <AppText variant="caption" color="textSecondary">
              {carrier}
            </AppText>
          </Column>
          <Row gap="xs">
            <StatusChip
              {...DEPARTURE_STATUS_STYLES[status]}
              label={t(`trip.departureStatuses.${status}`)}
            />
            {onPress && (
              <Icon name="chevron-right" size={22} color="textSecondary" />
            )}
          </Row>
        </Row>
        <RouteLine departure={voyage} isMuted={status === 'cancelled'} />
        {voyage.isDepartureTimeUnknown && (
          <IconText
            icon="calendar-clock-outline"
            text={formatFormerTime(voyage)}
          />
        )}
        {isDisrupted(voyage) && (
          <IconText
            icon="information-outline"
            text={formatDisruption(voyage)}
          />
        )}
      </CardSection>
      {status !== 'cancelled' && (
        <CardSection>
          {classes.map(seatClass => (
            <Row key={seatClass.class}>
              <Column isFlexible>
                <AppText variant="bodyStrong">
                  {t(`trip.classes.${seatClass.class}`)}
                </AppText>
                <AppText variant="caption" color="textSecondary">
                  {formatSeatsSold([seatClass])}
                </AppText>
              </Column>
              <AppText variant="subheading">
                {formatRupiah(seatClass.fareIdr)}
              </AppText>
            </Row>
          ))}
        </CardSection>
      )}
    </SectionedCard>
  );
}

const styles = StyleSheet.create({
  vessel: {flexGrow: 1, flexBasis: 110},
});
