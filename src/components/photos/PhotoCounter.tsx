import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import {useAppTheme} from '../../context/ThemeContext';
import {radius, spacing} from '../../theme/metrics';
import AppText from '../ui/AppText';

type Props = {index: number; count: number; style?: StyleProp<ViewStyle>};

/** Hidden from screen readers, because each photo's label states its position. */
const PhotoCounter = ({index, count, style}: Props) => {
  const {colors} = useAppTheme();

  return count > 1 ? (
    <View
      aria-hidden
      style={[styles.counter, {backgroundColor: colors.imageScrim}, style]}>
      <AppText variant="captionStrong" color="onFill">
        {`${index + 1} / ${count}`}
      </AppText>
    </View>
  ) : null;
};

const styles = StyleSheet.create({
  counter: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
    pointerEvents: 'none',
  },
});

export default PhotoCounter;
