import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useServices} from '../../context/ServicesContext';
import {useDisclosure} from '../../hooks/useDisclosure';
import {radius} from '../../theme/metrics';
import {clampNumber} from '../../utils/numbers';
import PhotoImage from '../photos/PhotoImage';
import PhotoViewer from '../photos/PhotoViewer';
import type {DisplayPhoto} from '../photos/types';
import Touchable from '../ui/Touchable';
import type {DisplayMessage} from './messageRows';

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2;

const useDisplayPhoto = (message: DisplayMessage): DisplayPhoto | null => {
  const {photos} = useServices();
  const localPhoto = message.pending?.photo;
  if (!localPhoto) {
    return message.photo;
  }
  const url = photos.getPhotoUri(localPhoto);
  return {...localPhoto, url, feedUrl: url};
};

type Props = {message: DisplayMessage; onLongPress?: () => void};

const MessagePhoto = ({message, onLongPress}: Props) => {
  const {t} = useTranslation();
  const photo = useDisplayPhoto(message);
  const viewer = useDisclosure();
  // New messages can recycle this row while the viewer is open.
  const [viewedPhotos, setViewedPhotos] = useState<DisplayPhoto[]>([]);

  if (!photo) {
    return null;
  }

  const aspectRatio = clampNumber(
    photo.width / photo.height,
    MIN_ASPECT_RATIO,
    MAX_ASPECT_RATIO,
  );
  const handlePress = () => {
    setViewedPhotos([photo]);
    viewer.open();
  };

  return (
    <>
      <Touchable
        aria-label={t('chat.message.photo')}
        onPress={handlePress}
        onLongPress={onLongPress}
        style={[styles.photo, {aspectRatio}]}>
        <PhotoImage url={photo.feedUrl} />
      </Touchable>
      <PhotoViewer
        visible={viewer.isOpen}
        photos={viewedPhotos}
        onClose={viewer.close}
      />
    </>
  );
};

const styles = StyleSheet.create({
  photo: {width: '100%', borderRadius: radius.control, overflow: 'hidden'},
});

export default MessagePhoto;
