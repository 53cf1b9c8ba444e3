import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {joinDetails} from '../../../Services/text';
import {formatPartySize} from '../../../Services/tripText';
import {BookingStatusChip} from '../../Cards/BookingStatusChip';
import {TripSummary} from '../../Cards/TripSummary';
import {CardSection, SectionedCard} from '../../Common/Card';
import {Icon} from '../../Common/Icon';
import {IconText} from '../../Common/IconText';
import {Row} from '../../Common/Layout';
import {Touchable} from '../../Common/Touchable';
import {CallRow} from '../../Sections/CallRow';

/** A tour or shuttle booking: who, when and where, and a button that calls the traveller. */
export function PickupCard({booking, onOpen}) {
  const {t} = useTranslation();
  const {passengers, contactPhone, bookingReference} = booking;
  return (
    <SectionedCard>
      <Touchable onPress={onOpen}>
        <CardSection>
          <TripSummary
            booking={booking}
            heading={passengers[0]?.fullName}
            badge={<BookingStatusChip booking={booking} />}
          />
          <Row isSpread>
            <IconText
              icon="account-multiple-outline"
              text={joinDetails(formatPartySize(booking), bookingReference)}
              style={styles.details}
            />
            <Icon name="chevron-right" size={22} color="textSecondary" />
          </Row>
        </CardSection>
      </Touchable>
      {Boolean(contactPhone) && (
        <CallRow title={t('operator.pickups.call')} phone={contactPhone} />
      )}
    </SectionedCard>
  );
}

const styles = StyleSheet.create({
  details: {flex: 1},
});
