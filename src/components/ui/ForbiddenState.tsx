import {useTranslation} from 'react-i18next';

import EmptyState, {type EmptyStateProps} from './EmptyState';

/** The default text is for a club's members-only content. */
const ForbiddenState = (props: Partial<EmptyStateProps>) => {
  const {t} = useTranslation();

  return (
    <EmptyState
      icon="lock"
      title={t('common.states.forbiddenTitle')}
      message={t('common.states.forbiddenMessage')}
      {...props}
    />
  );
};

export default ForbiddenState;
