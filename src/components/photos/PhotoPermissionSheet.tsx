import {useTranslation} from 'react-i18next';

import type {PhotoPicker} from '../../hooks/usePhotoPicker';
import BottomSheet from '../ui/BottomSheet';
import PermissionDeniedState from '../ui/PermissionDeniedState';

type Props = {picker: PhotoPicker};

const PhotoPermissionSheet = ({
  picker: {deniedPermission, dismissDenial},
}: Props) => {
  const {t} = useTranslation();

  return (
    <BottomSheet visible={deniedPermission !== null} onClose={dismissDenial}>
      {deniedPermission && (
        <PermissionDeniedState
          compact
          permission={deniedPermission}
          message={t(`photos.permissionReason.${deniedPermission}`)}
        />
      )}
    </BottomSheet>
  );
};

export default PhotoPermissionSheet;
