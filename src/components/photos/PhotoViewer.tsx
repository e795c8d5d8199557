import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, StatusBar, StyleSheet} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import {useAppTheme} from '../../context/ThemeContext';
import {useAnimatedPresence} from '../../hooks/useAnimatedPresence';
import IconButton from '../ui/IconButton';
import Overlay from '../ui/Overlay';
import Row from '../ui/Row';
import PhotoCounter from './PhotoCounter';
import PhotoPager from './PhotoPager';
import type {DisplayPhoto} from './types';
import ZoomablePhoto from './ZoomablePhoto';

type ContentProps = {
  photos: readonly DisplayPhoto[];
  initialIndex?: number;
  onClose: () => void;
};

const ViewerContent = ({photos, initialIndex = 0, onClose}: ContentProps) => {
  const {t} = useTranslation();
  const {width, height} = useSafeAreaFrame();
  const {top, left, right} = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const [zoomedIndex, setZoomedIndex] = useState<number | null>(null);

  return (
    <>
      <StatusBar barStyle="light-content" />
      <PhotoPager
        photos={photos}
        size={{width, height}}
        index={index}
        onIndexChange={setIndex}
        scrollEnabled={zoomedIndex !== index}
        renderPhoto={(photo, photoIndex) => (
          <ZoomablePhoto
            photo={photo}
            label={t('photos.position', {
              position: photoIndex + 1,
              total: photos.length,
            })}
            frame={{width, height}}
            isCurrent={photoIndex === index}
            isZoomed={photoIndex === zoomedIndex}
            onZoomChange={isZoomed =>
              setZoomedIndex(isZoomed ? photoIndex : null)
            }
            onDismiss={onClose}
          />
        )}
      />
      <Row
        justify="space-between"
        padding="md"
        style={[styles.toolbar, {top, left, right}]}>
        <IconButton
          variant="overlay"
          icon="x"
          label={t('common.close')}
          onPress={onClose}
        />
        <PhotoCounter index={index} count={photos.length} />
      </Row>
    </>
  );
};

type Props = ContentProps & {visible: boolean};

/** Full-screen photos: swipe to page, pinch or double-tap to zoom, drag vertically to close. */
const PhotoViewer = ({visible, ...contentProps}: Props) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const {progress, isPresent} = useAnimatedPresence(visible);

  return isPresent ? (
    <Overlay
      visible={visible}
      backdropOpacity={progress}
      onClose={contentProps.onClose}>
      <Animated.View
        role="dialog"
        aria-label={t('photos.viewer')}
        style={[
          StyleSheet.absoluteFill,
          {opacity: progress, backgroundColor: colors.mediaBackground},
        ]}>
        <ViewerContent {...contentProps} />
      </Animated.View>
    </Overlay>
  ) : null;
};

const styles = StyleSheet.create({
  toolbar: {position: 'absolute', pointerEvents: 'box-none'},
});

export default PhotoViewer;
