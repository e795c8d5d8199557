import {useTranslation} from 'react-i18next';

import {useShelfActions} from '../../hooks/useShelfActions';
import type {BookSummary} from '../../services/api/generated/types.gen';
import AppText from '../ui/AppText';
import Row from '../ui/Row';
import StarRatingInput from './StarRatingInput';

type Props = {book: BookSummary};

const OwnRatingRow = ({book}: Props) => {
  const {t} = useTranslation();
  const {changeEntry} = useShelfActions(book);

  return (
    <Row wrap justify="space-between">
      <AppText variant="bodyStrong">{t('common.rating.label')}</AppText>
      <StarRatingInput
        value={book.shelfEntry?.rating ?? null}
        onChange={rating => changeEntry({rating})}
      />
    </Row>
  );
};

export default OwnRatingRow;
