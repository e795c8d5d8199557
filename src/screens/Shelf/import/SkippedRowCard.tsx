import {useTranslation} from 'react-i18next';

import AppText from '../../../components/ui/AppText';
import Button from '../../../components/ui/Button';
import Card from '../../../components/ui/Card';
import Column from '../../../components/ui/Column';
import IconTile from '../../../components/ui/IconTile';
import Row from '../../../components/ui/Row';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import type {ShelfImportRow} from '../../../services/api/generated/types.gen';

type Props = {row: ShelfImportRow};

const SkippedRowCard = ({row}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {isbn13} = row.bookValues;
  const title = row.bookValues.title ?? row.book?.title ?? isbn13;

  return (
    <Card gap="md">
      <Row gap="md" align="flex-start">
        <IconTile icon="triangle-alert" tone="warning" />
        <Column flex>
          <AppText variant="captionStrong" color="textSecondary">
            {t('imports.row.line', {lineNumber: row.lineNumber})}
          </AppText>
          {title && (
            <AppText variant="name" numberOfLines={2}>
              {title}
            </AppText>
          )}
          {row.errorCode && (
            <AppText variant="secondary">
              {t(`imports.rowErrors.${row.errorCode}`)}
            </AppText>
          )}
        </Column>
      </Row>
      {row.errorCode === 'unknown_isbn' && isbn13 && (
        <Button
          variant="secondary"
          icon="book-plus"
          label={t('imports.row.suggest')}
          onPress={() => navigation.navigate('BookSuggestion', {isbn: isbn13})}
        />
      )}
    </Card>
  );
};

export default SkippedRowCard;
