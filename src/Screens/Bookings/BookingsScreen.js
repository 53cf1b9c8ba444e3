import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {OwnBookingCard} from '../../Components/Bookings/OwnBookingCard';
import {SessionGate} from '../../Components/Bookings/SessionGate';
import {ResourceList} from '../../Components/Common/ResourceList';
import {Screen} from '../../Components/Common/Screen';
import {SegmentedControl} from '../../Components/Common/SegmentedControl';
import {StateMessage} from '../../Components/Common/StateMessage';
import {useBookingList} from '../../Hooks/useOwnBookings';
import {selectProfile} from '../../Reducers/sessionSlice';
import {getBookingAction} from '../../Services/bookingActions';
import {spacing} from '../../Theme';

const SEGMENTS = ['upcoming', 'past'];

/** The traveller's upcoming and past bookings. A card opens its booking's next step. */
export function BookingsScreen({navigation}) {
  const {t} = useTranslation();
  const profile = useSelector(selectProfile);
  const [segment, setSegment] = useState('upcoming');
  const bookings = useBookingList(segment);

  function renderBooking(booking) {
    const {title, routeName} = getBookingAction(booking);
    return (
      <OwnBookingCard
        booking={booking}
        actionTitle={title}
        onPress={() => navigation.navigate(routeName, {bookingId: booking.id})}
      />
    );
  }

  return (
    <Screen title={t('common.tabs.Bookings')}>
      {profile && (
        <SegmentedControl
          options={SEGMENTS.map(value => ({
            value,
            label: t(`bookings.segments.${value}`),
          }))}
          value={segment}
          onChange={setSegment}
          style={styles.segments}
        />
      )}
      <SessionGate
        resource={bookings}
        onSignIn={() => navigation.navigate('SignIn')}>
        <ResourceList
          key={segment}
          resource={bookings}
          renderItem={renderBooking}
          empty={
            <StateMessage
              illustration="noTrips"
              title={t(`bookings.empty.${segment}.title`)}
              message={t(`bookings.empty.${segment}.message`)}
              actionTitle={t('common.book')}
              onAction={() =>
                navigation.navigate('DepartureSearch', {mode: 'ferry'})
              }
            />
          }
        />
      </SessionGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: {marginHorizontal: spacing.lg, marginVertical: spacing.xs},
});
