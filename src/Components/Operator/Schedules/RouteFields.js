import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {buildRequiredTextRules} from '../../../Services/fieldValidation';
import {DEFAULT_TERMINALS} from '../../../Services/voyageForm';
import {AppText} from '../../Common/AppText';
import {Card} from '../../Common/Card';
import {SegmentedControl} from '../../Common/SegmentedControl';
import {FormField} from '../../Forms/FormField';
import {SelectField} from '../../Forms/PickerField';

const MODES = ['ferry', 'flight'];
const DIRECTIONS = ['to_island', 'to_mainland'];
const TERMINALS = ['gresik', 'paciran', 'surabaya', 'sumenep'];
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
    <Card>
      <AppText role="heading" variant="subheading">
        {t('schedules.form.route')}
      </AppText>
      {isNewVoyage && (
        <>
          <FormField
            component={SegmentedControl}
            control={control}
            name="mode"
            rules={{
              onChange: ({target}) =>
                setValue('mainlandTerminal', DEFAULT_TERMINALS[target.value]),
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
        options={TERMINALS.map(value => ({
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
    </Card>
  );
}
