import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import EmptyState, {type EmptyStateProps} from './EmptyState';

/** For content that was deleted, removed or hidden by a block. */
const NotFoundState = (props: Partial<EmptyStateProps>) => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon="search-x"
      title={t('common.states.notFoundTitle')}
      message={t('common.states.notFoundMessage')}
      secondaryAction={
        navigation.canGoBack()
          ? {label: t('common.states.goBack'), onPress: navigation.goBack}
          : undefined
      }
      {...props}
    />
  );
};

export default NotFoundState;
