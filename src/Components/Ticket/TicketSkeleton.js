import {StyleSheet} from 'react-native';
import {spacing} from '../../Theme';
import {Skeleton, SkeletonBlock} from '../Common/Skeleton';

/** The shape of a ticket that is not on the phone yet. */
export function TicketSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="45%" />
      <SkeletonBlock height={40} />
      <SkeletonBlock height={32} />
      <SkeletonBlock width={180} height={180} style={styles.qrCode} />
      <SkeletonBlock width="70%" />
      <SkeletonBlock width="55%" />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  qrCode: {alignSelf: 'center', marginVertical: spacing.xl},
});
