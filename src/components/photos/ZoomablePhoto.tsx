import {Animated, Image, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import PhotoImage from './PhotoImage';
import type {DisplayPhoto} from './types';
import {useZoomGesture, type ZoomOptions} from './useZoomGesture';
import {fitSize} from './zoomTransform';

type Props = ZoomOptions & {
  photo: DisplayPhoto;
  label: string;
  isCurrent: boolean;
};

/** Shows the cached feed size at once, and loads the full size over it while `isCurrent`. */
const ZoomablePhoto = ({photo, label, isCurrent, ...zoomOptions}: Props) => {
  const size = fitSize(photo, zoomOptions.frame);
  const {gesture, style} = useZoomGesture(size, zoomOptions);

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={label} style={styles.frame}>
        <Animated.View style={[size, style]}>
          <PhotoImage url={photo.feedUrl} />
          {isCurrent && (
            <Image
              source={{uri: photo.url}}
              resizeMethod="scale"
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});

export default ZoomablePhoto;
