import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import IconButton from './IconButton';

type Props = {variant?: 'plain' | 'overlay'; onPress?: () => void};

const BackButton = ({variant, onPress}: Props) => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon="arrow-left"
      variant={variant}
      label={t('common.back')}
      onPress={onPress ?? navigation.goBack}
    />
  );
};

export default BackButton;
