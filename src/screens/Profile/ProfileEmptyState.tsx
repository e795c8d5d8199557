import {useTranslation} from 'react-i18next';

import Column from '../../components/ui/Column';
import EmptyState from '../../components/ui/EmptyState';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCurrentUser} from '../../hooks/useCurrentUser';

export type ProfileTab = 'posts' | 'reviews';

type Props = {userId: string; tab: ProfileTab};

const ProfileEmptyState = ({userId, tab}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isOwn = useCurrentUser().id === userId;
  const kind = tab === 'reviews' ? 'review' : 'thought';
  const composeAction = {
    label: t(`users.profile.${tab}.compose`),
    onPress: () => navigation.navigate('Composer', {kind}),
  };

  return (
    <Column paddingY="lg">
      <EmptyState
        compact
        icon={tab === 'reviews' ? 'star' : 'pen-line'}
        title={t(`users.profile.${tab}.emptyTitle`)}
        message={t(
          `users.profile.${tab}.${isOwn ? 'ownEmptyMessage' : 'emptyMessage'}`,
        )}
        action={isOwn ? composeAction : undefined}
      />
    </Column>
  );
};

export default ProfileEmptyState;
