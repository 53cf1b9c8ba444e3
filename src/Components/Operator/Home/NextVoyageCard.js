import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {isDisrupted} from '../../../Services/departures';
import {joinDetails} from '../../../Services/text';
import {formatDisruption} from '../../../Services/tripText';
import {
  formatFormerTime,
  formatSeatsSold,
  formatVoyageTitle,
} from '../../../Services/voyages';
import {sizes, spacing} from '../../../Theme';
import {DEPARTURE_STATUS_STYLES} from '../../Cards/departureStatusStyles';
import {AppText} from '../../Common/AppText';
import {Banner} from '../../Common/Banner';
import {Button} from '../../Common/Button';
import {Card} from '../../Common/Card';
import {Icon} from '../../Common/Icon';
import {Column, Row} from '../../Common/Layout';
import {Touchable} from '../../Common/Touchable';
import {CheckInProgress} from '../Boarding/CheckInProgress';

/** The voyage that boards next: seats sold, check-in progress, and its manifest and scanner. */
export function NextVoyageCard({voyage, onOpen, onOpenManifest, onCheckIn}) {
  const {t} = useTranslation();
  return (
    <Card>
      <Column gap="sm">
        <Row gap="xs" isWrapping>
          <Touchable onPress={onOpen} style={styles.summary}>
            <AppText variant="subheading">{formatVoyageTitle(voyage)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {joinDetails(
                voyage.vesselOrFlightNo,
                formatSeatsSold(voyage.classes),
              )}
            </AppText>
          </Touchable>
          <Touchable onPress={onOpenManifest} style={styles.link}>
            <AppText variant="bodyStrong" color="primary">
              {t('manifest.title')}
            </AppText>
            <Icon name="chevron-right" color="primary" />
          </Touchable>
        </Row>
        <CheckInProgress
          checkedInPax={voyage.checkedInPax}
          ticketedPax={voyage.ticketedPax}
        />
      </Column>
      {isDisrupted(voyage) && (
        <Banner
          {...DEPARTURE_STATUS_STYLES[voyage.status]}
          title={voyage.isDepartureTimeUnknown && formatFormerTime(voyage)}
          message={formatDisruption(voyage)}
          onPress={onOpen}
        />
      )}
      <Button
        icon="qrcode-scan"
        title={t('operator.checkInPassengers')}
        onPress={onCheckIn}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexGrow: 1,
    flexBasis: 200,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
  },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginRight: -spacing.xs,
  },
});
