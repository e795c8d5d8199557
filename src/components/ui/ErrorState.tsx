import {useTranslation} from 'react-i18next';

import {getErrorMessage} from '../../services/api/getErrorMessage';
import EmptyState, {type EmptyStateProps} from './EmptyState';

type Props = Partial<EmptyStateProps> & {error?: unknown; onRetry: () => void};

const ErrorState = ({error, onRetry, ...stateProps}: Props) => {
  const {t} = useTranslation();

  return (
    <EmptyState
      icon="triangle-alert"
      tone="error"
      title={t('common.states.errorTitle')}
      message={getErrorMessage(error)}
      action={{label: t('common.retry'), onPress: onRetry}}
      {...stateProps}
    />
  );
};

export default ErrorState;
