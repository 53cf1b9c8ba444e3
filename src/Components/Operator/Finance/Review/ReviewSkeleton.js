import {StyleSheet} from 'react-native';
import {radii} from '../../../../Theme';
import {Card} from '../../../Common/Card';
import {Skeleton, SkeletonBlock} from '../../../Common/Skeleton';

/** The shape of a ReviewSummary and its receipt. */
export function ReviewSkeleton() {
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock width="60%" height={12} />
        <SkeletonBlock width="40%" height={24} />
        <SkeletonBlock width="85%" />
      </Card>
      <SkeletonBlock height={360} style={styles.receipt} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  receipt: {borderRadius: radii.card},
});
