import {useTranslation} from 'react-i18next';

import PhotoSourceSheet from '../../components/photos/PhotoSourceSheet';
import Column from '../../components/ui/Column';
import IconLabel from '../../components/ui/IconLabel';
import ProgressBar from '../../components/ui/ProgressBar';
import Touchable from '../../components/ui/Touchable';
import Avatar, {type AvatarUser} from '../../components/users/Avatar';
import {useDisclosure} from '../../hooks/useDisclosure';
import {usePhotoUpload} from '../../hooks/usePhotoUpload';

const AVATAR_SIZE = 96;

type Props = {
  user: AvatarUser;
  upload: ReturnType<typeof usePhotoUpload>;
  onRemove: () => void;
};

const AvatarField = ({user, upload, onRemove}: Props) => {
  const {t} = useTranslation();
  const sheet = useDisclosure();

  return (
    <Column gap="sm">
      <Touchable disabled={upload.isUploading} onPress={sheet.open}>
        <Column gap="sm" align="center">
          <Avatar user={user} size={AVATAR_SIZE} />
          <IconLabel
            icon="camera"
            variant="bodyStrong"
            color="accent"
            label={t(
              user.avatarUrl
                ? 'users.editor.changePhoto'
                : 'users.editor.addPhoto',
            )}
          />
        </Column>
      </Touchable>
      {upload.isUploading && (
        <ProgressBar progress={upload.progress} label={t('common.loading')} />
      )}
      <PhotoSourceSheet
        visible={sheet.isOpen}
        onClose={sheet.close}
        onPicked={upload.startUpload}
        onRemove={user.avatarUrl ? onRemove : undefined}
      />
    </Column>
  );
};

export default AvatarField;
