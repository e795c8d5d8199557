import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import SanctionCard from '../../components/safety/SanctionCard';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import FormSheet from '../../components/ui/form/FormSheet';
import ListSkeleton from '../../components/ui/ListSkeleton';
import PaginatedList from '../../components/ui/PaginatedList';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import {useOwnSanctions} from '../../hooks/useSanctions';
import AppealForm from './safety/AppealForm';

const SanctionsScreen = () => {
  const {t} = useTranslation();
  const query = useOwnSanctions();
  const [appealedId, setAppealedId] = useState<string | null>(null);
  const closeSheet = () => setAppealedId(null);

  return (
    <Screen header={<ScreenHeader title={t('safety.sanctions.title')} />}>
      <PaginatedList
        padded
        gap="md"
        query={query}
        skeleton={<ListSkeleton variant="card" />}
        empty={
          <EmptyState
            icon="shield-check"
            tone="success"
            title={t('safety.sanctions.emptyTitle')}
            message={t('safety.sanctions.emptyMessage')}
          />
        }
        renderItem={({item}) => (
          <SanctionCard sanction={item}>
            {!item.appealState && !item.reversedAt && (
              <Button
                variant="tonal"
                label={t('safety.appeal.action')}
                onPress={() => setAppealedId(item.id)}
              />
            )}
          </SanctionCard>
        )}
      />
      <FormSheet
        visible={appealedId !== null}
        title={t('safety.appeal.title')}
        onClose={closeSheet}>
        {childProps =>
          appealedId && (
            <AppealForm
              {...childProps}
              sanctionId={appealedId}
              onSent={closeSheet}
            />
          )
        }
      </FormSheet>
    </Screen>
  );
};

export default SanctionsScreen;
