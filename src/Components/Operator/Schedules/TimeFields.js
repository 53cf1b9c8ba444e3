import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useServerNow} from '../../../Hooks/useServerNow';
import {
  formatDuration,
  getMinutesBetween,
  getWibDate,
  isBefore,
} from '../../../Services/dateTime';
import {
  getArriveAt,
  getDepartAt,
  isOvernight,
} from '../../../Services/voyageForm';
import {AppText} from '../../Common/AppText';
import {Card} from '../../Common/Card';
import {FormField} from '../../Forms/FormField';
import {TimeField} from '../../Forms/PickerField';
import {DepartureFields} from './DepartureFields';

function describeArrival(times, t) {
  const {departTime, arriveTime} = times;
  if (!departTime || !arriveTime || departTime === arriveTime) {
    return t('schedules.form.overnightHint');
  }
  const duration = formatDuration(
    getMinutesBetween(getDepartAt(times), getArriveAt(times)),
  );
  return t(
    isOvernight(times)
      ? 'schedules.form.arrivesNextDay'
      : 'schedules.form.arrivesSameDay',
    {duration},
  );
}

/** The departure and arrival of a voyage. An edit can keep a `savedDepartAt` that has passed. */
export function TimeFields({control, savedDepartAt}) {
  const {t} = useTranslation();
  const now = useServerNow();
  const [departDate, departTime, arriveTime] = useWatch({
    control,
    name: ['departDate', 'departTime', 'arriveTime'],
  });
  return (
    <Card>
      <AppText role="heading" variant="subheading">
        {t('schedules.form.times')}
      </AppText>
      <DepartureFields
        control={control}
        minDate={getWibDate(now)}
        validateDepartAt={departAt =>
          departAt === savedDepartAt ||
          isBefore(now, departAt) ||
          t('errors.departure_in_past')
        }
      />
      <FormField
        component={TimeField}
        control={control}
        name="arriveTime"
        rules={{
          required: t('validation.required'),
          validate: (time, values) =>
            time !== values.departTime || t('errors.arrival_before_departure'),
        }}
        label={t('schedules.form.arriveTime')}
        hint={describeArrival({departDate, departTime, arriveTime}, t)}
      />
    </Card>
  );
}
