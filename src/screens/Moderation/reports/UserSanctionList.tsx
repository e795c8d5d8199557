import {useTranslation} from 'react-i18next';

import SanctionCard from '../../../components/safety/SanctionCard';
import EmptyState from '../../../components/ui/EmptyState';
import ListSkeleton from '../../../components/ui/ListSkeleton';
import PaginatedList from '../../../components/ui/PaginatedList';
import {useUserSanctions} from '../../../hooks/useModeration';

type Props = {userId: string};

const UserSanctionList = ({userId}: Props) => {
  const {t} = useTranslation();
  const query = useUserSanctions(userId);

  return (
    <PaginatedList
      padded
      gap="md"
      query={query}
      skeleton={<ListSkeleton variant="card" />}
      empty={
        <EmptyState
          icon="shield-check"
          tone="success"
          title={t('moderation.author.noSanctionsTitle')}
          message={t('moderation.author.noSanctionsMessage')}
        />
      }
      renderItem={({item}) => <SanctionCard sanction={item} />}
    />
  );
};

export default UserSanctionList;
