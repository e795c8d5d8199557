import {useTranslation} from 'react-i18next';

import Button from '../../../components/ui/Button';
import Column from '../../../components/ui/Column';
import ExpandableText from '../../../components/ui/ExpandableText';
import ListRow from '../../../components/ui/ListRow';
import Row from '../../../components/ui/Row';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useShelfActions} from '../../../hooks/useShelfActions';
import type {BookSummary} from '../../../services/api/generated/types.gen';
import ShelfNoteSheet from './ShelfNoteSheet';

type Props = {book: BookSummary; note: string};

const ShelfNote = ({book, note}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {changeEntry} = useShelfActions(book);
  const sheet = useDisclosure();

  const handlePublish = () =>
    navigation.navigate('Composer', {
      kind: 'review',
      bookId: book.id,
      text: note,
    });

  return (
    <>
      <ListRow
        showChevron
        icon="notebook-pen"
        title={t(note ? 'shelf.note.title' : 'shelf.note.add')}
        description={t('shelf.note.private')}
        onPress={sheet.open}
      />
      {note !== '' && (
        <Column paddingX="lg">
          <ExpandableText text={note} variant="reading" maxLines={4} />
          <Row>
            <Button
              variant="text"
              size="small"
              label={t('shelf.note.publish')}
              onPress={handlePublish}
            />
          </Row>
        </Column>
      )}
      <ShelfNoteSheet
        note={note}
        visible={sheet.isOpen}
        onSave={text => changeEntry({note: text || null})}
        onClose={sheet.close}
      />
    </>
  );
};

export default ShelfNote;
