import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {signOut} from '../../Services/session';
import {ConfirmDialog} from '../Common/ConfirmDialog';
import {ListRow} from '../Common/ListRow';

/** Sign out, after a warning that the saved tickets leave the phone. */
export function SignOutRow() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isSigningOut, setIsSigningOut] = useState(false);

  function handleConfirm() {
    setIsSigningOut(true);
    dispatch(signOut());
  }

  return (
    <>
      <ListRow
        icon="logout"
        title={t('account.signOut')}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('account.signOutTitle')}
          message={t('account.signOutMessage')}
          confirmTitle={t('account.signOutConfirm')}
          isLoading={isSigningOut}
          onConfirm={handleConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
