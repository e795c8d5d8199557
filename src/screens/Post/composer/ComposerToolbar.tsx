import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import CharacterCounter from '../../../components/ui/form/CharacterCounter';
import IconButton from '../../../components/ui/IconButton';
import Row from '../../../components/ui/Row';
import Toolbar from '../../../components/ui/Toolbar';
import type {PhotoPicker} from '../../../hooks/usePhotoPicker';
import {showErrorToast} from '../../../services/toast';
import {spacing} from '../../../theme/metrics';
import {MAX_POST_LENGTH, MAX_POST_PHOTO_COUNT} from '../../../utils/postLimits';
import type {DraftProps} from './types';

type Props = DraftProps & {picker: PhotoPicker; onPickBook: () => void};

const ComposerToolbar = ({draft, onChange, picker, onPickBook}: Props) => {
  const {t} = useTranslation();
  const remainingPhotoCount = MAX_POST_PHOTO_COUNT - draft.photos.length;

  const addPhotos = (pickPhotos: (selectionLimit: number) => void) =>
    remainingPhotoCount > 0
      ? pickPhotos(remainingPhotoCount)
      : showErrorToast(
          t('posts.composer.photoLimit', {limit: MAX_POST_PHOTO_COUNT}),
        );

  return (
    <Toolbar justify="space-between" style={styles.toolbar}>
      <Row>
        <IconButton
          icon="image"
          color="accent"
          label={t('photos.pickFromGallery')}
          loading={picker.isPicking}
          onPress={() => addPhotos(picker.pickFromGallery)}
        />
        <IconButton
          icon="camera"
          color="accent"
          label={t('photos.takePhoto')}
          disabled={picker.isPicking}
          onPress={() => addPhotos(picker.takePhoto)}
        />
        <IconButton
          icon="book-open"
          color="accent"
          label={t(
            draft.book ? 'posts.composer.changeBook' : 'posts.composer.addBook',
          )}
          onPress={onPickBook}
        />
        <IconButton
          icon="eye-off"
          color="accent"
          variant={draft.isSpoiler ? 'tonal' : 'plain'}
          label={t(
            draft.isSpoiler
              ? 'posts.composer.unmarkSpoiler'
              : 'posts.composer.markSpoiler',
          )}
          onPress={() => onChange({isSpoiler: !draft.isSpoiler})}
        />
      </Row>
      <CharacterCounter
        alwaysVisible
        text={draft.text}
        limit={MAX_POST_LENGTH}
      />
    </Toolbar>
  );
};

const styles = StyleSheet.create({
  toolbar: {margin: -spacing.xs, paddingRight: spacing.sm},
});

export default ComposerToolbar;
