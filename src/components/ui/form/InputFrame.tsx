import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

import {useAppTheme} from '../../../context/ThemeContext';
import {radius} from '../../../theme/metrics';

export const INPUT_HEIGHT = 48;

type Props = PropsWithChildren<{isFocused?: boolean; isInvalid?: boolean}>;

const InputFrame = ({isFocused, isInvalid, children}: Props) => {
  const {colors, isDark} = useAppTheme();
  const validBorderColor = isFocused ? colors.accent : colors.border;
  const colorStyle = {
    backgroundColor: isDark ? colors.surface : colors.surfaceRaised,
    borderColor: isInvalid ? colors.error : validBorderColor,
  };

  return <View style={[styles.frame, colorStyle]}>{children}</View>;
};

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
  },
});

export default InputFrame;
