import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';

import {useAppTheme} from '../../context/ThemeContext';
import {toneColors, type Tone} from '../../theme/colors';
import Icon from './Icon';
import type {IconName} from './icons';

const ICON_SIZE = 28;
const ICON_CENTER = {x: 112, y: 88};

type Props = {icon: IconName; tone?: Tone};

/** Two book pages with a marked passage, and `icon` as the note in their margin. */
const IconIllustration = ({icon, tone = 'accent'}: Props) => {
  const {colors} = useAppTheme();
  const {foreground, background} = toneColors[tone];

  return (
    <View aria-hidden>
      <Svg width={156} height={124}>
        <Rect
          x={22}
          y={12}
          width={76}
          height={100}
          rx={8}
          transform="rotate(-11 60 62)"
          fill={colors.surface}
          stroke={colors.border}
        />
        <G transform="rotate(4 76 60)" strokeLinecap="round">
          <Rect
            x={38}
            y={6}
            width={78}
            height={104}
            rx={8}
            fill={colors.surfaceRaised}
            stroke={colors.border}
          />
          <Path
            d="M57 25h30M57 38h46M57 77h30M57 90h20"
            stroke={colors.inactive}
            strokeWidth={4}
          />
          <Path
            d="M57 51h46M57 64h34"
            stroke={colors[foreground]}
            strokeOpacity={0.45}
            strokeWidth={4}
          />
          <Path d="M48 49v17" stroke={colors[foreground]} strokeWidth={2.5} />
        </G>
        <Circle
          cx={ICON_CENTER.x}
          cy={ICON_CENTER.y}
          r={29}
          fill={colors[background]}
          stroke={colors[foreground]}
          strokeOpacity={0.35}
        />
      </Svg>
      <View style={styles.icon}>
        <Icon name={icon} size={ICON_SIZE} color={foreground} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  icon: {
    position: 'absolute',
    left: ICON_CENTER.x - ICON_SIZE / 2,
    top: ICON_CENTER.y - ICON_SIZE / 2,
  },
});

export default IconIllustration;
