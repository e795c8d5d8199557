import {useTranslation} from 'react-i18next';

import type {BookSummary} from '../../services/api/generated/types.gen';
import {formatProgress, getReadingProgress} from '../../utils/readingProgress';
import AppText from '../ui/AppText';
import Row from '../ui/Row';
import PageUpdateButton from './PageUpdateButton';

type Props = {book: BookSummary};

const ProgressRow = ({book}: Props) => {
  const {t} = useTranslation();
  const progress = getReadingProgress(book);
  const hasBookmark = progress.page > 0 && !progress.isFinished;
  const label = hasBookmark ? t('readings.progress.bookmark') : t('common.you');

  return (
    <Row wrap justify="space-between">
      <AppText
        variant="secondary"
        color="textSecondary">{`${label}: ${formatProgress(progress)}`}</AppText>
      <PageUpdateButton book={book} />
    </Row>
  );
};

export default ProgressRow;
