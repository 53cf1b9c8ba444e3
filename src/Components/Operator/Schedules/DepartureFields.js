import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {getDepartAt} from '../../../Services/voyageForm';
import {FormField} from '../../Forms/FormField';
import {DateField, TimeField} from '../../Forms/PickerField';

/**
 * The `departDate` and `departTime` of a form. `validateDepartAt` gets their timestamp, and
 * returns true or a message.
 */
export function DepartureFields({
  control,
  minDate,
  timeHint,
  validateDepartAt,
  onTimeChange,
}) {
  const {t} = useTranslation();
  const departTime = useWatch({control, name: 'departTime'});
  return (
    <>
      <FormField
        component={DateField}
        control={control}
        name="departDate"
        rules={{deps: departTime ? ['departTime'] : []}}
        label={t('schedules.form.departDate')}
        minDate={minDate}
      />
      <FormField
        component={TimeField}
        control={control}
        name="departTime"
        rules={{
          required: t('validation.required'),
          onChange: ({target}) => onTimeChange?.(target.value),
          validate: (_, values) => validateDepartAt(getDepartAt(values)),
        }}
        label={t('schedules.form.departTime')}
        hint={timeHint}
      />
    </>
  );
}
