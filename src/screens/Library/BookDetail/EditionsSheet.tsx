import {useTranslation} from 'react-i18next';

import BookList from '../../../components/books/BookList';
import Banner from '../../../components/ui/Banner';
import BottomSheet from '../../../components/ui/BottomSheet';
import EmptyState from '../../../components/ui/EmptyState';
import {useOtherEditions} from '../../../hooks/useBooks';
import EditionRow from './EditionRow';

type ListProps = {
  bookId: string;
  message?: string;
  /** Makes the sheet a picker; otherwise a row opens its edition. */
  onSelect?: (editionId: string) => void;
};

const EditionList = ({bookId, message, onSelect}: ListProps) => {
  const {t} = useTranslation();

  return (
    <BookList
      query={useOtherEditions(bookId)}
      header={message ? <Banner message={message} /> : null}
      renderItem={({item}) =>
        onSelect ? (
          <EditionRow
            book={item}
            trailing={null}
            onPress={() => onSelect(item.id)}
          />
        ) : (
          <EditionRow book={item} />
        )
      }
      empty={
        <EmptyState
          title={t('books.editions.emptyTitle')}
          message={t('books.editions.emptyMessage')}
        />
      }
    />
  );
};

type Props = ListProps & {title: string; visible: boolean; onClose: () => void};

const EditionsSheet = ({title, visible, onClose, ...listProps}: Props) => (
  <BottomSheet
    fullHeight
    padded={false}
    title={title}
    visible={visible}
    onClose={onClose}>
    <EditionList {...listProps} />
  </BottomSheet>
);

export default EditionsSheet;
