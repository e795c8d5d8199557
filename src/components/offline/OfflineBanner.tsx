import {useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useOutboxStore} from '../../stores/outboxStore';
import Banner from '../ui/Banner';

/** Says that the device is offline or, once online, that items were refused. */
const OfflineBanner = () => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const route = useRoute();
  const isOnline = useIsOnline();
  const items = useOutboxStore(state => state.items);
  const refusedCount = items.filter(item => item.error).length;
  const action =
    items.length > 0 && route.name !== 'Outbox'
      ? {label: t('common.show'), onPress: () => navigation.navigate('Outbox')}
      : undefined;

  if (!isOnline) {
    return (
      <Banner
        tone="warning"
        icon="wifi-off"
        title={t('offline.title')}
        message={
          items.length > 0
            ? t('offline.pendingCount', {count: items.length})
            : t('offline.waiting')
        }
        action={action}
      />
    );
  }
  return (
    refusedCount > 0 && (
      <Banner
        tone="error"
        icon="circle-alert"
        message={t('offline.refusedCount', {count: refusedCount})}
        action={action}
      />
    )
  );
};

export default OfflineBanner;
