import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import IconButton from '../../components/ui/IconButton';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import Tabs from '../../components/ui/Tabs';
import {useCatalogQueueCounts} from '../../hooks/useCatalog';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import type {ScreenProps} from '../../navigation/routes';
import CatalogSearch from './catalog/CatalogSearch';
import CorrectionList from './catalog/CorrectionList';
import SuggestionList from './catalog/SuggestionList';
import NoAccessScreen from './NoAccessScreen';

type CatalogTab = 'books' | 'suggestions' | 'corrections';

const CatalogEditorScreen = ({navigation}: ScreenProps<'CatalogEditor'>) => {
  const {t} = useTranslation();
  const {role} = useCurrentUser();
  const [tab, setTab] = useState<CatalogTab>('books');
  const {data: counts} = useCatalogQueueCounts();

  if (role !== 'moderator') {
    return <NoAccessScreen title={t('catalog.title')} />;
  }

  return (
    <Screen
      hasOwnFooter={tab === 'suggestions'}
      header={
        <ScreenHeader title={t('catalog.title')}>
          <IconButton
            icon="plus"
            variant="primary"
            label={t('catalog.editor.createTitle')}
            onPress={() => navigation.navigate('BookEditor')}
          />
        </ScreenHeader>
      }>
      <Tabs
        value={tab}
        onChange={setTab}
        tabs={[
          {value: 'books', label: t('catalog.tabs.books')},
          {
            value: 'suggestions',
            label: t('catalog.tabs.suggestions'),
            count: counts?.suggestionCount,
          },
          {
            value: 'corrections',
            label: t('catalog.tabs.corrections'),
            count: counts?.correctionCount,
          },
        ]}
      />
      {tab === 'books' && (
        <CatalogSearch
          onSelect={book =>
            navigation.navigate('BookEditor', {bookId: book.id})
          }
        />
      )}
      {tab === 'suggestions' && <SuggestionList />}
      {tab === 'corrections' && <CorrectionList />}
    </Screen>
  );
};

export default CatalogEditorScreen;
