import {StyleSheet, View} from 'react-native';

import {useAppTheme} from '../../context/ThemeContext';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {toneColors, type Tone} from '../../theme/colors';
import {layout, radius, spacing} from '../../theme/metrics';
import {joinDetails} from '../../utils/text';
import AppText from './AppText';
import Icon from './Icon';
import type {IconName} from './icons';
import Touchable from './Touchable';
import type {Action} from './types';

type Props = {
  tone?: Tone;
  icon?: IconName;
  /** Emphasized text before `message`, on the same line. */
  title?: string;
  message?: string;
  action?: Action;
  numberOfLines?: number;
  /** For a notice inside padded content; the default is an edge-to-edge strip. */
  rounded?: boolean;
  /** For the result of an action: a screen reader speaks it when it appears. */
  announced?: boolean;
};

const Banner = ({
  tone = 'accent',
  icon = 'info',
  title,
  message,
  action,
  numberOfLines,
  rounded,
  announced,
}: Props) => {
  const {colors} = useAppTheme();
  const {foreground, background} = toneColors[tone];
  const textColor = tone === 'accent' ? 'text' : foreground;
  useAnnouncement(announced ? joinDetails(title, message) : undefined);

  return (
    <View
      aria-live={announced ? 'off' : 'polite'}
      style={[
        styles.banner,
        rounded && styles.rounded,
        {backgroundColor: colors[background]},
      ]}>
      <Icon name={icon} size={16} color={foreground} />
      <AppText
        flex
        variant="secondary"
        color={textColor}
        numberOfLines={numberOfLines}
        style={styles.text}>
        {title ? (
          <AppText variant="secondaryStrong" color={textColor}>
            {title}
          </AppText>
        ) : null}
        {title && message ? ' · ' : null}
        {message}
      </AppText>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="secondaryStrong" color={foreground} align="right">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: layout.gutter,
  },
  rounded: {borderRadius: radius.control, paddingHorizontal: spacing.md},
  text: {marginVertical: 10},
  action: {
    minWidth: layout.touchTarget,
    minHeight: layout.touchTarget,
    maxWidth: '40%',
    justifyContent: 'center',
  },
});

export default Banner;
