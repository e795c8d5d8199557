import {useTranslation} from 'react-i18next';

import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import Row from '../../../components/ui/Row';
import Avatar from '../../../components/users/Avatar';
import {useDecideBookCorrection} from '../../../hooks/useCatalog';
import type {BookCorrection} from '../../../services/api/generated/types.gen';
import {formatShortAge} from '../../../utils/dates';
import {joinDetails} from '../../../utils/text';
import CatalogBookDetails from './CatalogBookDetails';
import DecisionButtons from './DecisionButtons';
import FieldChangeRow from './FieldChangeRow';

type Props = {correction: BookCorrection};

const CorrectionCard = ({correction}: Props) => {
  const {t} = useTranslation();
  const {mutate, isPending, variables} = useDecideBookCorrection();
  const {id, book, author, changes, note, createdAt} = correction;

  const buildDecision = (decision: 'apply' | 'dismiss') => ({
    loading:
      isPending &&
      variables.correctionId === id &&
      variables.decision === decision,
    onPress: () => mutate({correctionId: id, decision}),
  });

  return (
    <Card gap="md" role="group" aria-label={book.title}>
      <CatalogBookDetails book={book} />
      <Card variant="inner" gap="md">
        {changes.map(change => (
          <FieldChangeRow key={change.field} change={change} />
        ))}
        {note && <AppText>{note}</AppText>}
        <Row gap="sm">
          <Avatar user={author} size={24} />
          <AppText flex variant="secondary" color="textSecondary">
            {joinDetails(author.displayName, formatShortAge(createdAt))}
          </AppText>
        </Row>
      </Card>
      <DecisionButtons
        bookId={book.id}
        accept={{
          label: t(
            changes.length > 0
              ? 'common.apply'
              : 'catalog.corrections.markFixed',
          ),
          ...buildDecision('apply'),
        }}
        decline={{
          label: t('catalog.corrections.dismiss'),
          ...buildDecision('dismiss'),
        }}
      />
    </Card>
  );
};

export default CorrectionCard;
