import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import {useAppTheme} from '../../context/ThemeContext';
import type {ColorToken} from '../../theme/colors';
import {layout, opacity, radius} from '../../theme/metrics';
import Badge from './Badge';
import Icon from './Icon';
import type {IconName} from './icons';
import Spinner from './Spinner';
import Touchable from './Touchable';

const VARIANT_COLORS = {
  plain: {icon: 'text', background: 'transparent', border: 'transparent'},
  round: {icon: 'text', background: 'surface', border: 'border'},
  primary: {icon: 'onFill', background: 'accentFill', border: 'transparent'},
  tonal: {icon: 'accent', background: 'accentContainer', border: 'transparent'},
  overlay: {icon: 'onFill', background: 'imageScrim', border: 'transparent'},
} as const;

type Props = {
  icon: IconName;
  /** What a screen reader announces. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  color?: ColorToken;
  iconSize?: number;
  filled?: boolean;
  badgeCount?: number;
  selected?: boolean;
  loading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

const IconButton = ({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = VARIANT_COLORS[variant].icon,
  iconSize = variant === 'plain' ? 22 : 20,
  filled,
  badgeCount = 0,
  selected,
  loading,
  disabled,
  style,
}: Props) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const {background, border} = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={
        badgeCount > 0
          ? `${label}, ${t('common.unreadCount', {count: badgeCount})}`
          : label
      }
      aria-selected={selected}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[styles.target, style]}>
      <View
        style={[
          styles.circle,
          disabled && styles.disabled,
          {backgroundColor: colors[background], borderColor: colors[border]},
        ]}>
        {loading ? (
          <Spinner color={color} />
        ) : (
          <Icon name={icon} size={iconSize} color={color} filled={filled} />
        )}
      </View>
      <Badge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {width: layout.touchTarget, height: layout.touchTarget, padding: 3},
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.round,
  },
  disabled: {opacity: opacity.disabled},
  badge: {position: 'absolute', top: 0, right: -2},
});

export default IconButton;
