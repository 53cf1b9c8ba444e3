import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Image, StyleSheet, View} from 'react-native';
import {useImageSize} from '../../../../Hooks/useImageSize';
import {colors, radii, sizes, spacing} from '../../../../Theme';
import {AppText} from '../../../Common/AppText';
import {Button} from '../../../Common/Button';
import {Icon} from '../../../Common/Icon';
import {Touchable} from '../../../Common/Touchable';
import {ReceiptViewer} from './ReceiptViewer';

/** A whole receipt on a dark panel that fills the free height. A press opens it full screen. */
export function ReceiptPreview({review}) {
  const {t} = useTranslation();
  const uri = review.payment.receiptUrl;
  const {size, hasFailed, retryLoad} = useImageSize(uri);
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  if (hasFailed) {
    return (
      <View style={[styles.panel, styles.centered]}>
        <Icon name="image-broken-variant" size={40} color="primaryLight" />
        <AppText color="textOnDark" align="center">
          {t('review.receipt.failed')}
        </AppText>
        <Button
          isCompact
          variant="tonal"
          title={t('common.retry')}
          onPress={retryLoad}
        />
      </View>
    );
  }
  if (!size) {
    return (
      <View style={[styles.panel, styles.centered]}>
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={colors.primaryLight}
        />
      </View>
    );
  }
  return (
    <>
      <Touchable
        aria-label={t('review.receipt.open')}
        onPress={() => setIsViewerOpen(true)}
        style={styles.panel}>
        <Image source={{uri}} resizeMode="contain" style={styles.image} />
        <View style={styles.expandIcon}>
          <Icon name="arrow-expand" color="textOnDark" />
        </View>
      </Touchable>
      {isViewerOpen && (
        <ReceiptViewer
          review={review}
          imageSize={size}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    minHeight: 180,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.mediaBackground,
  },
  centered: {alignItems: 'center', justifyContent: 'center', gap: spacing.md},
  image: {flex: 1},
  expandIcon: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.textSecondary,
  },
});
