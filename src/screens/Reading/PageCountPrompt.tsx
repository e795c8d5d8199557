import {useTranslation} from 'react-i18next';

import PageUpdateSheet from '../../components/readings/PageUpdateSheet';
import EmptyState from '../../components/ui/EmptyState';
import {useDisclosure} from '../../hooks/useDisclosure';
import type {BookSummary} from '../../services/api/generated/types.gen';

type Props = {book: BookSummary; compact?: boolean};

/** Replaces a form that takes a page until the user's edition has a page count. */
const PageCountPrompt = ({book, compact}: Props) => {
  const {t} = useTranslation();
  const sheet = useDisclosure();

  return (
    <>
      <EmptyState
        compact={compact}
        icon="book-open"
        title={t('readings.progress.pageCount')}
        message={t('readings.progress.pageCountHint')}
        action={{
          label: t('readings.progress.enterPageCount'),
          onPress: sheet.open,
        }}
      />
      <PageUpdateSheet
        book={book}
        visible={sheet.isOpen}
        onClose={sheet.close}
      />
    </>
  );
};

export default PageCountPrompt;
