import {StyleSheet, View} from 'react-native';
import {ProgressBar as PaperProgressBar} from 'react-native-paper';

import {useAppTheme} from '../../context/ThemeContext';
import type {ColorToken} from '../../theme/colors';
import {clampNumber} from '../../utils/numbers';
import {flexStyles} from './flexStyles';

const BAR_HEIGHT = 6;

type Props = {
  /** From 0 to 1. Without it the bar is indeterminate. */
  progress?: number;
  /** What a screen reader announces. */
  label: string;
  color?: ColorToken;
  /** Takes the remaining width of a row. */
  flex?: boolean;
};

const ProgressBar = ({progress, label, color = 'accent', flex}: Props) => {
  const {colors} = useAppTheme();

  return (
    <View style={[styles.bar, flex && flexStyles.fill]}>
      <PaperProgressBar
        aria-label={label}
        indeterminate={progress === undefined}
        progress={clampNumber(progress || 0, 0, 1)}
        color={colors[color]}
        style={[styles.bar, {backgroundColor: colors.border}]}
        fillStyle={styles.bar}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2},
});

export default ProgressBar;
