import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useIsOffline} from '../../Hooks/useIsOffline';
import {colors, spacing} from '../../Theme';
import {Banner} from '../Common/Banner';
import {Button} from '../Common/Button';

/** An unpaid card attempt: failed, being checked, or pending with Retry. */
export function CardAttemptBanner({payment, isPolling, onRetry}) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  if (payment.status === 'failed') {
    return (
      <Banner
        role="alert"
        tone="danger"
        icon="credit-card-remove-outline"
        title={t('payment.card.failed.title')}
        message={t('payment.card.failed.message')}
      />
    );
  }
  const phase = isPolling ? 'checking' : 'pending';
  return (
    <Banner
      aria-live="polite"
      icon="credit-card-clock-outline"
      title={t(`payment.card.${phase}.title`)}
      message={t(`payment.card.${phase}.message`)}
      trailing={isPolling && <ActivityIndicator color={colors.primary} />}>
      {!isPolling && (
        <Button
          isCompact
          variant="secondary"
          title={t('common.retry')}
          isDisabled={isOffline}
          onPress={onRetry}
          style={styles.retryButton}
        />
      )}
    </Banner>
  );
}

const styles = StyleSheet.create({
  retryButton: {alignSelf: 'flex-start', marginTop: spacing.sm},
});
