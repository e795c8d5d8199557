import {useContext} from 'react';
import {Text, type TextProps, type TextStyle} from 'react-native';

import {MaxFontScaleContext} from '../../context/MaxFontScaleContext';
import {useAppTheme} from '../../context/ThemeContext';
import type {ColorToken} from '../../theme/colors';
import {getTextStyle} from '../../theme/textStyle';
import {getMaxFontScale, type TextVariant} from '../../theme/typography';
import {flexStyles} from './flexStyles';

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorToken;
  align?: TextStyle['textAlign'];
  /** Takes the remaining width of a row. */
  flex?: boolean;
};

const AppText = ({
  variant = 'body',
  color = 'text',
  align,
  flex,
  style,
  ...textProps
}: AppTextProps) => {
  const {colors} = useAppTheme();
  const maxFontScale =
    useContext(MaxFontScaleContext) ?? getMaxFontScale(variant);

  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[
        getTextStyle(variant),
        flex ? flexStyles.fill : flexStyles.shrink,
        {color: colors[color], textAlign: align},
        style,
      ]}
    />
  );
};

export default AppText;
