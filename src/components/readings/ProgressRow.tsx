import {useTranslation} from 'react-i18next';

import type {BookSummary} from '../../services/api/generated/types.gen';
import {
  describeProgress,
  getReadingProgress,
} from '../../utils/readingProgress';
import AppText from '../ui/AppText';
import Row from '../ui/Row';
import PageUpdateButton from './PageUpdateButton';

type Props = {book: BookSummary};

const ProgressRow = ({book}: Props) => {
  const {t} = useTranslation();
  const progress = getReadingProgress(book);

  return (
    <Row wrap justify="space-between">
      <AppText variant="secondary" color="textSecondary">
        {describeProgress(progress, t('readings.progress.bookmark'))}
      </AppText>
      <PageUpdateButton book={book} />
    </Row>
  );
};

export default ProgressRow;
