import {useTranslation} from 'react-i18next';

import Banner from '../../../components/ui/Banner';
import Button from '../../../components/ui/Button';
import ListSkeleton from '../../../components/ui/ListSkeleton';
import QueryContent from '../../../components/ui/QueryContent';
import RadioRow from '../../../components/ui/RadioRow';
import {useOwnClubs} from '../../../hooks/useClubs';

type Props = {clubId: string | null; onSelect: (clubId: string | null) => void};

const AudienceOptions = ({clubId, onSelect}: Props) => {
  const {t} = useTranslation();
  const query = useOwnClubs();

  return (
    <>
      <RadioRow
        icon="globe"
        title={t('posts.composer.everyone')}
        description={t('posts.composer.everyoneHint')}
        selected={clubId === null}
        onPress={() => onSelect(null)}
      />
      <QueryContent
        compact
        query={query}
        skeleton={<ListSkeleton variant="user" count={2} />}>
        {({pages}) =>
          pages
            .flatMap(page => page.items)
            .map(club => (
              <RadioRow
                key={club.id}
                icon={club.visibility === 'open' ? 'users-round' : 'lock'}
                title={club.name}
                description={t(`posts.composer.${club.visibility}ClubHint`)}
                selected={club.id === clubId}
                onPress={() => onSelect(club.id)}
              />
            ))
        }
      </QueryContent>
      {query.data?.pages[0]?.items.length === 0 && (
        <Banner tone="neutral" message={t('posts.composer.noClubs')} />
      )}
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t('common.more')}
          loading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
};

export default AudienceOptions;
