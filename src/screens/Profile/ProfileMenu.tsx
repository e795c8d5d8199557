import {useTranslation} from 'react-i18next';

import {useSafetyActions} from '../../components/safety/useSafetyActions';
import ActionSheet from '../../components/ui/ActionSheet';
import IconButton from '../../components/ui/IconButton';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useShareLink} from '../../hooks/useShareLink';
import type {Profile} from '../../services/api/generated/types.gen';

type Props = {profile: Profile};

const ProfileMenu = ({profile}: Props) => {
  const {t} = useTranslation();
  const menu = useDisclosure();
  const shareLink = useShareLink();
  const safetyActions = useSafetyActions('user', profile.id, profile);

  return (
    <>
      <IconButton
        icon="ellipsis"
        label={t('users.profile.options')}
        onPress={menu.open}
      />
      <ActionSheet
        visible={menu.isOpen}
        onClose={menu.close}
        title={profile.displayName}
        actions={[
          {
            label: t('users.profile.share'),
            icon: 'share',
            onPress: () => shareLink('users', profile.id, profile.displayName),
          },
          ...safetyActions,
        ]}
      />
    </>
  );
};

export default ProfileMenu;
