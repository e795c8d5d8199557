import {useTranslation} from 'react-i18next';

import EmptyState, {type EmptyStateProps} from './EmptyState';

const OfflineState = (props: Partial<EmptyStateProps>) => {
  const {t} = useTranslation();

  return (
    <EmptyState
      icon="wifi-off"
      tone="warning"
      title={t('common.states.offlineTitle')}
      message={t('common.states.offlineMessage')}
      {...props}
    />
  );
};

export default OfflineState;
