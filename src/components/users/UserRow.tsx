import type {ReactNode} from 'react';

import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {UserSummary} from '../../services/api/generated/types.gen';
import {joinDetails} from '../../utils/text';
import ListRow from '../ui/ListRow';
import Toolbar from '../ui/Toolbar';
import Avatar from './Avatar';

type Props = {
  user: UserSummary;
  /** Text after the handle, such as a role or a city. */
  detail?: string;
  action?: ReactNode;
  /** By default the row opens the user's profile. */
  onPress?: () => void;
};

const UserRow = ({user, detail, action, onPress}: Props) => {
  const navigation = useAppNavigation();
  const openProfile = () => navigation.navigate('Profile', {userId: user.id});

  return (
    <ListRow
      title={user.displayName}
      titleVariant="name"
      numberOfLines={2}
      description={joinDetails(`@${user.handle}`, detail)}
      leading={<Avatar user={user} />}
      action={action && <Toolbar>{action}</Toolbar>}
      onPress={onPress ?? openProfile}
    />
  );
};

export default UserRow;
