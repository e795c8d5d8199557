import {useTranslation} from 'react-i18next';

import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useSetFollowing} from '../../hooks/useFollows';
import type {ListedUser} from '../../services/api/generated/types.gen';
import Button from '../ui/Button';

type Props = {
  user: Pick<ListedUser, 'id' | 'displayName' | 'isFollowing'>;
  size?: 'small' | 'medium';
  flex?: boolean;
};

/** Renders nothing for the signed-in user. */
const FollowButton = ({user, size = 'small', flex}: Props) => {
  const {t} = useTranslation();
  const currentUser = useCurrentUser();
  const setFollowing = useSetFollowing(user.id);

  if (user.id === currentUser.id) {
    return null;
  }

  return (
    <Button
      size={size}
      flex={flex}
      variant={user.isFollowing ? 'secondary' : 'primary'}
      label={t(user.isFollowing ? 'users.following' : 'users.follow')}
      accessibilityLabel={t(
        user.isFollowing ? 'users.unfollowUser' : 'users.followUser',
        {name: user.displayName},
      )}
      onPress={() => setFollowing(!user.isFollowing)}
    />
  );
};

export default FollowButton;
