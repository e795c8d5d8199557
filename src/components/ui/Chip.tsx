import {StyleSheet, View} from 'react-native';

import {useAppTheme} from '../../context/ThemeContext';
import {layout, opacity, radius, spacing} from '../../theme/metrics';
import AppText from './AppText';
import Icon from './Icon';
import type {IconName} from './icons';
import Touchable from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  disabled?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
};

const Chip = ({
  label,
  onPress,
  selected = false,
  icon,
  trailingIcon,
  disabled,
  role = 'button',
  accessibilityLabel = label,
}: Props) => {
  const {colors} = useAppTheme();
  const color = selected ? 'accent' : 'text';
  const colorStyle = {
    backgroundColor: selected ? colors.accentContainer : colors.surface,
    borderColor: selected ? colors.accent : colors.border,
  };
  const stateProps =
    role === 'button'
      ? {'aria-selected': selected}
      : {'aria-checked': selected};

  return (
    <Touchable
      {...stateProps}
      role={role}
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}>
      <View
        style={[
          styles.pill,
          colorStyle,
          selected && styles.selected,
          disabled && styles.disabled,
        ]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <AppText variant="secondaryStrong" color={color} numberOfLines={1}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {
    minWidth: layout.touchTarget,
    minHeight: layout.touchTarget,
    flexShrink: 1,
    justifyContent: 'center',
  },
  pill: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.round,
  },
  // A thicker border at the same width marks the selection without color.
  selected: {borderWidth: 2, paddingHorizontal: spacing.md - 1},
  disabled: {opacity: opacity.disabled},
});

export default Chip;
