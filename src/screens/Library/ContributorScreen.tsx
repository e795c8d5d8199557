import {useTranslation} from 'react-i18next';

import BookList from '../../components/books/BookList';
import AppText from '../../components/ui/AppText';
import Column from '../../components/ui/Column';
import EmptyState from '../../components/ui/EmptyState';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import Avatar from '../../components/users/Avatar';
import {useContributorWorks} from '../../hooks/useBooks';
import type {ScreenProps} from '../../navigation/routes';

const ContributorScreen = ({route, navigation}: ScreenProps<'Contributor'>) => {
  const {t} = useTranslation();
  const {name, role} = route.params;
  const query = useContributorWorks(name, role);

  return (
    <Screen header={<ScreenHeader title={t(`books.contributor.${role}`)} />}>
      <BookList
        query={query}
        header={
          <Column align="center" gap="md" padding="lg">
            <Avatar
              user={{id: name, displayName: name, avatarUrl: null}}
              size={72}
            />
            <AppText role="heading" variant="titleLarge" align="center">
              {name}
            </AppText>
          </Column>
        }
        empty={
          <EmptyState
            compact
            title={t('books.contributor.emptyTitle')}
            message={t('books.contributor.emptyMessage')}
            action={{
              label: t('books.suggestion.title'),
              onPress: () => navigation.navigate('BookSuggestion'),
            }}
          />
        }
      />
    </Screen>
  );
};

export default ContributorScreen;
