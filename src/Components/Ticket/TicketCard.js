import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsNarrowLayout} from '../../Hooks/useIsNarrowLayout';
import {isPaid} from '../../Services/bookingStatus';
import {formatVessel} from '../../Services/bookingText';
import {formatShortDate, formatTimestamp} from '../../Services/dateTime';
import {formatPartySize} from '../../Services/tripText';
import {colors, radii, spacing} from '../../Theme';
import {DisruptionBanner} from '../Bookings/DisruptionBanner';
import {
  BOOKING_STATUS_STYLES,
  BookingStatusChip,
} from '../Cards/BookingStatusChip';
import {PassengerList} from '../Cards/PassengerList';
import {TripSummary} from '../Cards/TripSummary';
import {AppText} from '../Common/AppText';
import {Banner} from '../Common/Banner';
import {CardSection, Divider} from '../Common/Card';
import {LabeledValue} from '../Common/LabeledValue';
import {Column, Row} from '../Common/Layout';
import {CancelledTicketNotice} from './CancelledTicketNotice';
import {TicketCode} from './TicketCode';
import {TicketDivider} from './TicketDivider';

function TripSection({booking}) {
  const {t} = useTranslation();
  const {trip, startAt, bookingReference} = booking;
  const valueVariant = useIsNarrowLayout() ? 'captionStrong' : 'bodyStrong';
  return (
    <CardSection style={styles.trip}>
      <TripSummary
        booking={booking}
        heading={trip.mode ? formatVessel(trip) : t('common.appName')}
        badge={<BookingStatusChip booking={booking} />}
      />
      <Row isSpread isWrapping gap="sm">
        <LabeledValue
          variant={valueVariant}
          label={t('ticket.date')}
          value={
            trip.isDepartureTimeUnknown
              ? t('ticket.dateUnknown')
              : formatShortDate(startAt)
          }
        />
        {Boolean(trip.class) && (
          <LabeledValue
            variant={valueVariant}
            label={t('ticket.class')}
            value={t(`trip.classes.${trip.class}`)}
          />
        )}
        <LabeledValue
          variant={valueVariant}
          label={t('ticket.reference')}
          value={bookingReference}
        />
      </Row>
    </CardSection>
  );
}

function CodeSection({booking}) {
  const {t} = useTranslation();
  const {code, checkedInAt} = booking.ticket;
  return (
    <CardSection style={styles.code}>
      <Column gap="xs">
        {Boolean(checkedInAt) && (
          <Banner
            {...BOOKING_STATUS_STYLES.used}
            title={t('ticket.checkedInAt', {
              time: formatTimestamp(checkedInAt),
            })}
          />
        )}
        <TicketCode code={code} />
        {!checkedInAt && (
          <AppText variant="caption" color="textSecondary" align="center">
            {t(`ticket.instructions.${booking.type}`)}
          </AppText>
        )}
      </Column>
      <DisruptionBanner booking={booking} />
    </CardSection>
  );
}

/** The e-ticket of a booking that has one. Once cancelled, the reason and `onAction` replace its code. */
export function TicketCard({booking, actionTitle, onAction}) {
  return (
    <View style={styles.ticket}>
      <TripSection booking={booking} />
      <TicketDivider />
      {isPaid(booking) ? (
        <CodeSection booking={booking} />
      ) : (
        <CancelledTicketNotice
          booking={booking}
          actionTitle={actionTitle}
          onAction={onAction}
        />
      )}
      <Divider />
      <CardSection>
        <Column gap="sm">
          <AppText variant="caption" color="textSecondary">
            {formatPartySize(booking)}
          </AppText>
          <PassengerList passengers={booking.passengers} />
        </Column>
      </CardSection>
    </View>
  );
}

const styles = StyleSheet.create({
  ticket: {
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  trip: {paddingBottom: spacing.sm},
  code: {paddingTop: spacing.xs, paddingBottom: spacing.lg},
});
