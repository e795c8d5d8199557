import {useTranslation} from 'react-i18next';

import EmptyState, {type EmptyStateProps} from './EmptyState';
import {useGoBackAction} from './useGoBackAction';

/** For content that was deleted, removed or hidden by a block. */
const NotFoundState = (props: Partial<EmptyStateProps>) => {
  const {t} = useTranslation();
  const goBackAction = useGoBackAction();

  return (
    <EmptyState
      icon="search-x"
      title={t('common.states.notFoundTitle')}
      message={t('common.states.notFoundMessage')}
      secondaryAction={goBackAction}
      {...props}
    />
  );
};

export default NotFoundState;
