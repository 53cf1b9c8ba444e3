import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../Components/Common/IconButton';
import {ResourceList} from '../../../Components/Common/ResourceList';
import {Screen} from '../../../Components/Common/Screen';
import {StateMessage} from '../../../Components/Common/StateMessage';
import {PickupCard} from '../../../Components/Operator/Boarding/PickupCard';
import {DateStrip} from '../../../Components/Sections/DateStrip';
import {usePagedResource} from '../../../Hooks/useResource';
import {useServerNow} from '../../../Hooks/useServerNow';
import {listPickups} from '../../../Services/Api/checkInApi';
import {getWibDate} from '../../../Services/dateTime';

/** The tour and shuttle bookings of one day, in order of time. */
export function PickupsScreen({navigation}) {
  const {t} = useTranslation();
  const [date, setDate] = useState(getWibDate(useServerNow()));
  const pickups = usePagedResource(listPickups, date);
  return (
    <Screen
      title={t('operator.pickups.title')}
      subtitle={t('operator.pickups.subtitle')}
      onBack={navigation.goBack}
      actions={
        <IconButton
          icon="qrcode-scan"
          label={t('operator.scanAny.title')}
          onPress={() => navigation.navigate('CheckIn')}
        />
      }>
      <ResourceList
        resource={pickups}
        header={<DateStrip value={date} onChange={setDate} />}
        renderItem={booking => (
          <PickupCard
            booking={booking}
            onOpen={() =>
              navigation.navigate('OperatorBooking', {bookingId: booking.id})
            }
          />
        )}
        empty={
          <StateMessage
            illustration="noTrips"
            title={t('operator.pickups.emptyTitle')}
            message={t('operator.pickups.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
