import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useServerNow} from '../../../Hooks/useServerNow';
import {formatDuration, getWibDate, isBefore} from '../../../Services/dateTime';
import {
  getDurationMinutes,
  hasDuration,
  isOvernight,
  shiftArriveTime,
} from '../../../Services/voyageForm';
import {FormField} from '../../Forms/FormField';
import {TimeField} from '../../Forms/PickerField';
import {FormCard} from '../FormCard';
import {DepartureFields} from './DepartureFields';

function describeArrival(times, t) {
  if (!hasDuration(times)) {
    return t('schedules.form.overnightHint');
  }
  const duration = formatDuration(getDurationMinutes(times));
  return t(
    isOvernight(times)
      ? 'schedules.form.arrivesNextDay'
      : 'schedules.form.arrivesSameDay',
    {duration},
  );
}

/** The departure and arrival of a voyage. An edit can keep a `savedDepartAt` that has passed. */
export function TimeFields({form: {control, setValue}, savedDepartAt}) {
  const {t} = useTranslation();
  const now = useServerNow();
  const [departDate, departTime, arriveTime] = useWatch({
    control,
    name: ['departDate', 'departTime', 'arriveTime'],
  });
  const times = {departDate, departTime, arriveTime};

  // Otherwise, moving the departure past the arrival would make the voyage overnight.
  function moveArrival(newDepartTime) {
    if (hasDuration(times)) {
      setValue('arriveTime', shiftArriveTime(times, newDepartTime));
    }
  }

  return (
    <FormCard title={t('schedules.form.times')}>
      <DepartureFields
        control={control}
        minDate={getWibDate(now)}
        onTimeChange={moveArrival}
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
        hint={describeArrival(times, t)}
      />
    </FormCard>
  );
}
