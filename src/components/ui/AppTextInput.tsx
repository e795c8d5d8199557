import type {Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';

import {useAppTheme} from '../../context/ThemeContext';
import {getTextStyle} from '../../theme/textStyle';
import {getMaxFontScale, type TextVariant} from '../../theme/typography';

export type AppTextInputProps = TextInputProps & {
  ref?: Ref<TextInput>;
  variant?: TextVariant;
};

/** A text input with the theme's type and colors, and no frame. */
const AppTextInput = ({
  variant = 'body',
  style,
  ...inputProps
}: AppTextInputProps) => {
  const {colors, isDark} = useAppTheme();
  // On iOS a line height moves single-line text off the vertical center.
  const {lineHeight, ...font} = getTextStyle(variant);

  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      textAlignVertical={inputProps.multiline ? 'top' : 'center'}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...inputProps}
      style={[
        styles.input,
        font,
        inputProps.multiline && {lineHeight},
        {color: colors.text},
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  input: {minWidth: 0, padding: 0},
});

export default AppTextInput;
