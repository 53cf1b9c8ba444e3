import {useTranslation} from 'react-i18next';
import {
  formatDuration,
  formatFullDate,
  formatTime,
} from '../../Services/dateTime';
import {joinDetails} from '../../Services/text';
import {formatTripTitle} from '../../Services/tripText';
import {AppText} from '../Common/AppText';
import {IconTile} from '../Common/IconTile';
import {Column, Row} from '../Common/Layout';
import {PRODUCT_STYLES} from './productStyles';
import {RouteLine} from './RouteLine';

function ServiceLine({booking}) {
  const {t} = useTranslation();
  const {type, trip, startAt, pickupAddress} = booking;
  const details =
    type === 'tour'
      ? joinDetails(
          t('trip.products.tour'),
          formatDuration(trip.durationHours * 60),
        )
      : joinDetails(
          t('trip.pickupTime', {time: formatTime(startAt)}),
          t(`trip.vehicles.${trip.vehicle}`),
        );
  return (
    <Row>
      <IconTile {...PRODUCT_STYLES[type]} size={44} />
      <Column isFlexible>
        <AppText variant="subheading">{formatTripTitle(booking)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {details}
        </AppText>
        {Boolean(pickupAddress) && (
          <AppText variant="caption" color="textSecondary">
            {pickupAddress}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

/** The trip of a booking or checkout draft, of any type, under a `heading` and a `badge`. */
export function TripSummary({booking, heading, badge}) {
  const {t} = useTranslation();
  const {trip, startAt} = booking;
  const dateText = trip.isDepartureTimeUnknown
    ? t('trip.timeUnknown')
    : formatFullDate(startAt);
  return (
    <Column gap="sm">
      <Row isSpread isWrapping>
        <AppText variant="bodyStrong">{heading ?? dateText}</AppText>
        {badge}
      </Row>
      {trip.mode ? (
        <RouteLine departure={trip} isMuted={trip.status === 'cancelled'} />
      ) : (
        <ServiceLine booking={booking} />
      )}
    </Column>
  );
}
