import {formatVesselAndClass} from '../../Services/bookingText';
import {joinDetails} from '../../Services/text';
import {formatPartySize} from '../../Services/tripText';
import {BookingStatusChip} from '../Cards/BookingStatusChip';
import {PassengerList} from '../Cards/PassengerList';
import {TripSummary} from '../Cards/TripSummary';
import {AppText} from '../Common/AppText';
import {CardSection, SectionedCard} from '../Common/Card';
import {Column} from '../Common/Layout';

/** A booking's trip, status and passengers. */
export function BookingTripCard({booking}) {
  const {trip, passengers} = booking;
  return (
    <SectionedCard>
      <CardSection>
        <TripSummary
          booking={booking}
          badge={<BookingStatusChip booking={booking} />}
        />
      </CardSection>
      <CardSection>
        <Column gap="sm">
          <AppText variant="caption" color="textSecondary">
            {joinDetails(
              trip.mode && formatVesselAndClass(trip),
              formatPartySize(booking),
            )}
          </AppText>
          <PassengerList passengers={passengers} />
        </Column>
      </CardSection>
    </SectionedCard>
  );
}
