import {StyleSheet, View} from 'react-native';

import {useAppTheme} from '../../context/ThemeContext';
import {toneColors, type Tone} from '../../theme/colors';
import Icon from './Icon';
import type {IconName} from './icons';

type Props = {icon: IconName; tone?: Tone; size?: number};

const IconTile = ({icon, tone = 'accent', size = 38}: Props) => {
  const {colors} = useAppTheme();
  const {foreground, background} = toneColors[tone];

  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.28,
          backgroundColor: colors[background],
        },
      ]}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});

export default IconTile;
