import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import {useAppTheme} from '../../context/ThemeContext';
import type {ColorToken} from '../../theme/colors';

type Props = {size?: 'small' | 'large'; color?: ColorToken};

const Spinner = ({size = 'small', color = 'accent'}: Props) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();

  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size={size}
      color={colors[color]}
    />
  );
};

export default Spinner;
