import {useTranslation} from 'react-i18next';

import BookLabel from '../../../components/books/BookLabel';
import StarRating from '../../../components/books/StarRating';
import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import Row from '../../../components/ui/Row';
import Tag from '../../../components/ui/Tag';
import type {ShelfImportRow} from '../../../services/api/generated/types.gen';
import {formatDate} from '../../../utils/dates';
import SkippedRowCard from './SkippedRowCard';

type Props = {row: ShelfImportRow};

const ImportRowCard = ({row}: Props) => {
  const {t} = useTranslation();

  if (row.status === 'unreadable' || row.outcome === 'skipped') {
    return <SkippedRowCard row={row} />;
  }

  const book = row.book ?? {
    id: row.id,
    title: row.bookValues.title ?? '',
    authors: row.bookValues.authors,
  };
  const shelfLabel = row.shelf
    ? t(`shelf.names.${row.shelf}`)
    : row.customShelf || t('imports.customShelves.unnamed');

  return (
    <Card>
      <BookLabel book={book} coverWidth={48}>
        <Row wrap gap="sm">
          <Tag label={shelfLabel} tone={row.shelf ? 'accent' : 'warning'} />
          {row.rating !== null && <StarRating rating={row.rating} />}
          {row.finishedAt && (
            <AppText variant="caption" color="textSecondary">
              {formatDate(row.finishedAt, 'shortDate')}
            </AppText>
          )}
          {row.hasNote && <Tag icon="lock" label={t('imports.row.note')} />}
        </Row>
        {row.errorCode && (
          <AppText variant="caption" color="warning">
            {t(`imports.rowErrors.${row.errorCode}`)}
          </AppText>
        )}
      </BookLabel>
    </Card>
  );
};

export default ImportRowCard;
