import {useTranslation} from 'react-i18next';

import EmptyState from '../../components/ui/EmptyState';
import IconButton from '../../components/ui/IconButton';
import ItemList from '../../components/ui/ItemList';
import ListRow from '../../components/ui/ListRow';
import QueryContent from '../../components/ui/QueryContent';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useEditFlaggedTerm, useFlaggedTerms} from '../../hooks/useFlaggedTerms';
import {showToast} from '../../services/toast';
import NoAccessScreen from './NoAccessScreen';
import TermForm from './reports/TermForm';

const FlaggedTermsScreen = () => {
  const {t} = useTranslation();
  const {role} = useCurrentUser();
  const query = useFlaggedTerms();
  const {mutate: editTerm} = useEditFlaggedTerm();

  if (role !== 'moderator') {
    return <NoAccessScreen title={t('moderation.terms.title')} />;
  }

  const offerUndo = (term: string) =>
    showToast({
      message: t('moderation.terms.deleted', {term}),
      action: {
        label: t('common.undo'),
        onPress: () => editTerm({term, isListed: true}),
      },
    });

  const handleDelete = (term: string) =>
    editTerm({term, isListed: false}, {onSuccess: () => offerUndo(term)});

  return (
    <Screen header={<ScreenHeader title={t('moderation.terms.title')} />}>
      <QueryContent query={query}>
        {terms => (
          <ItemList
            items={terms}
            keyExtractor={term => term}
            header={<TermForm terms={terms} />}
            empty={
              <EmptyState
                compact
                icon="list"
                title={t('moderation.terms.emptyTitle')}
                message={t('moderation.terms.emptyMessage')}
              />
            }
            renderItem={({item: term}) => (
              <ListRow
                title={term}
                action={
                  <IconButton
                    icon="trash"
                    color="textSecondary"
                    label={t('moderation.terms.delete', {term})}
                    onPress={() => handleDelete(term)}
                  />
                }
              />
            )}
          />
        )}
      </QueryContent>
    </Screen>
  );
};

export default FlaggedTermsScreen;
