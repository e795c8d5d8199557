import {useTranslation} from 'react-i18next';

import {useAnnouncement} from '../../hooks/useAnnouncement';
import {getErrorMessage} from '../../services/api/getErrorMessage';
import EmptyState, {type EmptyStateProps} from './EmptyState';

type Props = Partial<EmptyStateProps> & {error?: unknown; onRetry: () => void};

const ErrorState = ({
  error,
  message = getErrorMessage(error),
  onRetry,
  ...stateProps
}: Props) => {
  const {t} = useTranslation();
  useAnnouncement(message);

  return (
    <EmptyState
      icon="triangle-alert"
      tone="error"
      title={t('common.states.errorTitle')}
      message={message}
      action={{label: t('common.retry'), onPress: onRetry}}
      {...stateProps}
    />
  );
};

export default ErrorState;
