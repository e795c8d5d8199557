import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated} from 'react-native';

import {useReducedMotion} from '../../context/ReducedMotionContext';
import {useSetPostLiked} from '../../hooks/usePosts';
import type {Post} from '../../services/api/generated/types.gen';
import Icon from '../ui/Icon';
import CountButton from './CountButton';

type Props = {post: Post};

const LikeButton = ({post: {id, isLiked, likeCount}}: Props) => {
  const {t} = useTranslation();
  const isMotionReduced = useReducedMotion();
  const setLiked = useSetPostLiked(id);
  const [scale] = useState(() => new Animated.Value(1));
  const color = isLiked ? 'error' : 'textSecondary';

  const handlePress = () => {
    setLiked(!isLiked);
    if (!isLiked && !isMotionReduced) {
      scale.setValue(0.6);
      Animated.spring(scale, {
        toValue: 1,
        speed: 24,
        bounciness: 18,
        useNativeDriver: true,
      }).start();
    }
  };

  return (
    <CountButton
      aria-label={t(isLiked ? 'posts.unlike' : 'posts.like', {
        count: likeCount,
      })}
      count={likeCount}
      color={color}
      onPress={handlePress}>
      <Animated.View style={{transform: [{scale}]}}>
        <Icon name="heart" size={22} color={color} filled={isLiked} />
      </Animated.View>
    </CountButton>
  );
};

export default LikeButton;
