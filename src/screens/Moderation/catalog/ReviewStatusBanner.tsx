import {useTranslation} from 'react-i18next';

import Banner from '../../../components/ui/Banner';
import {useDecideBookSuggestions} from '../../../hooks/useCatalog';
import type {Book} from '../../../services/api/generated/types.gen';

type Props = {book: Book; canApprove: boolean};

const ReviewStatusBanner = ({book, canApprove}: Props) => {
  const {t} = useTranslation();
  const decideSuggestions = useDecideBookSuggestions();
  const approval = {
    label: t('catalog.approve'),
    onPress: () =>
      decideSuggestions.mutate({bookIds: [book.id], decision: 'approve'}),
  };

  if (book.status === 'published') {
    return null;
  }

  return (
    <Banner
      rounded
      tone={book.status === 'pending' ? 'warning' : 'error'}
      title={t(`catalog.statuses.${book.status}`)}
      message={book.rejectionReason ?? undefined}
      action={canApprove ? approval : undefined}
    />
  );
};

export default ReviewStatusBanner;
