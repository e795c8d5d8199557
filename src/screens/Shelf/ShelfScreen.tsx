import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import ShelfSheet from '../../components/books/ShelfSheet';
import Column from '../../components/ui/Column';
import DebouncedSearchField from '../../components/ui/DebouncedSearchField';
import IconButton from '../../components/ui/IconButton';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import Tabs from '../../components/ui/Tabs';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useShelfCounts} from '../../hooks/useShelf';
import {useProfile} from '../../hooks/useUsers';
import type {ScreenProps} from '../../navigation/routes';
import type {BookSummary} from '../../services/api/generated/types.gen';
import {SHELVES} from '../../utils/shelfChanges';
import RunningImportBanner from './RunningImportBanner';
import ShelfEntryList from './ShelfEntryList';

const ShelfScreen = ({route, navigation}: ScreenProps<'Shelf'>) => {
  const {t} = useTranslation();
  const currentUserId = useCurrentUser().id;
  const {userId = currentUserId, shelf = 'read'} = route.params ?? {};
  const isOwn = userId === currentUserId;
  const [isSearching, setIsSearching] = useState(false);
  const [searchText, setSearchText] = useState('');
  // The screen owns the sheet, because a change of shelf removes the book's row.
  const [sheetBook, setSheetBook] = useState<BookSummary | null>(null);
  const ownerName = useProfile({userId}).data?.displayName;
  const counts = useShelfCounts(userId, searchText).data;

  const handleToggleSearch = () => {
    setIsSearching(!isSearching);
    setSearchText('');
  };

  return (
    <Screen
      header={
        <ScreenHeader
          title={
            isOwn ? t('shelf.title') : (ownerName ?? t('shelf.otherTitle'))
          }>
          {isOwn && (
            <IconButton
              icon="file-up"
              label={t('imports.title')}
              onPress={() => navigation.navigate('ShelfImport')}
            />
          )}
          <IconButton
            icon={isSearching ? 'x' : 'search'}
            label={t(isSearching ? 'shelf.closeSearch' : 'common.search')}
            onPress={handleToggleSearch}
          />
        </ScreenHeader>
      }>
      {isOwn && <RunningImportBanner />}
      {isSearching && (
        <Column paddingX="lg" paddingY="xs">
          <DebouncedSearchField
            autoFocus
            placeholder={t('shelf.searchPlaceholder')}
            onSearch={setSearchText}
          />
        </Column>
      )}
      <Tabs
        tabs={SHELVES.map(value => ({
          value,
          label: t(`shelf.${isOwn ? 'names' : 'otherNames'}.${value}`),
          count: counts?.[value],
        }))}
        value={shelf}
        onChange={value => navigation.setParams({shelf: value})}
      />
      <ShelfEntryList
        userId={userId}
        isOwn={isOwn}
        shelf={shelf}
        searchText={searchText}
        onOpenSheet={setSheetBook}
      />
      <ShelfSheet book={sheetBook} onClose={() => setSheetBook(null)} />
    </Screen>
  );
};

export default ShelfScreen;
