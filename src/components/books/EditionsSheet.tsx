import {useTranslation} from 'react-i18next';

import {useOtherEditions} from '../../hooks/useBooks';
import type {BookSummary} from '../../services/api/generated/types.gen';
import Banner from '../ui/Banner';
import BottomSheet from '../ui/BottomSheet';
import EmptyState from '../ui/EmptyState';
import BookList from './BookList';
import EditionRow from './EditionRow';

type ListProps = {
  bookId: string;
  message?: string;
  /** Makes the sheet a picker; otherwise a row opens its edition. */
  onSelect?: (edition: BookSummary) => void;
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
            onPress={() => onSelect(item)}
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
