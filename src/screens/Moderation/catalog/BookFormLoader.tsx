import type {ReactNode} from 'react';

import ModalHeader from '../../../components/ui/ModalHeader';
import QueryContent from '../../../components/ui/QueryContent';
import Screen from '../../../components/ui/Screen';
import Skeleton from '../../../components/ui/Skeleton';
import SkeletonGroup from '../../../components/ui/SkeletonGroup';
import {useEditableBook} from '../../../hooks/useCatalog';
import type {Book} from '../../../services/api/generated/types.gen';
import {radius} from '../../../theme/metrics';

type Props = {
  bookId: string;
  title: string;
  children: (book: Book) => ReactNode;
};

/** Shows the loading and error states of a book form, then the form's own screen. */
const BookFormLoader = ({bookId, title, children}: Props) => {
  const query = useEditableBook(bookId);

  if (query.data) {
    return children(query.data);
  }

  return (
    <Screen header={<ModalHeader title={title} />}>
      <QueryContent
        query={query}
        skeleton={
          <SkeletonGroup count={6} gap="md" padding="lg">
            <Skeleton width={96} height={12} />
            <Skeleton height={48} borderRadius={radius.control} />
          </SkeletonGroup>
        }>
        {children}
      </QueryContent>
    </Screen>
  );
};

export default BookFormLoader;
