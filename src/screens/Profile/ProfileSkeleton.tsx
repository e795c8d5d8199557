import Column from '../../components/ui/Column';
import Row from '../../components/ui/Row';
import Skeleton from '../../components/ui/Skeleton';
import SkeletonGroup from '../../components/ui/SkeletonGroup';
import {layout, radius} from '../../theme/metrics';
import {PROFILE_AVATAR_SIZE} from './ProfileIdentity';

const ProfileSkeleton = () => (
  <SkeletonGroup gap="md" paddingX="lg" paddingY="xs">
    <Row gap="lg">
      <Skeleton
        width={PROFILE_AVATAR_SIZE}
        height={PROFILE_AVATAR_SIZE}
        borderRadius={radius.round}
      />
      <Column flex gap="sm">
        <Skeleton width="60%" height={20} />
        <Skeleton width="35%" />
        <Skeleton width="80%" />
      </Column>
    </Row>
    <Skeleton width="70%" />
    <Skeleton height={layout.touchTarget} borderRadius={radius.control} />
    <Skeleton height={166} borderRadius={radius.card} />
    <Skeleton height={200} borderRadius={radius.card} />
  </SkeletonGroup>
);

export default ProfileSkeleton;
