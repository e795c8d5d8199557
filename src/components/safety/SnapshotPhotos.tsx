import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Photo} from '../../services/api/generated/types.gen';
import {radius} from '../../theme/metrics';
import PhotoImage from '../photos/PhotoImage';
import PhotoViewer from '../photos/PhotoViewer';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';

type Props = {photos: Photo[]};

const SnapshotPhotos = ({photos}: Props) => {
  const {t} = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  return (
    <Row wrap gap="xs">
      {photos.map((photo, index) => (
        <Touchable
          key={photo.key}
          aria-label={t('photos.position', {
            position: index + 1,
            total: photos.length,
          })}
          onPress={() => setOpenIndex(index)}
          style={styles.thumbnail}>
          <PhotoImage url={photo.feedUrl} />
        </Touchable>
      ))}
      <PhotoViewer
        visible={openIndex !== null}
        photos={photos}
        initialIndex={openIndex ?? 0}
        onClose={() => setOpenIndex(null)}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  thumbnail: {
    width: 72,
    height: 72,
    borderRadius: radius.small,
    overflow: 'hidden',
  },
});

export default SnapshotPhotos;
