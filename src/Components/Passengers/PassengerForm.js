import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  buildPassengerValues,
  includesIdNumber,
} from '../../Services/passengerForm';
import {AppText} from '../Common/AppText';
import {Button} from '../Common/Button';
import {Card} from '../Common/Card';
import {ScrollRow} from '../Common/Chip';
import {Checkbox} from '../Forms/Checkbox';
import {FormField} from '../Forms/FormField';
import {PassengerFields} from './PassengerFields';

/**
 * The open passenger of a booking: chips that fill it from `suggestions`, its fields, and
 * Save for next time unless it is one of `savedPassengers`.
 */
export function PassengerForm({
  form,
  index,
  suggestions,
  savedPassengers,
  otherPassengers,
  onNext,
  onLayout,
}) {
  const {t} = useTranslation();
  const isPhoneRequired = index === 0;
  const idNumber = useWatch({control: form.control, name: 'idNumber'});

  function fillForm(passenger) {
    const values = buildPassengerValues(passenger);
    if (isPhoneRequired && !passenger.phone) {
      values.phone = form.getValues('phone');
    }
    for (const [name, value] of Object.entries(values)) {
      form.setValue(name, value, {shouldDirty: true});
    }
    form.trigger();
  }

  return (
    <Card onLayout={onLayout}>
      <AppText role="heading" variant="subheading">
        {t('passengers.numbered', {number: index + 1})}
      </AppText>
      {suggestions.length > 0 && (
        <ScrollRow>
          {suggestions.map(passenger => (
            <Button
              key={passenger.idNumber}
              isCompact
              variant="tonal"
              icon="account-outline"
              title={passenger.fullName}
              onPress={() => fillForm(passenger)}
            />
          ))}
        </ScrollRow>
      )}
      <PassengerFields
        form={form}
        otherPassengers={otherPassengers}
        isPhoneRequired={isPhoneRequired}
      />
      {!includesIdNumber(savedPassengers, idNumber) && (
        <FormField
          component={Checkbox}
          control={form.control}
          name="shouldSave"
          label={t('passengers.saveForNextTime')}
        />
      )}
      {onNext && (
        <Button
          isCompact
          variant="secondary"
          title={t('passengers.next')}
          onPress={onNext}
        />
      )}
    </Card>
  );
}
