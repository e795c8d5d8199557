import {useTranslation} from 'react-i18next';
import {Animated, StyleSheet} from 'react-native';

import Button from '../../components/ui/Button';
import {useAnimatedPresence} from '../../hooks/useAnimatedPresence';
import {spacing} from '../../theme/metrics';

type Props = {visible: boolean; onPress: () => void};

const NewPostsPill = ({visible, onPress}: Props) => {
  const {t} = useTranslation();
  const {progress, isPresent} = useAnimatedPresence(visible);
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [-spacing.md, 0],
  });

  return isPresent ? (
    <Animated.View
      aria-live="polite"
      style={[styles.pill, {opacity: progress, transform: [{translateY}]}]}>
      <Button
        size="small"
        icon="arrow-up"
        label={t('posts.feed.newPosts')}
        onPress={onPress}
      />
    </Animated.View>
  ) : null;
};

const styles = StyleSheet.create({
  pill: {position: 'absolute', top: spacing.sm, alignSelf: 'center'},
});

export default NewPostsPill;
