import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Column from '../../components/ui/Column';
import EmptyState from '../../components/ui/EmptyState';
import RadioRow from '../../components/ui/RadioRow';
import ScrollContent from '../../components/ui/ScrollContent';
import Avatar from '../../components/users/Avatar';
import {useTransferAndLeaveClub} from '../../hooks/useClubMembers';
import type {Club, UserSummary} from '../../services/api/generated/types.gen';
import {showSuccessToast} from '../../services/toast';
import {joinDetails} from '../../utils/text';
import SearchableMemberList from './SearchableMemberList';

type Props = {club: Club; onLeft: () => void; onDelete: () => void};

/** Lets an owner who wants to leave choose the next owner. */
const SuccessorPicker = ({club, onLeft, onDelete}: Props) => {
  const {t} = useTranslation();
  const transferAndLeave = useTransferAndLeaveClub(club.id);
  const [successor, setSuccessor] = useState<UserSummary | null>(null);

  const handleLeft = () => {
    showSuccessToast(t('clubs.menu.left'));
    onLeft();
  };

  // After the transfer the count can be 1 too, while the sheet is closing.
  if (club.memberCount === 1 && !successor) {
    return (
      <ScrollContent padded={false}>
        <EmptyState
          icon="users-round"
          title={t('clubs.menu.noSuccessorTitle')}
          message={t('clubs.menu.noSuccessorMessage')}
          secondaryAction={{label: t('clubs.menu.delete'), onPress: onDelete}}
        />
      </ScrollContent>
    );
  }

  return (
    <>
      <SearchableMemberList
        hidesOwner
        clubId={club.id}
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
            selected={user.id === successor?.id}
            onPress={() => setSuccessor(user)}
          />
        )}
      />
      <Column gap="sm" paddingX="lg" paddingY="sm">
        {/* A search can hide the selected row. */}
        {successor && (
          <AppText
            variant="secondary"
            color="textSecondary"
            align="center"
            numberOfLines={1}>
            {t('clubs.menu.successor', {name: successor.displayName})}
          </AppText>
        )}
        <Button
          variant="destructive"
          label={t('clubs.menu.transferAndLeave')}
          disabled={!successor}
          loading={transferAndLeave.isPending}
          onPress={() =>
            successor &&
            transferAndLeave.mutate(successor.id, {onSuccess: handleLeft})
          }
        />
      </Column>
    </>
  );
};

export default SuccessorPicker;
