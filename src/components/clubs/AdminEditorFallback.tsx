import {radius} from '../../theme/metrics';
import ModalHeader from '../ui/ModalHeader';
import QueryContent from '../ui/QueryContent';
import type {QueryState} from '../ui/QueryFallback';
import Screen from '../ui/Screen';
import Skeleton from '../ui/Skeleton';
import SkeletonGroup from '../ui/SkeletonGroup';
import AdminsOnlyState from './AdminsOnlyState';

type Props = {title: string; query: QueryState<unknown>};

/** An editor whose record has not loaded, or whose user is not an admin of the club. */
const AdminEditorFallback = ({title, query}: Props) => (
  <Screen header={<ModalHeader title={title} />}>
    <QueryContent
      query={query}
      skeleton={
        <SkeletonGroup count={5} gap="md" padding="lg">
          <Skeleton width="30%" />
          <Skeleton height={48} borderRadius={radius.control} />
        </SkeletonGroup>
      }>
      {() => <AdminsOnlyState />}
    </QueryContent>
  </Screen>
);

export default AdminEditorFallback;
