import {StyleSheet, View} from 'react-native';

import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {UserSummary} from '../../services/api/generated/types.gen';
import {layout} from '../../theme/metrics';
import {getUserName} from '../../utils/userNames';
import Touchable from '../ui/Touchable';
import Avatar from '../users/Avatar';

export const SENDER_AVATAR_SIZE = 30;

type Props = {
  /** Null leaves the space empty, beside the earlier messages of a group. */
  user: UserSummary | null;
};

const SenderAvatar = ({user}: Props) => {
  const navigation = useAppNavigation();

  return user ? (
    <Touchable
      aria-label={getUserName(user)}
      disabled={user.isDeleted}
      hitSlop={(layout.touchTarget - SENDER_AVATAR_SIZE) / 2}
      onPress={() => navigation.navigate('Profile', {userId: user.id})}>
      <Avatar user={user.isDeleted ? null : user} size={SENDER_AVATAR_SIZE} />
    </Touchable>
  ) : (
    <View style={styles.spacer} />
  );
};

const styles = StyleSheet.create({
  spacer: {width: SENDER_AVATAR_SIZE},
});

export default SenderAvatar;
