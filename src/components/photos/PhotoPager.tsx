import {useRef, type ReactNode} from 'react';
import {
  ScrollView,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

import {clampNumber} from '../../utils/numbers';
import type {DisplayPhoto, Size} from './types';

type Props = {
  photos: readonly DisplayPhoto[];
  size: Size;
  index: number;
  onIndexChange: (index: number) => void;
  scrollEnabled?: boolean;
  renderPhoto: (photo: DisplayPhoto, index: number) => ReactNode;
};

const PhotoPager = ({
  photos,
  size,
  index,
  onIndexChange,
  scrollEnabled = true,
  renderPhoto,
}: Props) => {
  const scrollViewRef = useRef<ScrollView>(null);

  const handleScroll = ({
    nativeEvent,
  }: NativeSyntheticEvent<NativeScrollEvent>) => {
    const nearestIndex = Math.round(nativeEvent.contentOffset.x / size.width);
    onIndexChange(clampNumber(nearestIndex, 0, photos.length - 1));
  };

  // Runs after the first layout and after each rotation.
  const scrollToIndex = () =>
    scrollViewRef.current?.scrollTo({x: index * size.width, animated: false});

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      pagingEnabled
      scrollEnabled={scrollEnabled && photos.length > 1}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={handleScroll}
      onContentSizeChange={scrollToIndex}
      style={size}>
      {photos.map((photo, photoIndex) => (
        <View key={photoIndex} style={size}>
          {renderPhoto(photo, photoIndex)}
        </View>
      ))}
    </ScrollView>
  );
};

export default PhotoPager;
