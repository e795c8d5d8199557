import {useTranslation} from 'react-i18next';

import {useDisclosure} from '../../hooks/useDisclosure';
import type {BookSummary} from '../../services/api/generated/types.gen';
import {getReadingProgress} from '../../utils/readingProgress';
import Button from '../ui/Button';
import PageUpdateSheet from './PageUpdateSheet';

type Props = {book: BookSummary};

const PageUpdateButton = ({book}: Props) => {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const {isFinished} = getReadingProgress(book);

  return (
    <>
      <Button
        size="small"
        variant="tonal"
        label={isFinished ? t('readings.progress.reread') : t('common.update')}
        accessibilityLabel={
          isFinished ? undefined : t('readings.progress.update')
        }
        onPress={sheet.open}
      />
      <PageUpdateSheet
        book={book}
        visible={sheet.isOpen}
        onClose={sheet.close}
      />
    </>
  );
};

export default PageUpdateButton;
