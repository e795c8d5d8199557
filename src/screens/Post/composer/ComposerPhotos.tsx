import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import PhotoImage from '../../../components/photos/PhotoImage';
import Icon from '../../../components/ui/Icon';
import Row from '../../../components/ui/Row';
import Touchable from '../../../components/ui/Touchable';
import {useServices} from '../../../context/ServicesContext';
import {useAppTheme} from '../../../context/ThemeContext';
import {useColumnWidth} from '../../../hooks/useContentWidth';
import {isLocalPhoto, type DraftPhoto} from '../../../stores/draftStore';
import {layout, radius, spacing} from '../../../theme/metrics';
import {MAX_POST_PHOTO_COUNT} from '../../../utils/postLimits';

type Props = {photos: DraftPhoto[]; onChange: (photos: DraftPhoto[]) => void};

const ComposerPhotos = ({photos, onChange}: Props) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const photoService = useServices().photos;
  const size = useColumnWidth(MAX_POST_PHOTO_COUNT, 'sm');

  return photos.length > 0 ? (
    <Row gap="sm">
      {photos.map((photo, index) => (
        <View key={index} style={[styles.photo, {width: size, height: size}]}>
          <PhotoImage
            url={
              isLocalPhoto(photo)
                ? photoService.getPhotoUri(photo)
                : photo.feedUrl
            }
          />
          <Touchable
            aria-label={t('photos.removeAt', {position: index + 1})}
            onPress={() => onChange(photos.filter(other => other !== photo))}
            style={styles.removeButton}>
            <View
              style={[styles.removeIcon, {backgroundColor: colors.imageScrim}]}>
              <Icon name="x" size={16} color="onFill" />
            </View>
          </Touchable>
        </View>
      ))}
    </Row>
  ) : null;
};

const styles = StyleSheet.create({
  photo: {borderRadius: radius.control, overflow: 'hidden'},
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: layout.touchTarget,
    height: layout.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeIcon: {padding: spacing.xs, borderRadius: radius.round},
});

export default ComposerPhotos;
