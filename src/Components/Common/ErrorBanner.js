import {useTranslation} from 'react-i18next';
import {formatApiError, isRetryable} from '../../Services/errorMessage';
import {Banner} from './Banner';
import {Button} from './Button';

/** Why a request failed, with Retry when repeating it can help. Nothing without an `error`. */
export function ErrorBanner({error, onRetry}) {
  const {t} = useTranslation();
  if (!error) {
    return null;
  }
  return (
    <Banner
      role="alert"
      aria-live="assertive"
      tone="danger"
      icon="alert-circle-outline"
      message={formatApiError(error)}
      trailing={
        onRetry &&
        isRetryable(error) && (
          <Button
            isCompact
            variant="dangerSecondary"
            title={t('common.retry')}
            onPress={() => onRetry()}
          />
        )
      }
    />
  );
}
