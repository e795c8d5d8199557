import type {Club, ManagedMember} from '../../services/api/generated/types.gen';
import {isClubOwner} from '../../utils/clubMembership';
import MemberMenu from './MemberMenu';
import MemberRow from './MemberRow';
import SearchableMemberList from './SearchableMemberList';

type Props = {club: Club};

const ActiveMemberList = ({club}: Props) => {
  const isManageable = (member: ManagedMember) =>
    member.role !== 'owner' && member.userId !== club.membership?.userId;

  return (
    <SearchableMemberList
      clubId={club.id}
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
    />
  );
};

export default ActiveMemberList;
