import {useTranslation} from 'react-i18next';

import AppText from '../../components/ui/AppText';
import Column from '../../components/ui/Column';
import EmptyState from '../../components/ui/EmptyState';
import ItemList from '../../components/ui/ItemList';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import type {ScreenProps} from '../../navigation/routes';
import {useOutboxStore} from '../../stores/outboxStore';
import OutboxItemCard from './OutboxItemCard';

const OutboxScreen = ({navigation}: ScreenProps<'Outbox'>) => {
  const {t} = useTranslation();
  const items = useOutboxStore(state => state.items);

  return (
    <Screen header={<ScreenHeader title={t('offline.outbox.title')} />}>
      <ItemList
        padded
        gap="md"
        items={items}
        keyExtractor={item => item.id}
        renderItem={({item}) => <OutboxItemCard item={item} />}
        header={
          items.length > 0 && (
            <Column paddingX="lg" paddingY="sm">
              <AppText variant="secondary" color="textSecondary">
                {t('offline.outbox.description')}
              </AppText>
            </Column>
          )
        }
        empty={
          <EmptyState
            icon="check-check"
            tone="success"
            title={t('offline.outbox.emptyTitle')}
            message={t('offline.outbox.emptyMessage')}
            action={{
              label: t('common.states.goBack'),
              onPress: navigation.goBack,
            }}
          />
        }
      />
    </Screen>
  );
};

export default OutboxScreen;
