import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../Theme';
import {AppText} from '../Common/AppText';
import {CardSection, SectionedCard} from '../Common/Card';
import {IconText} from '../Common/IconText';
import {Column, Row} from '../Common/Layout';
import {RemoteImage} from '../Common/RemoteImage';
import {Skeleton, SkeletonBlock} from '../Common/Skeleton';

const SKELETON_CARD_COUNT = 3;

/** A place or tour in a list: thumbnail, title, a small `detail`, description and optional `footer`. */
export function ListingCard({
  thumbnailUrl,
  title,
  detail,
  detailIcon,
  description,
  footer,
  onPress,
}) {
  return (
    <SectionedCard onPress={onPress}>
      <Column>
        <RemoteImage uri={thumbnailUrl} style={styles.thumbnail} />
        <CardSection style={styles.text}>
          <Row isSpread isWrapping style={styles.titleRow}>
            <AppText variant="heading" style={styles.shrinkable}>
              {title}
            </AppText>
            <IconText
              icon={detailIcon}
              text={detail}
              style={[styles.detail, styles.shrinkable]}
            />
          </Row>
          {Boolean(description) && (
            <AppText variant="caption" color="textSecondary" numberOfLines={2}>
              {description}
            </AppText>
          )}
        </CardSection>
      </Column>
      {footer && <CardSection style={styles.text}>{footer}</CardSection>}
    </SectionedCard>
  );
}

/** The skeleton of a list of ListingCards. */
export function ListingListSkeleton() {
  return (
    <Skeleton>
      {Array.from({length: SKELETON_CARD_COUNT}, (_, index) => (
        <SectionedCard key={index}>
          <Column style={styles.thumbnail} />
          <CardSection>
            <SkeletonBlock width="55%" height={20} />
            <SkeletonBlock width="90%" />
          </CardSection>
        </SectionedCard>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  thumbnail: {aspectRatio: 2, backgroundColor: colors.surfaceMuted},
  text: {gap: 2, paddingVertical: spacing.md},
  titleRow: {rowGap: 0},
  detail: {gap: 2},
  shrinkable: {flexShrink: 1},
});
