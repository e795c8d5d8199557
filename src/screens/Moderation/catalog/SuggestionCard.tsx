import {useTranslation} from 'react-i18next';

import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import Checkbox from '../../../components/ui/Checkbox';
import Row from '../../../components/ui/Row';
import Tag from '../../../components/ui/Tag';
import type {BookSuggestion} from '../../../services/api/generated/types.gen';
import {formatShortAge} from '../../../utils/dates';
import {joinDetails} from '../../../utils/text';
import CatalogBookDetails from './CatalogBookDetails';
import DecisionButtons from './DecisionButtons';

type Props = {
  suggestion: BookSuggestion;
  isSelected: boolean;
  isApproving: boolean;
  onSelect: (isSelected: boolean) => void;
  onApprove: () => void;
  onReject: () => void;
};

const SuggestionCard = ({
  suggestion,
  isSelected,
  isApproving,
  onSelect,
  onApprove,
  onReject,
}: Props) => {
  const {t} = useTranslation();
  const {suggestedBy, shelfCount, createdAt, description} = suggestion;

  return (
    <Card gap="sm" role="group" aria-label={suggestion.title}>
      <Row gap="sm">
        <Row flex wrap gap="sm">
          <Tag
            icon="bookmark"
            tone="accent"
            label={t('catalog.suggestions.shelfCount', {count: shelfCount})}
          />
          <AppText variant="secondary" color="textSecondary">
            {joinDetails(
              suggestedBy && `@${suggestedBy.handle}`,
              formatShortAge(createdAt),
            )}
          </AppText>
        </Row>
        <Checkbox
          hideLabel
          label={suggestion.title}
          checked={isSelected}
          onChange={onSelect}
        />
      </Row>
      <Card variant="inner" gap="sm">
        <CatalogBookDetails book={suggestion} />
        {description && (
          <AppText variant="secondary" numberOfLines={6}>
            {description}
          </AppText>
        )}
      </Card>
      <DecisionButtons
        bookId={suggestion.id}
        accept={{
          label: t('catalog.approve'),
          loading: isApproving,
          onPress: onApprove,
        }}
        decline={{label: t('catalog.reject'), onPress: onReject}}
      />
    </Card>
  );
};

export default SuggestionCard;
