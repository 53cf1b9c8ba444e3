import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useIsNarrowLayout} from '../../Hooks/useIsNarrowLayout';
import {formatApiError, isRetryable} from '../../Services/errorMessage';
import {spacing} from '../../Theme';
import {Banner} from './Banner';
import {Button} from './Button';

/** Why a request failed, with Retry when repeating it can help. Nothing without an `error`. */
export function ErrorBanner({error, onRetry}) {
  const {t} = useTranslation();
  const isNarrow = useIsNarrowLayout();
  if (!error) {
    return null;
  }
  const retryButton = onRetry && isRetryable(error) && (
    <Button
      isCompact
      variant="dangerSecondary"
      title={t('common.retry')}
      onPress={() => onRetry()}
      style={isNarrow && styles.buttonUnderText}
    />
  );
  return (
    <Banner
      role="alert"
      aria-live="assertive"
      tone="danger"
      icon="alert-circle-outline"
      message={formatApiError(error)}
      trailing={!isNarrow && retryButton}>
      {isNarrow && retryButton}
    </Banner>
  );
}

const styles = StyleSheet.create({
  buttonUnderText: {alignSelf: 'flex-start', marginTop: spacing.sm},
});
