import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../Common/ConfirmDialog';

// A screen that leaves by itself, after saving, uses popTo, replace or reset.
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Asks before Back leaves a screen whose form `isDirty`. */
export function DiscardGuard({isDirty}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty, ({data: {action}}) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      setBlockedAction(action);
    } else {
      navigation.dispatch(action);
    }
  });

  function handleDiscard() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    blockedAction && (
      <ConfirmDialog
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmTitle={t('common.discard.confirm')}
        cancelTitle={t('common.discard.cancel')}
        onConfirm={handleDiscard}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
