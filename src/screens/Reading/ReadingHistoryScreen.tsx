import {useTranslation} from 'react-i18next';

import StartReadingSheet from '../../components/readings/StartReadingSheet';
import EmptyState from '../../components/ui/EmptyState';
import IconButton from '../../components/ui/IconButton';
import ListSkeleton from '../../components/ui/ListSkeleton';
import PaginatedList from '../../components/ui/PaginatedList';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import {useClub} from '../../hooks/useClubs';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useClubReadings} from '../../hooks/useReadings';
import type {ScreenProps} from '../../navigation/routes';
import {isClubAdmin} from '../../utils/clubMembership';
import HistoryCard from './HistoryCard';

const ReadingHistoryScreen = ({route}: ScreenProps<'ReadingHistory'>) => {
  const {t} = useTranslation();
  const query = useClubReadings(route.params.clubId);
  const {data: club} = useClub(route.params.clubId);
  const picker = useDisclosure();
  const startAction =
    club && isClubAdmin(club)
      ? {label: t('readings.start.chooseBook'), onPress: picker.open}
      : undefined;

  return (
    <Screen
      header={
        <ScreenHeader title={t('readings.history.title')}>
          {startAction && <IconButton icon="book-plus" {...startAction} />}
        </ScreenHeader>
      }>
      <PaginatedList
        padded
        gap="md"
        query={query}
        renderItem={({item}) => <HistoryCard reading={item} />}
        skeleton={<ListSkeleton variant="book" />}
        empty={
          <EmptyState
            title={t('readings.history.emptyTitle')}
            message={t('readings.history.emptyMessage')}
            action={startAction}
          />
        }
      />
      {club && (
        <StartReadingSheet
          club={club}
          visible={picker.isOpen}
          onClose={picker.close}
        />
      )}
    </Screen>
  );
};

export default ReadingHistoryScreen;
