import {View} from 'react-native';

import {useAppTheme} from '../../context/ThemeContext';
import type {ColorToken} from '../../theme/colors';
import {icons, type IconName} from './icons';

type Props = {
  name: IconName;
  size?: number;
  color?: ColorToken;
  filled?: boolean;
};

const Icon = ({name, size = 20, color = 'text', filled}: Props) => {
  const {colors} = useAppTheme();
  const LucideIcon = icons[name];

  return (
    <View aria-hidden>
      <LucideIcon
        size={size}
        color={colors[color]}
        fill={filled ? colors[color] : 'none'}
      />
    </View>
  );
};

export default Icon;
