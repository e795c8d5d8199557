import {Image, StyleSheet, Text, View} from 'react-native';

import {useAppTheme} from '../../context/ThemeContext';
import {useImageSource} from '../../hooks/useImageSource';
import {avatarColors} from '../../theme/palettes';
import {fonts} from '../../theme/typography';
import {selectByHash} from '../../utils/hash';
import {getInitial} from '../../utils/text';
import Icon from '../ui/Icon';

export type AvatarUser = {
  id: string;
  displayName: string;
  avatarUrl?: string | null;
};

type Props = {
  /** Null for a deleted user. */
  user: AvatarUser | null;
  size?: number;
};

/** Hidden from screen readers: the row or button around it names the user. */
const Avatar = ({user, size = 44}: Props) => {
  const {colors} = useAppTheme();
  const imageProps = useImageSource(user?.avatarUrl);
  const initial = getInitial(user?.displayName ?? '');
  const backgroundColor =
    user && initial ? selectByHash(avatarColors, user.id) : colors.border;

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {width: size, height: size, borderRadius: size / 2, backgroundColor},
      ]}>
      {initial ? (
        <Text
          allowFontScaling={false}
          style={[
            styles.initial,
            {fontSize: size * 0.42, color: colors.onFill},
          ]}>
          {initial}
        </Text>
      ) : (
        <Icon name="user-round" size={size / 2} color="textSecondary" />
      )}
      {imageProps && <Image {...imageProps} style={StyleSheet.absoluteFill} />}
    </View>
  );
};

const styles = StyleSheet.create({
  avatar: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
  // Literata's capitals sit below the middle of their line box.
  initial: {
    fontFamily: fonts.serifSemiBold,
    includeFontPadding: false,
    marginTop: '-5%',
  },
});

export default Avatar;
