import {useTranslation} from 'react-i18next';

import EditionsSheet from '../../../components/books/EditionsSheet';
import ListRow from '../../../components/ui/ListRow';
import Spinner from '../../../components/ui/Spinner';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {usePendingShelfItems} from '../../../hooks/useOutbox';
import {useSwitchEdition} from '../../../hooks/useShelf';
import {showSuccessToast} from '../../../services/toast';

type Props = {bookId: string};

const SwitchEditionRow = ({bookId}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const sheet = useDisclosure();
  const switchEdition = useSwitchEdition(bookId);
  // A queued change names this edition, so it has to arrive before the switch.
  const hasQueuedChanges = usePendingShelfItems(bookId).length > 0;

  const handleSelect = (editionId: string) => {
    sheet.close();
    switchEdition.mutate(editionId, {
      onSuccess: () => {
        showSuccessToast(t('books.editions.switched'));
        navigation.replace('BookDetail', {bookId: editionId});
      },
    });
  };

  return (
    <>
      <ListRow
        showChevron
        icon="book-copy"
        title={t('books.editions.switch')}
        description={t(
          hasQueuedChanges
            ? 'books.editions.switchPending'
            : 'books.editions.switchTitle',
        )}
        trailing={switchEdition.isPending && <Spinner />}
        disabled={hasQueuedChanges || switchEdition.isPending}
        onPress={sheet.open}
      />
      <EditionsSheet
        bookId={bookId}
        title={t('books.editions.switchTitle')}
        message={t('books.editions.switchMessage')}
        visible={sheet.isOpen}
        onSelect={edition => handleSelect(edition.id)}
        onClose={sheet.close}
      />
    </>
  );
};

export default SwitchEditionRow;
