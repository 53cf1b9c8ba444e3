import {sizes} from '../../Theme';
import {Card} from '../Common/Card';
import {Column} from '../Common/Layout';
import {Skeleton, SkeletonBlock} from '../Common/Skeleton';

const FIELD_COUNT = 3;

/** The skeleton of a RideCard. */
export function RideSkeleton() {
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock height={sizes.touchTarget} />
        {Array.from({length: FIELD_COUNT}, (_, index) => (
          <Column key={index} gap="sm">
            <SkeletonBlock width="30%" />
            <SkeletonBlock height={sizes.control} />
          </Column>
        ))}
      </Card>
    </Skeleton>
  );
}
