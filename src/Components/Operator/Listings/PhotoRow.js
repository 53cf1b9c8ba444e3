import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {isRetryable} from '../../../Services/errorMessage';
import {radii, spacing} from '../../../Theme';
import {AppText} from '../../Common/AppText';
import {Button} from '../../Common/Button';
import {ErrorBanner} from '../../Common/ErrorBanner';
import {IconButton} from '../../Common/IconButton';
import {Column, Row} from '../../Common/Layout';
import {ProgressBar} from '../../Common/ProgressBar';
import {RemoteImage} from '../../Common/RemoteImage';
import {StatusChip} from '../../Common/StatusChip';

function PhotoStatus({photo, number, onSetCover, onRetry}) {
  const {t} = useTranslation();
  if (photo.error) {
    return isRetryable(photo.error) ? (
      <Button
        isCompact
        variant="dangerSecondary"
        title={t('common.retry')}
        onPress={onRetry}
        style={styles.actionButton}
      />
    ) : (
      <AppText variant="captionStrong" color="danger">
        {t('listings.photos.failed')}
      </AppText>
    );
  }
  if (!photo.id) {
    const label = t('listings.photos.uploading', {
      percent: Math.round(photo.progress * 100),
    });
    return (
      <Column gap="xs" style={styles.progress}>
        <AppText aria-hidden variant="caption" color="textSecondary">
          {label}
        </AppText>
        <ProgressBar fraction={photo.progress} label={label} />
      </Column>
    );
  }
  if (number === 1) {
    return (
      <StatusChip
        icon="star"
        tone="warning"
        label={t('listings.photos.cover')}
      />
    );
  }
  return (
    <Button
      isCompact
      variant="tonal"
      title={t('listings.photos.setCover')}
      aria-label={t('listings.photos.setCoverLabel', {number})}
      onPress={onSetCover}
      style={styles.actionButton}
    />
  );
}

/** A ListingPhoto with its upload state and actions. `number` counts from 1, which is the cover. */
export function PhotoRow({photo, number, onSetCover, onRetry, onRemove}) {
  const {t} = useTranslation();
  return (
    <Column gap="sm">
      <Row>
        <RemoteImage uri={photo.uri} style={styles.thumbnail} />
        <Column isFlexible style={styles.status}>
          <PhotoStatus
            photo={photo}
            number={number}
            onSetCover={onSetCover}
            onRetry={onRetry}
          />
        </Column>
        <IconButton
          variant="plain"
          icon="trash-can-outline"
          label={t('listings.photos.remove', {number})}
          onPress={onRemove}
          style={styles.removeButton}
        />
      </Row>
      <ErrorBanner error={photo.error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  thumbnail: {width: '28%', aspectRatio: 4 / 3, borderRadius: radii.input},
  status: {alignItems: 'flex-start'},
  progress: {alignSelf: 'stretch'},
  actionButton: {maxWidth: '100%', paddingHorizontal: spacing.md},
  removeButton: {marginHorizontal: -spacing.sm},
});
