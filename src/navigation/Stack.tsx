import {
  createStackNavigator,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import type {ComponentType, ReactElement} from 'react';

import type {RouteName, RouteParams, ScreenProps} from './routes';
import ScreenErrorBoundary from './ScreenErrorBoundary';

export const Stack = createStackNavigator<RouteParams>();

const IDENTIFYING_PARAM_PATTERN =
  /Id$|^(code|collection|handle|name|relation)$/;

// A club's chat fills the screen, so it is an entry of its own beside the club.
const isIdentifyingParam = ([key, value]: [string, unknown]): boolean =>
  key === 'tab'
    ? value === 'chat'
    : Boolean(value) && IDENTIFYING_PARAM_PATTERN.test(key);

/** Makes `navigate` push a second book or profile instead of replacing the open one. */
export const getRouteId = ({params = {}}: {params?: object}): string =>
  Object.entries(params).filter(isIdentifyingParam).sort().join();

const renderLayout = ({children}: {children: ReactElement}) => (
  <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
);

/** `getComponent` defers loading a screen's module until the screen opens. */
export const defineScreen = <Name extends RouteName>(
  name: Name,
  getComponent: () => ComponentType<ScreenProps<Name>>,
  options?: StackNavigationOptions,
): ReactElement => (
  <Stack.Screen
    key={name}
    name={name}
    getComponent={getComponent}
    getId={getRouteId}
    layout={renderLayout}
    options={options}
  />
);
