import {
  createStackNavigator,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import type { ComponentType, ReactElement } from 'react';
import type { RouteName, RouteParams, ScreenProps } from './routes';

export const Stack = createStackNavigator<RouteParams>();

export const STACK_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  cardStyle: { flex: 1 },
};

/**
 * `getComponent` defers loading a screen's module until it opens. The route id
 * makes `navigate` push a second book or profile, not replace the open one.
 */
export const defineScreen = <Name extends RouteName>(
  name: Name,
  getComponent: () => ComponentType<ScreenProps<Name>>,
  options?: StackNavigationOptions,
): ReactElement => (
  <Stack.Screen
    key={name}
    name={name}
    getComponent={getComponent}
    getId={({ params }) => JSON.stringify(params)}
    options={options}
  />
);
