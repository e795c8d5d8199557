import {useColumnWidth} from '../../hooks/useContentWidth';
import {radius} from '../../theme/metrics';
import {createRange} from '../../utils/numbers';
import {COVER_HEIGHT_RATIO} from '../books/coverLayout';
import Card from './Card';
import Column from './Column';
import Row from './Row';
import Skeleton from './Skeleton';
import SkeletonGroup from './SkeletonGroup';

const GRID_COLUMN_COUNT = 3;

const UserSkeleton = () => (
  <Row gap="md">
    <Skeleton width={44} height={44} borderRadius={radius.round} />
    <Column flex gap="sm">
      <Skeleton width="45%" />
      <Skeleton width="70%" height={12} />
    </Column>
  </Row>
);

const CoverSkeleton = ({width}: {width: number}) => (
  <Skeleton
    width={width}
    height={width * COVER_HEIGHT_RATIO}
    borderRadius={4}
  />
);

const BookSkeleton = () => (
  <Row gap="md">
    <CoverSkeleton width={54} />
    <Column flex gap="sm">
      <Skeleton width="70%" />
      <Skeleton width="50%" height={12} />
      <Skeleton width="30%" height={12} />
    </Column>
  </Row>
);

const CardSkeleton = () => (
  <Card gap="md">
    <UserSkeleton />
    <Skeleton />
    <Skeleton width="70%" />
  </Card>
);

const CoverGridSkeleton = () => {
  const width = useColumnWidth(GRID_COLUMN_COUNT);

  return (
    <Row gap="md">
      {createRange(GRID_COLUMN_COUNT).map(index => (
        <Column key={index} gap="sm">
          <CoverSkeleton width={width} />
          <Skeleton width={width * 0.75} height={12} />
        </Column>
      ))}
    </Row>
  );
};

const ROW_SKELETONS = {
  user: UserSkeleton,
  book: BookSkeleton,
  card: CardSkeleton,
  coverGrid: CoverGridSkeleton,
};

type Props = {variant?: keyof typeof ROW_SKELETONS; count?: number};

const ListSkeleton = ({variant = 'user', count = 5}: Props) => {
  const RowSkeleton = ROW_SKELETONS[variant];

  return (
    <SkeletonGroup count={count} gap="lg" padding="lg">
      <RowSkeleton />
    </SkeletonGroup>
  );
};

export default ListSkeleton;
