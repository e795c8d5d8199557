import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import type {Action} from './types';

/** The "Go back" button of a state that has no other action, unless its screen is the first. */
export const useGoBackAction = (): Action | undefined => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return navigation.canGoBack()
    ? {label: t('common.states.goBack'), onPress: navigation.goBack}
    : undefined;
};
