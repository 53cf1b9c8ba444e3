import {useTranslation} from 'react-i18next';
import {useAppConfig} from '../../Hooks/useAppConfig';
import {formatShortDate} from '../../Services/dateTime';
import {Card} from '../Common/Card';
import {IconText} from '../Common/IconText';
import {Stepper} from '../Forms/Stepper';

/** The participant count, with the remaining capacity from the `availability` Resource. */
export function ParticipantsCard({tour, availability, value, onChange}) {
  const {t} = useTranslation();
  const {maxUnpaidSeatCount} = useAppConfig();
  const {data, error} = availability;
  const seatsLeft = data?.seatsLeft ?? tour.maxParticipants;

  function describeCapacity() {
    if (!data) {
      return t(error ? 'tours.capacityUnknown' : 'tours.checkingCapacity');
    }
    return t('tours.seatsLeft', {
      count: seatsLeft,
      date: formatShortDate(data.date),
    });
  }

  return (
    <Card>
      <Stepper
        label={t('tours.participants')}
        hint={describeCapacity()}
        value={value}
        max={Math.min(seatsLeft, maxUnpaidSeatCount)}
        onChange={onChange}
      />
      {value === maxUnpaidSeatCount && (
        <IconText
          icon="information-outline"
          text={t('tours.bookingLimit', {max: maxUnpaidSeatCount})}
        />
      )}
    </Card>
  );
}
