import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {buildRequiredTextRules} from '../../../Services/fieldValidation';
import {TERMINALS_BY_MODE} from '../../../Services/voyageForm';
import {SegmentedControl} from '../../Common/SegmentedControl';
import {FormField} from '../../Forms/FormField';
import {SelectField} from '../../Forms/PickerField';
import {FormCard} from '../FormCard';

const MODES = ['ferry', 'flight'];
const DIRECTIONS = ['to_island', 'to_mainland'];
const MAX_NAME_LENGTH = 100;

/** What travels where. The mode and direction of an existing voyage cannot change. */
export function RouteFields({form: {control, setValue}, isNewVoyage}) {
  const {t} = useTranslation();
  const mode = useWatch({control, name: 'mode'});
  const nameProps = {
    control,
    rules: buildRequiredTextRules(MAX_NAME_LENGTH),
    autoCapitalize: 'words',
    autoCorrect: false,
    enterKeyHint: 'done',
  };
  return (
    <FormCard title={t('schedules.form.route')}>
      {isNewVoyage && (
        <>
          <FormField
            component={SegmentedControl}
            control={control}
            name="mode"
            rules={{
              onChange: ({target}) =>
                setValue(
                  'mainlandTerminal',
                  TERMINALS_BY_MODE[target.value][0],
                ),
            }}
            options={MODES.map(value => ({
              value,
              label: t(`trip.products.${value}`),
            }))}
          />
          <FormField
            component={SegmentedControl}
            control={control}
            name="direction"
            options={DIRECTIONS.map(value => ({
              value,
              label: t(`schedules.form.directions.${value}`),
            }))}
          />
        </>
      )}
      <FormField
        component={SelectField}
        control={control}
        name="mainlandTerminal"
        label={t(`schedules.form.${mode}.terminal`)}
        options={TERMINALS_BY_MODE[mode].map(value => ({
          value,
          label: t(`trip.terminals.${value}`),
        }))}
      />
      <FormField
        {...nameProps}
        name="carrier"
        label={t(`schedules.form.${mode}.carrier`)}
      />
      <FormField
        {...nameProps}
        name="vesselOrFlightNo"
        label={t(`schedules.form.${mode}.vessel`)}
        autoCapitalize={mode === 'flight' ? 'characters' : 'words'}
      />
    </FormCard>
  );
}
