import moment from 'moment';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useAppConfig} from '../../../Hooks/useAppConfig';
import {addDays, formatFullDate} from '../../../Services/dateTime';
import {CardSection, SectionedCard} from '../../Common/Card';
import {FormField} from '../../Forms/FormField';
import {DateField} from '../../Forms/PickerField';
import {SwitchRow} from '../../Forms/SwitchRow';
import {ChipSetField} from './ChipSetField';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Repeats a new voyage on chosen weekdays, from its departure date until a last date. */
export function RecurrenceFields({form: {control, clearErrors}}) {
  const {t, i18n} = useTranslation();
  const {maxRecurrenceDays} = useAppConfig();
  const [isRecurring, departDate] = useWatch({
    control,
    name: ['isRecurring', 'departDate'],
  });
  const sundayFirstNames = moment.localeData(i18n.language).weekdaysShort();
  const getMaxDate = firstDate => addDays(firstDate, maxRecurrenceDays - 1);

  function validateUntilDate(untilDate, values) {
    const maxDate = getMaxDate(values.departDate);
    return (
      (untilDate >= values.departDate && untilDate <= maxDate) ||
      t('schedules.form.untilDateRange', {
        minDate: formatFullDate(values.departDate),
        maxDate: formatFullDate(maxDate),
      })
    );
  }

  return (
    <SectionedCard>
      <FormField
        component={SwitchRow}
        control={control}
        name="isRecurring"
        rules={{onChange: () => clearErrors(['weekdays', 'untilDate'])}}
        icon="repeat"
        title={t('schedules.form.repeat')}
        subtitle={t('schedules.form.repeatHint')}
      />
      {isRecurring && (
        <CardSection>
          <FormField
            component={ChipSetField}
            control={control}
            name="weekdays"
            rules={{required: t('schedules.form.noWeekday')}}
            label={t('schedules.form.weekdays')}
            options={ISO_WEEKDAYS.map(value => ({
              value,
              label: sundayFirstNames[value % 7],
            }))}
          />
          <FormField
            component={DateField}
            control={control}
            name="untilDate"
            rules={{
              required: t('validation.required'),
              validate: validateUntilDate,
            }}
            label={t('schedules.form.untilDate')}
            minDate={departDate}
            maxDate={getMaxDate(departDate)}
          />
        </CardSection>
      )}
    </SectionedCard>
  );
}
