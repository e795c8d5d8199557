import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import BookSearchResults from '../../components/books/BookSearchResults';
import Button from '../../components/ui/Button';
import Column from '../../components/ui/Column';
import DebouncedSearchField from '../../components/ui/DebouncedSearchField';
import IconButton from '../../components/ui/IconButton';
import Screen from '../../components/ui/Screen';
import TabHeader from '../../components/ui/TabHeader';
import type {ScreenProps} from '../../navigation/routes';
import LibraryCollections from './LibraryCollections';

const LibraryScreen = ({navigation}: ScreenProps<'Library'>) => {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');

  return (
    <Screen
      header={
        <TabHeader title={t('common.tabs.library')}>
          <Button
            size="small"
            variant="secondary"
            icon="bookmark"
            label={t('shelf.title')}
            onPress={() => navigation.navigate('Shelf')}
          />
        </TabHeader>
      }>
      <Column paddingX="lg" paddingY="xs">
        <DebouncedSearchField
          placeholder={t('books.search.placeholder')}
          onSearch={setSearchText}
          trailing={
            <IconButton
              icon="scan-barcode"
              color="accent"
              label={t('books.scanner.title')}
              onPress={() => navigation.navigate('BarcodeScanner')}
            />
          }
        />
      </Column>
      {searchText ? (
        <BookSearchResults searchText={searchText} />
      ) : (
        <LibraryCollections />
      )}
    </Screen>
  );
};

export default LibraryScreen;
