import {useTranslation} from 'react-i18next';

import SanctionCard from '../../../components/safety/SanctionCard';
import Button from '../../../components/ui/Button';
import EmptyState from '../../../components/ui/EmptyState';
import ListSkeleton from '../../../components/ui/ListSkeleton';
import PaginatedList from '../../../components/ui/PaginatedList';
import Toolbar from '../../../components/ui/Toolbar';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppeals} from '../../../hooks/useModeration';
import {useRejectAppeal} from '../../../hooks/useModerationActions';
import ReverseButton from './ReverseButton';

const AppealList = () => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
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
          <Button
            variant="tonal"
            label={t('moderation.queue.openContext')}
            onPress={() =>
              navigation.navigate('ReportGroup', {groupId: item.group.id})
            }
          />
          <Toolbar gap="sm">
            <Button
              flex
              variant="secondary"
              label={t('moderation.appeals.reject')}
              loading={rejection.isPending && rejection.variables === item.id}
              onPress={() => rejection.mutate(item.id)}
            />
            <ReverseButton key={item.id} sanction={item} variant="primary" />
          </Toolbar>
        </SanctionCard>
      )}
    />
  );
};

export default AppealList;
