import {useTranslation} from 'react-i18next';

import BookCover, {type CoverBook} from '../../../components/books/BookCover';
import PhotoSourceSheet from '../../../components/photos/PhotoSourceSheet';
import AppText from '../../../components/ui/AppText';
import Button from '../../../components/ui/Button';
import Card from '../../../components/ui/Card';
import Column from '../../../components/ui/Column';
import Row from '../../../components/ui/Row';
import {useDisclosure} from '../../../hooks/useDisclosure';
import type {usePhotoUpload} from '../../../hooks/usePhotoUpload';

type Props = {
  book: CoverBook;
  upload: ReturnType<typeof usePhotoUpload>;
  onRemove: () => void;
};

const CoverField = ({book, upload, onRemove}: Props) => {
  const {t} = useTranslation();
  const sourceSheet = useDisclosure();

  return (
    <Card>
      <Row gap="lg">
        <BookCover book={book} width={72} />
        <Column flex gap="xs" align="flex-start">
          <AppText variant="secondary" color="textSecondary">
            {t('catalog.editor.coverHint')}
          </AppText>
          <Button
            variant="tonal"
            size="small"
            icon="image-plus"
            label={t(
              book.coverUrl
                ? 'catalog.editor.changeCover'
                : 'catalog.editor.addCover',
            )}
            loading={upload.isUploading}
            onPress={sourceSheet.open}
          />
        </Column>
      </Row>
      <PhotoSourceSheet
        visible={sourceSheet.isOpen}
        onClose={sourceSheet.close}
        onPicked={upload.startUpload}
        onRemove={book.coverUrl ? onRemove : undefined}
      />
    </Card>
  );
};

export default CoverField;
