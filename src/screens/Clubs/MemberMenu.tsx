import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import ActionSheet from '../../components/ui/ActionSheet';
import ConfirmDialog from '../../components/ui/ConfirmDialog';
import IconButton from '../../components/ui/IconButton';
import {useUpdateClubMember} from '../../hooks/useClubMembers';
import {useDisclosure} from '../../hooks/useDisclosure';
import type {ManagedMember} from '../../services/api/generated/types.gen';

const CONFIRMED_CHANGES = {
  transfer: {role: 'owner'},
  remove: {state: 'removed'},
} as const;

type Props = {member: ManagedMember; canTransfer: boolean};

const MemberMenu = ({
  member: {clubId, userId, user, role},
  canTransfer,
}: Props) => {
  const {t} = useTranslation();
  const updateMember = useUpdateClubMember(clubId);
  const menu = useDisclosure();
  const dialog = useDisclosure();
  const [change, setChange] =
    useState<keyof typeof CONFIRMED_CHANGES>('remove');
  const name = user.displayName;

  const confirmChange = (nextChange: typeof change) => {
    setChange(nextChange);
    dialog.open();
  };

  return (
    <>
      <IconButton
        icon="ellipsis"
        color="textSecondary"
        label={t('clubs.manager.manageUser', {name})}
        loading={updateMember.isPending}
        onPress={menu.open}
      />
      <ActionSheet
        visible={menu.isOpen}
        onClose={menu.close}
        title={name}
        actions={[
          role === 'member' && {
            label: t('clubs.manager.promote'),
            icon: 'shield-check',
            onPress: () => updateMember.mutate({userId, role: 'admin'}),
          },
          role === 'admin' && {
            label: t('clubs.manager.demote'),
            icon: 'shield',
            onPress: () => updateMember.mutate({userId, role: 'member'}),
          },
          canTransfer && {
            label: t('clubs.manager.transfer'),
            icon: 'crown',
            onPress: () => confirmChange('transfer'),
          },
          {
            label: t('clubs.manager.remove'),
            icon: 'user-round-x',
            destructive: true,
            onPress: () => confirmChange('remove'),
          },
        ]}
      />
      <ConfirmDialog
        visible={dialog.isOpen}
        title={t(`clubs.manager.${change}Title`)}
        message={t(`clubs.manager.${change}Message`, {name})}
        confirmLabel={t(`clubs.manager.${change}`)}
        loading={updateMember.isPending}
        onConfirm={() =>
          updateMember.mutate(
            {userId, ...CONFIRMED_CHANGES[change]},
            {onSettled: dialog.close},
          )
        }
        onClose={dialog.close}
      />
    </>
  );
};

export default MemberMenu;
