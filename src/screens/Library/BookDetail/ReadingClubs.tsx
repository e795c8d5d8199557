import {useTranslation} from 'react-i18next';

import ClubBanner from '../../../components/clubs/ClubBanner';
import BottomSheet from '../../../components/ui/BottomSheet';
import Column from '../../../components/ui/Column';
import ListRow from '../../../components/ui/ListRow';
import PaginatedList from '../../../components/ui/PaginatedList';
import SectionHeader from '../../../components/ui/SectionHeader';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useReadingClubs} from '../../../hooks/useReadings';
import type {Club} from '../../../services/api/generated/types.gen';
import {joinDetails} from '../../../utils/text';

const PREVIEW_SIZE = 3;

const ClubRow = ({club}: {club: Club}) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  return (
    <ListRow
      showChevron
      leading={<ClubBanner square club={club} height={44} />}
      title={club.name}
      titleVariant="name"
      description={joinDetails(
        club.city,
        t('clubs.memberCount', {count: club.memberCount}),
      )}
      onPress={() => navigation.navigate('ClubDetail', {clubId: club.id})}
    />
  );
};

type Props = {bookId: string};

const ReadingClubs = ({bookId}: Props) => {
  const {t} = useTranslation();
  const query = useReadingClubs(bookId);
  const sheet = useDisclosure();
  const clubs = query.data?.pages[0]?.items ?? [];
  if (clubs.length === 0) {
    return null;
  }

  return (
    <Column>
      <SectionHeader
        padded
        title={t('readings.readingClubs')}
        action={
          clubs.length > PREVIEW_SIZE
            ? {label: t('common.seeAll'), onPress: sheet.open}
            : undefined
        }
      />
      {clubs.slice(0, PREVIEW_SIZE).map(club => (
        <ClubRow key={club.id} club={club} />
      ))}
      <BottomSheet
        fullHeight
        padded={false}
        title={t('readings.readingClubs')}
        visible={sheet.isOpen}
        onClose={sheet.close}>
        <PaginatedList
          query={query}
          renderItem={({item}) => <ClubRow club={item} />}
          empty={null}
        />
      </BottomSheet>
    </Column>
  );
};

export default ReadingClubs;
