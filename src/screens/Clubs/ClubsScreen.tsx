import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import DebouncedSearchField from '../../components/ui/DebouncedSearchField';
import IconButton from '../../components/ui/IconButton';
import Screen from '../../components/ui/Screen';
import TabHeader from '../../components/ui/TabHeader';
import Tabs from '../../components/ui/Tabs';
import type {ScreenProps} from '../../navigation/routes';
import {layout, spacing} from '../../theme/metrics';
import DiscoverClubList from './DiscoverClubList';
import OwnClubList from './OwnClubList';

const ClubsScreen = ({route, navigation}: ScreenProps<'Clubs'>) => {
  const {t} = useTranslation();
  const tab = route.params?.tab === 'discover' ? 'discover' : 'mine';
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const isSearching = tab === 'discover' && searchText !== null;

  const showDiscover = () => navigation.setParams({tab: 'discover'});
  const toggleSearch = () => {
    setSearchText(isSearching ? null : '');
    showDiscover();
  };

  return (
    <Screen
      header={
        <TabHeader title={t('common.tabs.clubs')}>
          <IconButton
            variant="round"
            icon={isSearching ? 'x' : 'search'}
            label={t(
              isSearching ? 'clubs.list.closeSearch' : 'clubs.list.search',
            )}
            onPress={toggleSearch}
          />
          <IconButton
            variant="primary"
            icon="plus"
            label={t('clubs.editor.newTitle')}
            onPress={() => navigation.navigate('ClubEditor')}
          />
        </TabHeader>
      }>
      <Tabs
        tabs={[
          {value: 'mine', label: t('clubs.list.mine')},
          {value: 'discover', label: t('clubs.list.discover')},
        ]}
        value={tab}
        onChange={value => navigation.setParams({tab: value})}
      />
      {isSearching && (
        <DebouncedSearchField
          autoFocus
          onSearch={setSearchText}
          placeholder={t('clubs.list.search')}
          style={styles.search}
        />
      )}
      {tab === 'mine' ? (
        <OwnClubList onDiscover={showDiscover} />
      ) : (
        <DiscoverClubList
          searchText={searchText ?? ''}
          onClearSearch={() => setSearchText(null)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  search: {marginTop: spacing.md, marginHorizontal: layout.gutter},
});

export default ClubsScreen;
