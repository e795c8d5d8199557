import {useTranslation} from 'react-i18next';

import ActionSheet from '../../../components/ui/ActionSheet';
import IconButton from '../../../components/ui/IconButton';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useShareLink} from '../../../hooks/useShareLink';
import type {PartialBook} from '../../../utils/shelfChanges';
import JoinWorksDialog from './JoinWorksDialog';
import SplitEditionDialog from './SplitEditionDialog';

type Props = {book: PartialBook};

const BookMenu = ({book}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const shareLink = useShareLink();
  const isModerator = useCurrentUser().role === 'moderator';
  const menu = useDisclosure();
  const joinDialog = useDisclosure();
  const splitDialog = useDisclosure();
  const {id: bookId, editionCount = 1} = book;

  return (
    <>
      <IconButton
        icon="share"
        label={t('common.share')}
        onPress={() => shareLink('books', bookId, book.title)}
      />
      <IconButton
        icon="ellipsis"
        label={t('common.moreOptions')}
        onPress={menu.open}
      />
      <ActionSheet
        visible={menu.isOpen}
        onClose={menu.close}
        actions={[
          {
            icon: 'pencil',
            label: t('catalog.correctionForm.title'),
            onPress: () => navigation.navigate('BookCorrection', {bookId}),
          },
          isModerator && {
            icon: 'square-pen',
            label: t('catalog.editor.editTitle'),
            onPress: () => navigation.navigate('BookEditor', {bookId}),
          },
          isModerator && {
            icon: 'merge',
            label: t('books.works.join'),
            onPress: joinDialog.open,
          },
          isModerator &&
            editionCount > 1 && {
              icon: 'split',
              label: t('books.works.split'),
              onPress: splitDialog.open,
            },
        ]}
      />
      <JoinWorksDialog
        book={book}
        visible={joinDialog.isOpen}
        onClose={joinDialog.close}
      />
      <SplitEditionDialog
        bookId={bookId}
        visible={splitDialog.isOpen}
        onClose={splitDialog.close}
      />
    </>
  );
};

export default BookMenu;
