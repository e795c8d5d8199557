import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';

import StarRating from '../../../components/books/StarRating';
import AppText from '../../../components/ui/AppText';
import BottomSheet from '../../../components/ui/BottomSheet';
import PaginatedList from '../../../components/ui/PaginatedList';
import Row from '../../../components/ui/Row';
import Touchable from '../../../components/ui/Touchable';
import AvatarStack from '../../../components/users/AvatarStack';
import UserRow from '../../../components/users/UserRow';
import {useFollowedReaders} from '../../../hooks/useBooks';
import {useDisclosure} from '../../../hooks/useDisclosure';
import type {
  BookReader,
  BookReaderPage,
} from '../../../services/api/generated/types.gen';
import {spacing} from '../../../theme/metrics';
import {splitWords} from '../../../utils/text';

const describeReaders = ({items, nextCursor}: BookReaderPage, t: TFunction) => {
  const [first = '', second = ''] = items.map(
    user => splitWords(user.displayName)[0],
  );
  if (nextCursor) {
    return t('books.readers.many', {first, second});
  }
  if (items.length > 2) {
    return t('books.readers.several', {first, second, count: items.length - 2});
  }
  return second
    ? t('books.readers.two', {first, second})
    : t('books.readers.one', {first});
};

const ReaderRow = ({reader}: {reader: BookReader}) => (
  <UserRow
    user={reader}
    action={reader.rating !== null && <StarRating rating={reader.rating} />}
  />
);

type Props = {bookId: string};

const FollowedReaders = ({bookId}: Props) => {
  const {t} = useTranslation();
  const query = useFollowedReaders(bookId);
  const sheet = useDisclosure();
  const firstPage = query.data?.pages[0];
  if (!firstPage?.items.length) {
    return null;
  }

  return (
    <>
      <Touchable hitSlop={spacing.sm} onPress={sheet.open}>
        <Row gap="sm">
          <AvatarStack
            users={firstPage.items}
            size={28}
            maxCount={3}
            outlineColor="background"
          />
          <AppText flex variant="secondary" color="textSecondary">
            {describeReaders(firstPage, t)}
          </AppText>
        </Row>
      </Touchable>
      <BottomSheet
        fullHeight
        padded={false}
        title={t('books.readers.title')}
        visible={sheet.isOpen}
        onClose={sheet.close}>
        <PaginatedList
          query={query}
          renderItem={({item}) => <ReaderRow reader={item} />}
          empty={null}
        />
      </BottomSheet>
    </>
  );
};

export default FollowedReaders;
