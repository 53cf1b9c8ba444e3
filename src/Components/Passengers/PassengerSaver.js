import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOffline} from '../../Hooks/useIsOffline';
import {useSavePassengersMutation} from '../../Services/Api/savedPassengersApi';
import {formatApiError} from '../../Services/errorMessage';
import {Banner} from '../Common/Banner';
import {Button} from '../Common/Button';

/**
 * Saves `passengers` for next time without delaying the booking, and again after a lost
 * connection returns. It shows only a failure.
 */
export function PassengerSaver({passengers}) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const [savePassengers, {error}] = useSavePassengersMutation();

  useEffect(() => {
    savePassengers(passengers);
  }, [passengers, savePassengers]);

  const retryAfterFailure = useEffectEvent(
    () => error && savePassengers(passengers),
  );
  useEffect(() => {
    if (!isOffline) {
      retryAfterFailure();
    }
  }, [isOffline]);

  if (!error || isOffline) {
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
