import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useIsOffline} from '../../Hooks/useIsOffline';
import {selectIsSignedIn} from '../../Reducers/sessionSlice';
import {isRetryable} from '../../Services/errorMessage';
import {Button} from '../Common/Button';
import {ErrorBanner} from '../Common/ErrorBanner';
import {OfflineReason} from '../Common/OfflineReason';

/**
 * The button that sends a request, under that request's `error`. It reads Retry when repeating
 * can help, and Sign in after the session has ended.
 */
export function SubmitFooter({
  title,
  icon,
  error,
  isLoading,
  isDisabled,
  onSubmit,
  onSignIn,
}) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const isSignedIn = useSelector(selectIsSignedIn);
  if (!isSignedIn) {
    return (
      <Button
        title={t('checkout.signInToContinue')}
        onPress={() => onSignIn()}
      />
    );
  }
  const canRetry = Boolean(error) && isRetryable(error);
  return (
    <>
      {error?.status !== 401 && <ErrorBanner error={error} />}
      <OfflineReason />
      <Button
        title={canRetry ? t('common.retry') : title}
        icon={canRetry ? 'refresh' : icon}
        isLoading={isLoading}
        isDisabled={isDisabled || isOffline}
        onPress={() => onSubmit()}
      />
    </>
  );
}
