import {CommonActions, useNavigation} from '@react-navigation/native';
import type {StackNavigationProp} from '@react-navigation/stack';
import {useCallback} from 'react';
import type {
  RouteParams,
  TabRootName,
  TabRootParams,
} from '../navigation/routes';

export type AppNavigation = StackNavigationProp<RouteParams>;

export const useAppNavigation = (): AppNavigation =>
  useNavigation<AppNavigation>();

/** Returns a function that closes what covers a tab's root screen and shows it. */
export const useOpenTab = () => {
  const navigation = useAppNavigation();

  return useCallback(
    <Name extends TabRootName>(name: Name, params?: TabRootParams[Name]) => {
      const tab = {
        screen: `${name}Tab`,
        params: {screen: name, params, pop: true},
      };
      navigation.dispatch(CommonActions.navigate('Tabs', tab, {pop: true}));
    },
    [navigation],
  );
};
