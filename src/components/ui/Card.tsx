import {StyleSheet, View, type ViewProps} from 'react-native';

import {useAppTheme} from '../../context/ThemeContext';
import {layout, radius, spacing, type SpacingToken} from '../../theme/metrics';
import Touchable from './Touchable';

const BACKGROUND_COLORS = {
  outlined: 'surface',
  inner: 'surfaceRaised',
  dashed: 'transparent',
} as const;

type Props = ViewProps & {
  /** `inner` is a card inside another card or a sheet. */
  variant?: keyof typeof BACKGROUND_COLORS;
  /** False lets images and list rows reach the card's edges. */
  padded?: boolean;
  gap?: SpacingToken;
  /** Add `accessible={false}` when the card contains other controls. */
  onPress?: () => void;
};

const Card = ({
  variant = 'outlined',
  padded = true,
  gap,
  onPress,
  style,
  ...viewProps
}: Props) => {
  const {colors} = useAppTheme();
  const cardStyle = [
    styles[variant],
    padded ? styles.padded : styles.clipped,
    {
      gap: gap && spacing[gap],
      backgroundColor: colors[BACKGROUND_COLORS[variant]],
      borderColor: variant === 'dashed' ? colors.textSecondary : colors.border,
    },
    style,
  ];

  return onPress ? (
    <Touchable {...viewProps} onPress={() => onPress()} style={cardStyle} />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
};

const styles = StyleSheet.create({
  outlined: {borderRadius: radius.card, borderWidth: 1},
  inner: {borderRadius: radius.control},
  dashed: {borderRadius: radius.card, borderWidth: 1, borderStyle: 'dashed'},
  padded: {padding: layout.cardPadding},
  clipped: {overflow: 'hidden'},
});

export default Card;
