import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useSavePassengersMutation} from '../../Services/Api/savedPassengersApi';
import {formatApiError} from '../../Services/errorMessage';
import {Banner} from '../Common/Banner';
import {Button} from '../Common/Button';

/** Saves `passengers` for next time without delaying the booking. It shows only a failure. */
export function PassengerSaver({passengers}) {
  const {t} = useTranslation();
  const [savePassengers, {error}] = useSavePassengersMutation();

  useEffect(() => {
    savePassengers(passengers);
  }, [passengers, savePassengers]);

  if (!error) {
    return null;
  }
  const isListFull = error.code === 'saved_passenger_limit';
  return (
    <Banner
      role="alert"
      tone="warning"
      icon="account-alert-outline"
      title={t('passengers.notSaved')}
      message={
        isListFull ? formatApiError(error) : t('passengers.notSavedMessage')
      }
      trailing={
        !isListFull && (
          <Button
            isCompact
            variant="secondary"
            title={t('common.save')}
            onPress={() => savePassengers(passengers)}
          />
        )
      }
    />
  );
}
