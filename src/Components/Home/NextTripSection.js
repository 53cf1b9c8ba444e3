import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useIsNarrowLayout} from '../../Hooks/useIsNarrowLayout';
import {getBookingAction} from '../../Services/bookingActions';
import {formatRelativeDate} from '../../Services/dateTime';
import {isDisrupted} from '../../Services/departures';
import {selectNextTrip} from '../../Services/nextTrip';
import {joinDetails} from '../../Services/text';
import {formatDisruption, formatPartySize} from '../../Services/tripText';
import {spacing} from '../../Theme';
import {BookingStatusChip} from '../Cards/BookingStatusChip';
import {TripSummary} from '../Cards/TripSummary';
import {AppText} from '../Common/AppText';
import {Button} from '../Common/Button';
import {Card, CardSection, SectionedCard} from '../Common/Card';
import {Icon} from '../Common/Icon';
import {IconText} from '../Common/IconText';
import {Column, Row} from '../Common/Layout';
import {Skeleton, SkeletonBlock} from '../Common/Skeleton';
import {WaveWarningBanner} from '../Weather/WaveWarningBanner';
import {SectionError} from './SectionError';

const hasCrossingTime = ({type, status, trip}) =>
  type === 'ferry' && status !== 'cancelled' && !trip.isDepartureTimeUnknown;

function NextTripCard({booking, now, onOpenBooking}) {
  const {t} = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const {trip} = booking;
  const action = getBookingAction(booking);
  const heading = trip.isDepartureTimeUnknown
    ? t('trip.timeUnknown')
    : joinDetails(
        !isNarrow && t('home.nextTrip'),
        formatRelativeDate(booking.startAt, now),
      );

  return (
    <SectionedCard onPress={() => onOpenBooking(action.routeName, booking.id)}>
      <CardSection>
        <TripSummary
          booking={booking}
          heading={heading}
          badge={<BookingStatusChip booking={booking} />}
        />
        {isDisrupted(trip) && (
          <IconText icon="information-outline" text={formatDisruption(trip)} />
        )}
      </CardSection>
      <Row isWrapping style={styles.footer}>
        <AppText variant="caption" color="textSecondary" style={styles.details}>
          {joinDetails(trip.vesselOrFlightNo, formatPartySize(booking))}
        </AppText>
        <Row gap="xs" style={styles.action}>
          <AppText variant="bodyStrong" color="primary">
            {action.title}
          </AppText>
          <Icon
            name={action.routeName === 'Ticket' ? 'qrcode' : 'chevron-right'}
            color="primary"
          />
        </Row>
      </Row>
    </SectionedCard>
  );
}

function InvitationCard({onBook}) {
  const {t} = useTranslation();
  return (
    <Card>
      <Column>
        <AppText role="heading" variant="heading">
          {t('home.invitation.title')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('home.invitation.message')}
        </AppText>
      </Column>
      <Button
        isCompact
        icon="magnify"
        title={t('home.invitation.action')}
        onPress={onBook}
      />
    </Card>
  );
}

/** The next trip with its wave warning, or an invitation to book. `bookings` is a Resource. */
export function NextTripSection({
  bookings,
  now,
  onOpenBooking,
  onOpenWeather,
  onBook,
}) {
  const {t} = useTranslation();
  if (!bookings.data && bookings.error) {
    return <SectionError title={t('home.tripError')} resource={bookings} />;
  }
  if (!bookings.data && bookings.isFetching) {
    return (
      <Card>
        <Skeleton>
          <SkeletonBlock width="50%" height={20} />
          <SkeletonBlock height={40} />
          <SkeletonBlock width="70%" height={16} />
        </Skeleton>
      </Card>
    );
  }

  const booking = selectNextTrip(bookings.data?.items ?? [], now);
  if (!booking) {
    return <InvitationCard onBook={onBook} />;
  }
  return (
    <>
      <NextTripCard booking={booking} now={now} onOpenBooking={onOpenBooking} />
      {hasCrossingTime(booking) && (
        <WaveWarningBanner
          isWarningOnly
          startTime={booking.trip.departAt}
          endTime={booking.trip.arriveAt}
          onPress={onOpenWeather}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
  details: {flex: 1, minWidth: '40%'},
  action: {marginLeft: 'auto'},
});
