import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useAppConfig} from '../../Hooks/useAppConfig';
import {
  findIdNumberError,
  findPhoneError,
} from '../../Services/passengerValidation';
import {SegmentedControl} from '../Common/SegmentedControl';
import {FormField} from '../Forms/FormField';
import {NameField} from '../Forms/NameField';
import {PhoneField} from '../Forms/PhoneField';
import {IdNumberField} from './IdNumberField';

const ID_TYPES = ['nik', 'passport'];

/** One passenger's name, ID and phone. The ID number must differ from those of `otherPassengers`. */
export function PassengerFields({form, otherPassengers, isPhoneRequired}) {
  const {t} = useTranslation();
  const config = useAppConfig();
  const {control} = form;
  const {field: idTypeField} = useController({control, name: 'idType'});
  const otherIdNumbers = otherPassengers.map(({idNumber}) => idNumber);

  function handleIdTypeChange(idType) {
    idTypeField.onChange(idType);
    if (form.getValues('idNumber') === '') {
      form.clearErrors('idNumber');
    } else {
      form.trigger('idNumber');
    }
  }

  return (
    <>
      <NameField
        control={control}
        name="fullName"
        label={t('passengers.fullName')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('idNumber')}
      />
      <SegmentedControl
        options={ID_TYPES.map(value => ({
          value,
          label: t(`passengers.idTypes.${value}`),
        }))}
        value={idTypeField.value}
        onChange={handleIdTypeChange}
      />
      <FormField
        component={IdNumberField}
        control={control}
        name="idNumber"
        rules={{
          validate: (idNumber, {idType}) =>
            findIdNumberError({idType, idNumber}, config, otherIdNumbers),
        }}
        idType={idTypeField.value}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormField
        component={PhoneField}
        control={control}
        name="phone"
        rules={{
          validate: phone =>
            findPhoneError(phone, {isRequired: isPhoneRequired}),
        }}
        label={t(
          isPhoneRequired ? 'passengers.phone' : 'passengers.optionalPhone',
        )}
        hint={isPhoneRequired && t('passengers.phoneHint')}
        enterKeyHint="done"
      />
    </>
  );
}
