import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Image,
  Modal,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {formatRupiah} from '../../../../Services/currency';
import {colors, spacing} from '../../../../Theme';
import {IconButton} from '../../../Common/IconButton';
import {TitleBar} from '../../../Common/ScreenHeader';

const ZOOM_FACTOR = 2.5;
// Android's downsampling blurs a long screenshot, but it cannot draw a bitmap above 100 MB.
const MAX_UNSAMPLED_PIXEL_COUNT = 20_000_000;

/** A receipt at the width of the screen, or zoomed. A long one scrolls instead of shrinking. */
export function ReceiptViewer({
  review: {payment, booking},
  imageSize,
  onClose,
}) {
  const {t} = useTranslation();
  const {width: windowWidth} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [isZoomed, setIsZoomed] = useState(false);
  const width = windowWidth * (isZoomed ? ZOOM_FACTOR : 1);
  const height = (width * imageSize.height) / imageSize.width;
  const pixelCount = imageSize.width * imageSize.height;

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}>
      <View style={[styles.viewer, {paddingBottom: insets.bottom}]}>
        <TitleBar
          title={formatRupiah(payment.amountIdr)}
          subtitle={booking.bookingReference}
          leading={
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={onClose}
            />
          }
          actions={
            <IconButton
              icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
              label={t(
                isZoomed ? 'review.receipt.zoomOut' : 'review.receipt.zoomIn',
              )}
              onPress={() => setIsZoomed(!isZoomed)}
            />
          }
        />
        <ScrollView contentContainerStyle={styles.verticalContent}>
          <ScrollView horizontal style={styles.horizontalScroller}>
            <Image
              accessible
              aria-label={t('review.receipt.label')}
              source={{uri: payment.receiptUrl}}
              resizeMethod={
                pixelCount <= MAX_UNSAMPLED_PIXEL_COUNT ? 'none' : 'auto'
              }
              style={{width, height}}
            />
          </ScrollView>
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: {flex: 1, gap: spacing.md, backgroundColor: colors.mediaBackground},
  verticalContent: {flexGrow: 1, justifyContent: 'center'},
  horizontalScroller: {flexGrow: 0, flexShrink: 0},
});
