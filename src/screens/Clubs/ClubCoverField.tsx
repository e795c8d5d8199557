import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import ClubBanner from '../../components/clubs/ClubBanner';
import PhotoSourceSheet from '../../components/photos/PhotoSourceSheet';
import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import Column from '../../components/ui/Column';
import IconTile from '../../components/ui/IconTile';
import ProgressBar from '../../components/ui/ProgressBar';
import Tag from '../../components/ui/Tag';
import {useDisclosure} from '../../hooks/useDisclosure';
import {usePhotoUpload} from '../../hooks/usePhotoUpload';
import {spacing} from '../../theme/metrics';

const COVER_HEIGHT = 120;

type Props = {
  coverUrl: string | null;
  upload: ReturnType<typeof usePhotoUpload>;
  onRemove: () => void;
};

const ClubCoverField = ({coverUrl, upload, onRemove}: Props) => {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const label = t(
    coverUrl ? 'clubs.editor.changeCover' : 'clubs.editor.addCover',
  );

  return (
    <Column gap="sm">
      {coverUrl ? (
        <Card padded={false} onPress={sheet.open}>
          <ClubBanner club={{id: coverUrl, coverUrl}} height={COVER_HEIGHT} />
          <View style={styles.tag}>
            <Tag icon="camera" label={label} />
          </View>
        </Card>
      ) : (
        <Card
          variant="dashed"
          gap="sm"
          onPress={sheet.open}
          style={styles.empty}>
          <IconTile icon="image-plus" />
          <AppText variant="secondaryStrong" color="accent">
            {label}
          </AppText>
        </Card>
      )}
      {upload.isUploading && (
        <ProgressBar progress={upload.progress} label={t('common.loading')} />
      )}
      <PhotoSourceSheet
        visible={sheet.isOpen}
        onClose={sheet.close}
        onPicked={upload.startUpload}
        onRemove={coverUrl ? onRemove : undefined}
      />
    </Column>
  );
};

const styles = StyleSheet.create({
  empty: {
    minHeight: COVER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tag: {position: 'absolute', right: spacing.sm, bottom: spacing.sm},
});

export default ClubCoverField;
