import {useTranslation} from 'react-i18next';

import Button from '../../components/ui/Button';
import Toolbar from '../../components/ui/Toolbar';
import FollowButton from '../../components/users/FollowButton';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useStartConversation} from '../../hooks/useConversations';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import type {Profile} from '../../services/api/generated/types.gen';

type Props = {profile: Profile};

const ProfileActions = ({profile}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isOwn = useCurrentUser().id === profile.id;
  const startConversation = useStartConversation();

  if (isOwn) {
    return (
      <Button
        variant="secondary"
        label={t('users.editor.title')}
        onPress={() => navigation.navigate('ProfileEditor')}
      />
    );
  }

  return (
    <Toolbar gap="sm">
      <FollowButton flex size="medium" user={profile} />
      <Button
        flex
        variant="secondary"
        icon="message-circle"
        label={t('users.profile.message')}
        loading={startConversation.isPending}
        onPress={() => startConversation.mutate(profile.id)}
      />
    </Toolbar>
  );
};

export default ProfileActions;
