import {useTranslation} from 'react-i18next';

import EmptyState from '../../components/ui/EmptyState';
import {useAppNavigation, useOpenTab} from '../../hooks/useAppNavigation';
import type {Shelf} from '../../services/api/generated/types.gen';

type Props = {shelf: Shelf; isOwn: boolean; isSearching: boolean};

const ShelfEmptyState = ({shelf, isOwn, isSearching}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();

  if (isSearching) {
    return (
      <EmptyState
        icon="search-x"
        title={t('shelf.empty.searchTitle')}
        message={t('shelf.empty.searchMessage')}
      />
    );
  }
  if (!isOwn) {
    return (
      <EmptyState
        title={t('shelf.empty.otherTitle')}
        message={t('shelf.empty.otherMessage')}
      />
    );
  }
  return (
    <EmptyState
      title={t(`shelf.empty.${shelf}`)}
      message={t('shelf.empty.message')}
      action={{
        label: t('shelf.empty.openLibrary'),
        onPress: () => openTab('Library'),
      }}
      secondaryAction={{
        label: t('shelf.importBooks'),
        onPress: () => navigation.navigate('ShelfImport'),
      }}
    />
  );
};

export default ShelfEmptyState;
