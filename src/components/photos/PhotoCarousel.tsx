import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../theme/metrics';
import {clampNumber} from '../../utils/numbers';
import {flexStyles} from '../ui/flexStyles';
import Touchable from '../ui/Touchable';
import PhotoCounter from './PhotoCounter';
import PhotoImage from './PhotoImage';
import PhotoPager from './PhotoPager';
import PhotoViewer from './PhotoViewer';
import type {DisplayPhoto} from './types';

const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 1.91;

type Props = {photos: readonly DisplayPhoto[]; width: number};

/** Paged photos in a frame whose height the first photo's dimensions reserve. */
const PhotoCarousel = ({photos, width}: Props) => {
  const {t} = useTranslation();
  const [index, setIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const [firstPhoto] = photos;

  if (!firstPhoto) {
    return null;
  }

  const aspectRatio = clampNumber(
    firstPhoto.width / firstPhoto.height,
    MIN_ASPECT_RATIO,
    MAX_ASPECT_RATIO,
  );

  return (
    <View>
      <PhotoPager
        photos={photos}
        size={{width, height: Math.round(width / aspectRatio)}}
        index={index}
        onIndexChange={setIndex}
        renderPhoto={(photo, photoIndex) => (
          <Touchable
            aria-label={t('photos.position', {
              position: photoIndex + 1,
              total: photos.length,
            })}
            onPress={() => setViewerIndex(photoIndex)}
            style={flexStyles.fill}>
            <PhotoImage url={photo.feedUrl} />
          </Touchable>
        )}
      />
      <PhotoCounter
        index={index}
        count={photos.length}
        style={styles.counter}
      />
      <PhotoViewer
        visible={viewerIndex !== null}
        photos={photos}
        initialIndex={viewerIndex ?? 0}
        onClose={() => setViewerIndex(null)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  counter: {position: 'absolute', top: spacing.md, right: spacing.md},
});

export default PhotoCarousel;
