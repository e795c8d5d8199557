import ListSkeleton from '../../components/ui/ListSkeleton';
import PaginatedList from '../../components/ui/PaginatedList';
import {useManagedMembers} from '../../hooks/useClubMembers';
import type {Club, ManagedMember} from '../../services/api/generated/types.gen';
import {isClubOwner} from '../../utils/clubMembership';
import MemberMenu from './MemberMenu';
import MemberRow from './MemberRow';

type Props = {club: Club};

const ActiveMemberList = ({club}: Props) => {
  const query = useManagedMembers(club.id, 'active');

  const isManageable = (member: ManagedMember) =>
    member.role !== 'owner' && member.userId !== club.membership?.userId;

  return (
    <PaginatedList
      query={query}
      keyExtractor={member => member.userId}
      renderItem={({item}) => (
        <MemberRow
          member={item}
          action={
            isManageable(item) && (
              <MemberMenu
                key={item.userId}
                member={item}
                canTransfer={isClubOwner(club)}
              />
            )
          }
        />
      )}
      skeleton={<ListSkeleton variant="user" />}
      empty={null}
    />
  );
};

export default ActiveMemberList;
