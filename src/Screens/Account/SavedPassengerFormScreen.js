import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../../Components/Common/Card';
import {Screen} from '../../Components/Common/Screen';
import {ScrollContent} from '../../Components/Common/ScrollContent';
import {DiscardGuard} from '../../Components/Forms/DiscardGuard';
import {PassengerFields} from '../../Components/Passengers/PassengerFields';
import {RemovePassengerButton} from '../../Components/Passengers/RemovePassengerButton';
import {SubmitFooter} from '../../Components/Sections/SubmitFooter';
import {useExclusiveAction} from '../../Hooks/useExclusiveAction';
import {useReturnOnSuccess} from '../../Hooks/useReturnOnSuccess';
import {
  listSavedPassengers,
  useSavePassengersMutation,
  useUpdateSavedPassengerMutation,
} from '../../Services/Api/savedPassengersApi';
import {
  buildPassengerValues,
  parsePassengerValues,
} from '../../Services/passengerForm';

/** Adds a saved passenger, or edits or removes one. Route params: `{passenger?}`. */
export function SavedPassengerFormScreen({navigation, route}) {
  const {t} = useTranslation();
  const {passenger} = route.params;
  const [isRemoved, setIsRemoved] = useState(false);
  const form = useForm({
    mode: 'onTouched',
    defaultValues: buildPassengerValues(passenger),
  });
  const [savePassengers, creation] = useSavePassengersMutation();
  const [updatePassenger, update] = useUpdateSavedPassengerMutation();
  // The server would replace the saved passenger whose ID number a new one repeats.
  const savedPassengers = listSavedPassengers.useQueryState().data?.items ?? [];
  const otherPassengers = savedPassengers.filter(
    ({id}) => id !== passenger?.id,
  );

  useReturnOnSuccess(
    creation.isSuccess || update.isSuccess,
    t('passengers.saved.savedToast'),
  );
  useReturnOnSuccess(isRemoved, t('passengers.saved.removedToast'));

  const [submitForm, isSubmitting] = useExclusiveAction(
    form.handleSubmit(values => {
      const input = parsePassengerValues(values);
      return passenger
        ? updatePassenger({passengerId: passenger.id, passenger: input})
        : savePassengers([input]);
    }),
  );

  return (
    <Screen
      title={t(passenger ? 'passengers.saved.edit' : 'passengers.saved.add')}
      onBack={navigation.goBack}
      footer={
        <SubmitFooter
          title={t('common.save')}
          error={creation.error ?? update.error}
          isLoading={isSubmitting}
          onSubmit={submitForm}
          onSignIn={() => navigation.navigate('SignIn')}
        />
      }>
      <ScrollContent>
        <Card>
          <PassengerFields form={form} otherPassengers={otherPassengers} />
        </Card>
        {passenger && (
          <RemovePassengerButton
            passenger={passenger}
            onRemoved={() => setIsRemoved(true)}
          />
        )}
      </ScrollContent>
      <DiscardGuard isDirty={form.formState.isDirty} />
    </Screen>
  );
}
