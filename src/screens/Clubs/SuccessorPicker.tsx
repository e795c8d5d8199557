import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Column from '../../components/ui/Column';
import EmptyState from '../../components/ui/EmptyState';
import PaginatedList from '../../components/ui/PaginatedList';
import RadioRow from '../../components/ui/RadioRow';
import Avatar from '../../components/users/Avatar';
import {
  useManagedMembers,
  useTransferAndLeaveClub,
} from '../../hooks/useClubMembers';
import {showSuccessToast} from '../../services/toast';
import {joinDetails} from '../../utils/text';

type Props = {clubId: string; onLeft: () => void; onDelete: () => void};

/** Lets an owner who wants to leave choose the next owner. */
const SuccessorPicker = ({clubId, onLeft, onDelete}: Props) => {
  const {t} = useTranslation();
  const query = useManagedMembers(clubId, 'active');
  const transferAndLeave = useTransferAndLeaveClub(clubId);
  const [successorId, setSuccessorId] = useState('');
  const members = query.data?.pages.flatMap(page => page.items) ?? [];

  const handleLeft = () => {
    showSuccessToast(t('clubs.menu.left'));
    onLeft();
  };

  return (
    <>
      <PaginatedList
        query={query}
        items={members.filter(member => member.role !== 'owner')}
        keyExtractor={member => member.userId}
        header={
          <Column paddingX="lg" paddingY="sm">
            <AppText color="textSecondary">
              {t('clubs.menu.successorMessage')}
            </AppText>
          </Column>
        }
        renderItem={({item: {user, role}}) => (
          <RadioRow
            title={user.displayName}
            titleVariant="name"
            description={joinDetails(
              `@${user.handle}`,
              role === 'admin' ? t('clubs.roles.admin') : null,
            )}
            leading={<Avatar user={user} />}
            selected={user.id === successorId}
            onPress={() => setSuccessorId(user.id)}
          />
        )}
        empty={
          <EmptyState
            icon="users-round"
            title={t('clubs.menu.noSuccessorTitle')}
            message={t('clubs.menu.noSuccessorMessage')}
            secondaryAction={{label: t('clubs.menu.delete'), onPress: onDelete}}
          />
        }
      />
      <Column paddingX="lg" paddingY="sm">
        <Button
          variant="destructive"
          label={t('clubs.menu.transferAndLeave')}
          disabled={!successorId}
          loading={transferAndLeave.isPending}
          onPress={() =>
            transferAndLeave.mutate(successorId, {onSuccess: handleLeft})
          }
        />
      </Column>
    </>
  );
};

export default SuccessorPicker;
