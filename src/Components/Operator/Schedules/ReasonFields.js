import {useTranslation} from 'react-i18next';
import {buildTextRules} from '../../../Services/fieldValidation';
import {Card} from '../../Common/Card';
import {FormField} from '../../Forms/FormField';
import {SelectField} from '../../Forms/PickerField';

const STATUS_REASONS = ['high_waves', 'bad_weather', 'technical', 'other'];
const MAX_NOTE_LENGTH = 200;

/** The `statusReason` and `statusNote` that travellers see for a delay or a cancellation. */
export function ReasonFields({control}) {
  const {t} = useTranslation();
  return (
    <Card>
      <FormField
        component={SelectField}
        control={control}
        name="statusReason"
        label={t('schedules.reason')}
        options={STATUS_REASONS.map(value => ({
          value,
          label: t(`schedules.reasons.${value}`),
        }))}
      />
      <FormField
        control={control}
        name="statusNote"
        label={t('schedules.note')}
        hint={t('schedules.noteHint', {max: MAX_NOTE_LENGTH})}
        rules={buildTextRules(MAX_NOTE_LENGTH)}
        multiline
      />
    </Card>
  );
}
