import type {ListRenderItem} from '@shopify/flash-list';
import type {ReactNode} from 'react';

import ClubCard, {CARD_BANNER_HEIGHT} from '../../components/clubs/ClubCard';
import Card from '../../components/ui/Card';
import Column from '../../components/ui/Column';
import PaginatedList, {
  type PaginatedQuery,
} from '../../components/ui/PaginatedList';
import Skeleton from '../../components/ui/Skeleton';
import SkeletonGroup from '../../components/ui/SkeletonGroup';
import type {Club} from '../../services/api/generated/types.gen';

type Props = {
  query: PaginatedQuery<Club>;
  empty: ReactNode;
  footer?: ReactNode;
};

const renderClub: ListRenderItem<Club> = ({item}) => <ClubCard club={item} />;

const ClubListSkeleton = () => (
  <SkeletonGroup count={3} gap="md" paddingX="lg" paddingY="md">
    <Card padded={false}>
      <Skeleton height={CARD_BANNER_HEIGHT} borderRadius={0} />
      <Column gap="md" padding="md">
        <Skeleton width="55%" height={18} />
        <Skeleton width="70%" />
        <Skeleton width="35%" height={26} />
      </Column>
    </Card>
  </SkeletonGroup>
);

const ClubList = (props: Props) => (
  <PaginatedList<Club>
    padded
    gap="md"
    renderItem={renderClub}
    skeleton={<ClubListSkeleton />}
    {...props}
  />
);

export default ClubList;
