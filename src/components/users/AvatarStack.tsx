import {StyleSheet, View} from 'react-native';

import {useAppTheme} from '../../context/ThemeContext';
import type {ColorToken} from '../../theme/colors';
import {radius} from '../../theme/metrics';
import {formatCompactCount} from '../../utils/numbers';
import AppText from '../ui/AppText';
import Row from '../ui/Row';
import Avatar, {type AvatarUser} from './Avatar';

const OVERLAP_RATIO = 0.33;

type Props = {
  users: readonly AvatarUser[];
  size?: number;
  maxCount?: number;
  /** Adds "+N" for the users who are not shown. */
  totalCount?: number;
  /** The color behind the stack, which outlines each avatar. */
  outlineColor?: ColorToken;
};

const AvatarStack = ({
  users,
  size = 26,
  maxCount = 3,
  totalCount = 0,
  outlineColor = 'surface',
}: Props) => {
  const {colors} = useAppTheme();
  const visibleUsers = users.slice(0, maxCount);
  const hiddenCount = totalCount - visibleUsers.length;

  return (
    <Row gap="sm">
      <Row>
        {visibleUsers.map((user, index) => (
          <View
            key={user.id}
            style={[
              styles.outline,
              {borderColor: colors[outlineColor]},
              index > 0 && {marginLeft: -size * OVERLAP_RATIO},
            ]}>
            <Avatar user={user} size={size} />
          </View>
        ))}
      </Row>
      {hiddenCount > 0 && (
        <AppText variant="captionStrong" color="accent">
          +{formatCompactCount(hiddenCount)}
        </AppText>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  outline: {borderWidth: 2, borderRadius: radius.round},
});

export default AvatarStack;
