import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useExclusiveAction} from '../../Hooks/useExclusiveAction';
import {useIsOffline} from '../../Hooks/useIsOffline';
import {useDeleteSavedPassengerMutation} from '../../Services/Api/savedPassengersApi';
import {Button} from '../Common/Button';
import {ConfirmDialog} from '../Common/ConfirmDialog';

/** Removes a saved passenger after a confirmation. */
export function RemovePassengerButton({passenger, onRemoved}) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [deletePassenger, deletion] = useDeleteSavedPassengerMutation();

  function closeDialog() {
    setIsDialogOpen(false);
    deletion.reset();
  }

  const [removePassenger, isRemoving] = useExclusiveAction(async () => {
    const {error} = await deletePassenger(passenger.id);
    // A 404 follows a deletion whose response was lost.
    if (!error || error.status === 404) {
      closeDialog();
      onRemoved();
    }
  });

  return (
    <>
      <Button
        variant="dangerText"
        icon="trash-can-outline"
        title={t('passengers.saved.remove')}
        isDisabled={isOffline}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title={t('passengers.saved.removeTitle', {name: passenger.fullName})}
          message={t('passengers.saved.removeMessage')}
          confirmTitle={t('passengers.saved.removeConfirm')}
          isLoading={isRemoving}
          error={deletion.error}
          onConfirm={removePassenger}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
