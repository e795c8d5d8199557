import ListSection from '../../../components/ui/ListSection';
import type {PartialBook} from '../../../utils/shelfChanges';
import ShelfNote from './ShelfNote';
import SwitchEditionRow from './SwitchEditionRow';

type Props = {book: PartialBook};

/** The parts of the user's shelf entry that the shelf sheet does not hold. */
const ShelfEntryCard = ({book}: Props) => {
  const {shelfNote, editionCount = 1} = book;
  // Editing a note that has not loaded would overwrite it.
  if (shelfNote === undefined) {
    return null;
  }

  return (
    <ListSection>
      <ShelfNote book={book} note={shelfNote ?? ''} />
      {editionCount > 1 && <SwitchEditionRow bookId={book.id} />}
    </ListSection>
  );
};

export default ShelfEntryCard;
