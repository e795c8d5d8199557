import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import {useAppTheme} from '../../context/ThemeContext';
import type {ColorToken} from '../../theme/colors';
import {layout, radius, spacing} from '../../theme/metrics';
import AppText from './AppText';
import Icon from './Icon';
import type {IconName} from './icons';
import Spinner from './Spinner';
import Touchable from './Touchable';

type ButtonColors = {
  label: ColorToken;
  background?: ColorToken;
  border?: ColorToken;
};

export type ButtonVariant =
  | 'primary'
  | 'secondary'
  | 'tonal'
  | 'destructive'
  | 'destructiveSecondary'
  | 'text'
  | 'mutedText';

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: {label: 'onFill', background: 'accentFill'},
  secondary: {label: 'text', background: 'surfaceRaised', border: 'border'},
  tonal: {label: 'accent', background: 'accentContainer'},
  destructive: {label: 'onFill', background: 'errorFill'},
  destructiveSecondary: {
    label: 'error',
    background: 'surfaceRaised',
    border: 'border',
  },
  text: {label: 'accent'},
  mutedText: {label: 'textSecondary'},
};

const getButtonColors = (
  variant: ButtonVariant,
  disabled: boolean,
): ButtonColors => {
  if (!disabled) {
    return VARIANT_COLORS[variant];
  }
  return VARIANT_COLORS[variant].background
    ? {label: 'textSecondary', background: 'skeleton'}
    : VARIANT_COLORS.mutedText;
};

type Props = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `small` is a pill; its touch target is still 44 points high. */
  size?: 'small' | 'medium' | 'large';
  icon?: IconName;
  trailingIcon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  /** Has the same width and height as the other buttons of its row. */
  flex?: boolean;
  /** Shares a wrapping row with one button, and takes a line of its own when its label needs it. */
  grow?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

// Paper's Button truncates its label to one line, which loses words at large text sizes.
const Button = ({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  trailingIcon,
  loading = false,
  disabled = false,
  flex,
  grow,
  accessibilityLabel = label,
  style,
}: Props) => {
  const {colors} = useAppTheme();
  const tokens = getButtonColors(variant, disabled);
  const iconSize = size === 'small' ? 16 : 18;
  const colorStyle = {
    backgroundColor: colors[tokens.background ?? 'transparent'],
    borderColor: colors[tokens.border ?? 'transparent'],
  };

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.target,
        flex && styles.flexTarget,
        grow && styles.growTarget,
        style,
      ]}>
      <View
        style={[
          styles.surface,
          styles[size],
          (flex || grow) && styles.narrow,
          flex && size !== 'small' && styles.fullHeight,
          !tokens.background && styles.unpadded,
          colorStyle,
        ]}>
        <View style={[styles.content, loading && styles.hidden]}>
          {icon && <Icon name={icon} size={iconSize} color={tokens.label} />}
          <AppText
            variant={size === 'small' ? 'secondaryStrong' : 'bodyStrong'}
            color={tokens.label}
            align="center">
            {label}
          </AppText>
          {trailingIcon && (
            <Icon name={trailingIcon} size={iconSize} color={tokens.label} />
          )}
        </View>
        {loading && (
          <View style={[StyleSheet.absoluteFill, styles.content]}>
            <Spinner color={tokens.label} />
          </View>
        )}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {
    minWidth: layout.touchTarget,
    minHeight: layout.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  growTarget: {flexGrow: 1, minWidth: '46%'},
  flexTarget: {flex: 1, alignSelf: 'stretch'},
  surface: {
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  small: {minHeight: 34, paddingHorizontal: 14, borderRadius: radius.sheet},
  medium: {minHeight: layout.touchTarget},
  large: {minHeight: 52},
  narrow: {paddingHorizontal: spacing.xs},
  fullHeight: {flexGrow: 1},
  unpadded: {paddingHorizontal: 0},
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  hidden: {opacity: 0},
});

export default Button;
