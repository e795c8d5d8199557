import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {formatAverage} from '../../utils/numbers';
import Stars from './Stars';

type Props = {rating: number; size?: number};

const StarRating = ({rating, size = 15}: Props) => {
  const {t} = useTranslation();

  return (
    <View
      accessible
      role="img"
      aria-label={t('common.rating.value', {rating: formatAverage(rating)})}>
      <Stars rating={rating} size={size} />
    </View>
  );
};

export default StarRating;
