import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {useIsOffline} from '../../Hooks/useIsOffline';
import {colors, radii, spacing} from '../../Theme';
import {IconButton} from '../Common/IconButton';
import {Row} from '../Common/Layout';
import {RemoteImage} from '../Common/RemoteImage';

const PHOTO_HEIGHT = 264;
const EDGE_HEIGHT = radii.sheet;

function PageDots({pageCount, pageIndex}) {
  return (
    <Row aria-hidden style={styles.dots}>
      {Array.from({length: pageCount}, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index === pageIndex && styles.selectedDot]}
        />
      ))}
    </Row>
  );
}

/**
 * The swipeable photos of a place or tour, with a back button. It is the first child of a
 * ScrollContent, in a Screen whose header is StatusBarBackdrop. `title` labels the photos.
 */
export function PhotoHeader({listing: {photos, thumbnails}, title, onBack}) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const width = useSafeAreaFrame().width - insets.left - insets.right;
  const photoSize = {width, height: PHOTO_HEIGHT + insets.top};
  const [pageIndex, setPageIndex] = useState(0);
  // The list has already put the first thumbnail in the image cache.
  const photoUrls = useIsOffline() ? thumbnails : photos;

  return (
    <View style={styles.header}>
      <FlatList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        initialNumToRender={1}
        windowSize={3}
        data={photoUrls}
        getItemLayout={(_, index) => ({
          index,
          length: width,
          offset: width * index,
        })}
        renderItem={({item, index}) => (
          <RemoteImage
            uri={item}
            label={t('explore.photo', {
              title,
              number: index + 1,
              total: photoUrls.length,
            })}
            style={photoSize}
          />
        )}
        ListEmptyComponent={<RemoteImage style={photoSize} />}
        onScroll={({nativeEvent}) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      />
      {photoUrls.length > 1 && (
        <PageDots pageCount={photoUrls.length} pageIndex={pageIndex} />
      )}
      <View style={styles.edge} />
      <IconButton
        variant="surface"
        icon="arrow-left"
        label={t('common.back')}
        onPress={() => onBack()}
        style={[styles.backButton, {top: insets.top + spacing.sm}]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    marginHorizontal: -spacing.lg,
    marginTop: -spacing.sm,
    marginBottom: -spacing.lg,
  },
  backButton: {position: 'absolute', left: spacing.lg},
  edge: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -1,
    height: EDGE_HEIGHT,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  dots: {
    position: 'absolute',
    bottom: EDGE_HEIGHT + spacing.sm,
    alignSelf: 'center',
    gap: 5,
    padding: 6,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    opacity: 0.6,
  },
  selectedDot: {width: 16, opacity: 1},
});
