import {useTranslation} from 'react-i18next';
import {useDeleteVoyageMutation} from '../../../Services/Api/voyagesApi';
import {formatVoyageTitle} from '../../../Services/voyages';
import {ConfirmDialog} from '../../Common/ConfirmDialog';

/** Confirms and deletes a voyage that has no bookings. */
export function DeleteVoyageDialog({voyage, onDeleted, onClose}) {
  const {t} = useTranslation();
  const [deleteVoyage, {isLoading, error}] = useDeleteVoyageMutation();

  async function handleConfirm() {
    const reply = await deleteVoyage(voyage.id);
    // `not_found` follows a deletion whose reply was lost.
    if (!reply.error || reply.error.code === 'not_found') {
      onDeleted();
    }
  }

  return (
    <ConfirmDialog
      title={t('schedules.delete.dialogTitle')}
      message={t('schedules.delete.dialogMessage', {
        voyage: formatVoyageTitle(voyage),
      })}
      confirmTitle={t('schedules.delete.confirm')}
      isLoading={isLoading}
      error={error}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
