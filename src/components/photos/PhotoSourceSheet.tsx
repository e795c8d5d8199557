import {useTranslation} from 'react-i18next';

import {usePhotoPicker} from '../../hooks/usePhotoPicker';
import type {LocalPhoto} from '../../services/device/photos';
import ActionSheet from '../ui/ActionSheet';
import PhotoPermissionSheet from './PhotoPermissionSheet';

type Props = {
  visible: boolean;
  onClose: () => void;
  title?: string;
  onPicked: (photo: LocalPhoto) => void;
  /** Adds an action that removes the current photo. */
  onRemove?: () => void;
};

/** Picks one photo from the gallery or the camera, and explains a denied permission. */
const PhotoSourceSheet = ({onPicked, onRemove, ...sheetProps}: Props) => {
  const {t} = useTranslation();
  const picker = usePhotoPicker(([photo]) => photo && onPicked(photo));

  return (
    <>
      <ActionSheet
        {...sheetProps}
        actions={[
          {
            icon: 'image',
            label: t('photos.pickFromGallery'),
            onPress: picker.pickFromGallery,
          },
          {
            icon: 'camera',
            label: t('photos.takePhoto'),
            onPress: picker.takePhoto,
          },
          onRemove && {
            icon: 'trash',
            label: t('photos.remove'),
            destructive: true,
            onPress: onRemove,
          },
        ]}
      />
      <PhotoPermissionSheet picker={picker} />
    </>
  );
};

export default PhotoSourceSheet;
