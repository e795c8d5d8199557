import {useTranslation} from 'react-i18next';

import Banner from '../../../components/ui/Banner';
import type {PartialBook} from '../../../utils/shelfChanges';

type Props = {book: PartialBook};

const BookStatusBanner = ({book}: Props) => {
  const {t} = useTranslation();

  switch (book.status) {
    case 'published':
      return null;
    case 'pending':
      return (
        <Banner
          rounded
          tone="warning"
          icon="hourglass"
          title={t('books.pending')}
          message={t('books.detail.pendingMessage')}
        />
      );
    case 'rejected':
      return (
        <Banner
          rounded
          tone="error"
          icon="circle-alert"
          title={t('books.detail.rejected')}
          message={book.rejectionReason ?? undefined}
        />
      );
  }
};

export default BookStatusBanner;
