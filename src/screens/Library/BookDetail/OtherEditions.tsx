import {useTranslation} from 'react-i18next';

import EditionRow from '../../../components/books/EditionRow';
import EditionsSheet from '../../../components/books/EditionsSheet';
import Column from '../../../components/ui/Column';
import SectionHeader from '../../../components/ui/SectionHeader';
import {useOtherEditions} from '../../../hooks/useBooks';
import {useDisclosure} from '../../../hooks/useDisclosure';

const INLINE_EDITION_COUNT = 6;

type Props = {bookId: string};

const OtherEditions = ({bookId}: Props) => {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const editions = useOtherEditions(bookId).data?.pages[0]?.items ?? [];
  if (editions.length === 0) {
    return null;
  }

  return (
    <Column>
      <SectionHeader
        padded
        title={t('books.editions.title')}
        action={
          editions.length > INLINE_EDITION_COUNT
            ? {label: t('common.seeAll'), onPress: sheet.open}
            : undefined
        }
      />
      {editions.slice(0, INLINE_EDITION_COUNT).map(edition => (
        <EditionRow key={edition.id} book={edition} />
      ))}
      <EditionsSheet
        bookId={bookId}
        title={t('books.editions.title')}
        visible={sheet.isOpen}
        onClose={sheet.close}
      />
    </Column>
  );
};

export default OtherEditions;
