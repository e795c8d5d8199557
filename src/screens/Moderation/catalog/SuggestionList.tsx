import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import FormSheet from '../../../components/ui/form/FormSheet';
import Column from '../../../components/ui/Column';
import EmptyState from '../../../components/ui/EmptyState';
import ListSkeleton from '../../../components/ui/ListSkeleton';
import PaginatedList from '../../../components/ui/PaginatedList';
import ScreenFooter from '../../../components/ui/ScreenFooter';
import {
  useBookSuggestions,
  useDecideBookSuggestions,
} from '../../../hooks/useCatalog';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {limits} from '../../../services/api/generated/limits.gen';
import RejectionForm from './RejectionForm';
import SelectionActions from './SelectionActions';
import SuggestionCard from './SuggestionCard';

const {maxItems} = limits.SuggestionDecisionRequest.bookIds;

const SuggestionList = () => {
  const {t} = useTranslation();
  const query = useBookSuggestions();
  const decideSuggestions = useDecideBookSuggestions();
  const rejectionSheet = useDisclosure();
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const [rejectedIds, setRejectedIds] = useState<string[]>([]);

  const loadedIds =
    query.data?.pages.flatMap(page => page.items.map(({id}) => id)) ?? [];
  const selectedIds = loadedIds
    .filter(id => checkedIds.includes(id))
    .slice(0, maxItems);
  const approvingIds = decideSuggestions.isPending
    ? decideSuggestions.variables.bookIds
    : [];

  const handleApprove = (bookIds: string[]) =>
    decideSuggestions.mutate({bookIds, decision: 'approve'});

  const handleReject = (bookIds: string[]) => {
    setRejectedIds(bookIds);
    rejectionSheet.open();
  };

  const handleSelect = (bookId: string, isSelected: boolean) =>
    setCheckedIds(
      isSelected
        ? [...selectedIds, bookId]
        : selectedIds.filter(id => id !== bookId),
    );

  return (
    <Column flex>
      <PaginatedList
        padded
        gap="md"
        query={query}
        skeleton={<ListSkeleton variant="book" />}
        empty={
          <EmptyState
            icon="book-check"
            tone="success"
            title={t('catalog.suggestions.emptyTitle')}
            message={t('catalog.suggestions.emptyMessage')}
          />
        }
        renderItem={({item}) => (
          <SuggestionCard
            suggestion={item}
            isSelected={selectedIds.includes(item.id)}
            isApproving={approvingIds.includes(item.id)}
            onSelect={isSelected => handleSelect(item.id, isSelected)}
            onApprove={() => handleApprove([item.id])}
            onReject={() => handleReject([item.id])}
          />
        )}
      />
      <ScreenFooter>
        {selectedIds.length > 0 && (
          <SelectionActions
            selectedCount={selectedIds.length}
            isApproving={decideSuggestions.isPending}
            onSelectAll={() => setCheckedIds(loadedIds)}
            onClear={() => setCheckedIds([])}
            onApprove={() => handleApprove(selectedIds)}
            onReject={() => handleReject(selectedIds)}
          />
        )}
      </ScreenFooter>
      <FormSheet
        visible={rejectionSheet.isOpen}
        onClose={rejectionSheet.close}
        title={t('catalog.rejection.title', {count: rejectedIds.length})}>
        {sheetProps => (
          <RejectionForm
            {...sheetProps}
            bookIds={rejectedIds}
            onRejected={rejectionSheet.close}
          />
        )}
      </FormSheet>
    </Column>
  );
};

export default SuggestionList;
