import {useTranslation} from 'react-i18next';

import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import ListSkeleton from '../../components/ui/ListSkeleton';
import PaginatedList from '../../components/ui/PaginatedList';
import {
  useManagedMembers,
  useUpdateClubMember,
} from '../../hooks/useClubMembers';
import type {ManagedMember} from '../../services/api/generated/types.gen';
import {joinDetails} from '../../utils/text';
import MemberRow from './MemberRow';

const AllowButton = ({
  member: {clubId, userId, user},
}: {
  member: ManagedMember;
}) => {
  const {t} = useTranslation();
  const updateMember = useUpdateClubMember(clubId);

  return (
    <Button
      size="small"
      variant="tonal"
      label={t('clubs.manager.allow')}
      accessibilityLabel={joinDetails(
        t('clubs.manager.allow'),
        user.displayName,
      )}
      loading={updateMember.isPending}
      onPress={() => updateMember.mutate({userId, state: 'left'})}
    />
  );
};

type Props = {clubId: string};

const RemovedMemberList = ({clubId}: Props) => {
  const {t} = useTranslation();
  const query = useManagedMembers(clubId, 'removed');
  const hasMembers = query.data?.pages.some(page => page.items.length > 0);

  return (
    <PaginatedList
      query={query}
      keyExtractor={member => member.userId}
      header={hasMembers && <Banner message={t('clubs.manager.allowHint')} />}
      renderItem={({item}) => (
        <MemberRow
          member={item}
          action={<AllowButton key={item.userId} member={item} />}
        />
      )}
      skeleton={<ListSkeleton variant="user" />}
      empty={
        <EmptyState
          icon="user-round-check"
          title={t('clubs.manager.noRemovedTitle')}
          message={t('clubs.manager.noRemovedMessage')}
        />
      }
    />
  );
};

export default RemovedMemberList;
