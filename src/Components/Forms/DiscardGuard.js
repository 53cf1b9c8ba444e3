import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {DiscardDialog} from './DiscardDialog';

// A screen that leaves by itself, after saving, uses popTo, replace or reset.
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Asks before Back leaves a screen whose form `isDirty`. */
export function DiscardGuard({isDirty}) {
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
      <DiscardDialog
        onConfirm={handleDiscard}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
