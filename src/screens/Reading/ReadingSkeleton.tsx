import Column from '../../components/ui/Column';
import Row from '../../components/ui/Row';
import Skeleton from '../../components/ui/Skeleton';
import SkeletonGroup from '../../components/ui/SkeletonGroup';
import {radius} from '../../theme/metrics';
import {createRange} from '../../utils/numbers';

const ROW_COUNT = 3;

type Props = {hasHeader?: boolean};

/** The shape of a list of notes or checkpoints, below the reading's card. */
const ReadingSkeleton = ({hasHeader}: Props) => (
  <SkeletonGroup gap="md" paddingX="lg" paddingY={hasHeader ? undefined : 'md'}>
    {hasHeader && <Skeleton height={176} borderRadius={radius.card} />}
    {createRange(ROW_COUNT).map(index => (
      <Row key={index} gap="md" align="flex-start">
        <Skeleton width={44} height={20} />
        <Column flex>
          <Skeleton height={112} borderRadius={radius.card} />
        </Column>
      </Row>
    ))}
  </SkeletonGroup>
);

export default ReadingSkeleton;
