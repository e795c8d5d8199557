import {useTranslation} from 'react-i18next';

import SanctionCard from '../../../components/safety/SanctionCard';
import Button from '../../../components/ui/Button';
import EmptyState from '../../../components/ui/EmptyState';
import ListSkeleton from '../../../components/ui/ListSkeleton';
import PaginatedList from '../../../components/ui/PaginatedList';
import Row from '../../../components/ui/Row';
import {useAppeals} from '../../../hooks/useModeration';
import {useRejectAppeal} from '../../../hooks/useModerationActions';
import ReverseButton from './ReverseButton';

const AppealList = () => {
  const {t} = useTranslation();
  const query = useAppeals();
  const rejection = useRejectAppeal();

  return (
    <PaginatedList
      padded
      gap="md"
      query={query}
      skeleton={<ListSkeleton variant="card" />}
      empty={
        <EmptyState
          icon="gavel"
          title={t('moderation.appeals.emptyTitle')}
          message={t('moderation.appeals.emptyMessage')}
        />
      }
      renderItem={({item}) => (
        <SanctionCard sanction={item}>
          <Row gap="sm">
            <Button
              flex
              variant="secondary"
              label={t('moderation.appeals.reject')}
              loading={rejection.isPending && rejection.variables === item.id}
              onPress={() => rejection.mutate(item.id)}
            />
            <ReverseButton key={item.id} sanction={item} variant="primary" />
          </Row>
        </SanctionCard>
      )}
    />
  );
};

export default AppealList;
