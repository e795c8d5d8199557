import type {ListRenderItem} from '@shopify/flash-list';
import type {ReactNode} from 'react';

import ListSkeleton from '../../components/ui/ListSkeleton';
import PaginatedList, {
  type PaginatedQuery,
} from '../../components/ui/PaginatedList';
import FollowButton from '../../components/users/FollowButton';
import UserRow from '../../components/users/UserRow';
import type {ListedUser} from '../../services/api/generated/types.gen';

type Props = {
  query: PaginatedQuery<ListedUser>;
  header?: ReactNode;
  empty: ReactNode;
};

const renderUser: ListRenderItem<ListedUser> = ({item}) => (
  <UserRow
    user={item}
    detail={item.city ?? undefined}
    action={<FollowButton user={item} />}
  />
);

const UserList = (props: Props) => (
  <PaginatedList
    {...props}
    skeleton={<ListSkeleton variant="user" />}
    renderItem={renderUser}
  />
);

export default UserList;
