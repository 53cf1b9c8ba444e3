import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../Common/ConfirmDialog';

/** Asks whether to discard what was typed into a form. Render it only while it is open. */
export function DiscardDialog({onConfirm, onClose}) {
  const {t} = useTranslation();
  return (
    <ConfirmDialog
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmTitle={t('common.discard.confirm')}
      cancelTitle={t('common.discard.cancel')}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
