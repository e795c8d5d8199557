import {StyleSheet, View} from 'react-native';

import {useAppTheme} from '../../context/ThemeContext';
import {toneColors, type Tone} from '../../theme/colors';
import {radius, spacing} from '../../theme/metrics';
import AppText from './AppText';
import Icon from './Icon';
import type {IconName} from './icons';

type Props = {label: string; tone?: Tone; icon?: IconName};

/** A static label for a status, role or kind. */
const Tag = ({label, tone = 'neutral', icon}: Props) => {
  const {colors} = useAppTheme();
  const {foreground, background} = toneColors[tone];

  return (
    <View style={styles.row}>
      <View
        style={[
          styles.row,
          styles.pill,
          {backgroundColor: colors[background]},
        ]}>
        {icon && <Icon name={icon} size={14} color={foreground} />}
        <AppText variant="captionStrong" color={foreground}>
          {label}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', maxWidth: '100%'},
  pill: {
    flexShrink: 1,
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    minHeight: 26,
    borderRadius: radius.card,
  },
});

export default Tag;
