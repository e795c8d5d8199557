import {COVER_HEIGHT_RATIO} from '../../../components/books/coverLayout';
import Column from '../../../components/ui/Column';
import Skeleton from '../../../components/ui/Skeleton';
import SkeletonGroup from '../../../components/ui/SkeletonGroup';
import {useOverlayHeaderHeight} from '../../../context/StatusBannerHeightContext';
import {layout, radius, spacing} from '../../../theme/metrics';
import {COVER_WIDTH} from './BookHeading';

const BookSkeleton = () => {
  const paddingTop = useOverlayHeaderHeight() + spacing.sm;

  return (
    <SkeletonGroup>
      <Column align="center" gap="lg" paddingX="lg" style={{paddingTop}}>
        <Skeleton
          width={COVER_WIDTH}
          height={COVER_WIDTH * COVER_HEIGHT_RATIO}
          borderRadius={4}
        />
        <Skeleton width="70%" height={26} />
        <Skeleton width="35%" />
        <Skeleton height={layout.touchTarget} borderRadius={radius.control} />
        <Skeleton height={160} borderRadius={radius.card} />
        <Skeleton />
        <Skeleton />
      </Column>
    </SkeletonGroup>
  );
};

export default BookSkeleton;
