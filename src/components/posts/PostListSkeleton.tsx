import {radius} from '../../theme/metrics';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Skeleton from '../ui/Skeleton';
import SkeletonGroup from '../ui/SkeletonGroup';

type Props = {count?: number};

const PostListSkeleton = ({count = 3}: Props) => (
  <Column paddingY="sm">
    <SkeletonGroup count={count} gap="sm">
      <Card gap="md">
        <Row gap="md">
          <Skeleton width={44} height={44} borderRadius={radius.round} />
          <Column flex gap="sm">
            <Skeleton width="45%" height={14} />
            <Skeleton width="30%" height={12} />
          </Column>
        </Row>
        <Skeleton width="95%" height={12} />
        <Skeleton width="70%" height={12} />
        <Skeleton width="100%" height={92} borderRadius={radius.control} />
      </Card>
    </SkeletonGroup>
  </Column>
);

export default PostListSkeleton;
