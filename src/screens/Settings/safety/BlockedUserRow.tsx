import {useRecyclingState} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';

import ActionSheet from '../../../components/ui/ActionSheet';
import Button from '../../../components/ui/Button';
import UserRow from '../../../components/users/UserRow';
import {useUnblockUser} from '../../../hooks/useBlocks';
import type {UserSummary} from '../../../services/api/generated/types.gen';
import {openReportSheet} from '../../../stores/safetyStore';

type Props = {user: UserSummary};

const BlockedUserRow = ({user}: Props) => {
  const {t} = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useRecyclingState(false, [user.id]);
  const unblock = useUnblockUser();
  const unblockAction = {
    label: t('safety.blockedUsers.unblock'),
    onPress: () => unblock.mutate(user),
  };

  return (
    <>
      <UserRow
        user={user}
        onPress={() => setIsMenuOpen(true)}
        action={
          <Button
            {...unblockAction}
            size="small"
            variant="secondary"
            loading={unblock.isPending && unblock.variables.id === user.id}
          />
        }
      />
      <ActionSheet
        visible={isMenuOpen}
        title={user.displayName}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          {...unblockAction, icon: 'user-round-check'},
          {
            icon: 'flag',
            label: t('common.report'),
            destructive: true,
            onPress: () =>
              openReportSheet({targetType: 'user', targetId: user.id}),
          },
        ]}
      />
    </>
  );
};

export default BlockedUserRow;
