import {StyleSheet, type StyleProp, type TextStyle} from 'react-native';
import {Badge as PaperBadge} from 'react-native-paper';

import {useAppTheme} from '../../context/ThemeContext';
import {fonts} from '../../theme/typography';

const BADGE_SIZE = 18;
const MAX_COUNT = 99;

type Props = {
  /** Nothing is rendered for 0. */
  count: number;
  tone?: 'error' | 'accent';
  style?: StyleProp<TextStyle>;
};

const Badge = ({count, tone = 'error', style}: Props) => {
  const {colors} = useAppTheme();
  const backgroundColor =
    tone === 'error' ? colors.errorFill : colors.accentFill;

  if (count <= 0) {
    return null;
  }

  return (
    <PaperBadge
      size={BADGE_SIZE}
      allowFontScaling={false}
      style={[styles.badge, {backgroundColor, color: colors.onFill}, style]}>
      {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
    </PaperBadge>
  );
};

const styles = StyleSheet.create({
  badge: {
    fontFamily: fonts.sansBold,
    fontSize: 11,
    lineHeight: BADGE_SIZE,
    paddingHorizontal: 5,
    alignSelf: 'auto',
  },
});

export default Badge;
