import {
  createNavigationContainerRef,
  NavigationContainer,
  type NavigationContainerRef,
} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {act, renderAsync} from '@testing-library/react-native';
import i18next from 'i18next';
import type {ReactElement} from 'react';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import UiProvider from '../../src/components/ui/UiProvider';
import {ServicesContext} from '../../src/context/ServicesContext';
import '../../src/i18n/i18n';
import {createFakeServices, type FakeServices} from './createFakeServices';

type TestRoutes = {Previous: undefined; Current: undefined; Next: undefined};

const TRANSITION_DURATION_MS = 100;

const Stack = createStackNavigator<TestRoutes>();

type RenderedComponent = {
  services: FakeServices;
  navigation: NavigationContainerRef<TestRoutes>;
};

/**
 * Renders `element` in English as the second screen of a stack, on fake timers
 * and without a server.
 */
export const renderComponent = async (
  element: ReactElement,
): Promise<RenderedComponent> => {
  jest.useFakeTimers();
  const services = createFakeServices();
  const navigation = createNavigationContainerRef<TestRoutes>();
  const queryClient = new QueryClient({
    defaultOptions: {queries: {retry: false, gcTime: Infinity}},
  });
  await i18next.changeLanguage('en');

  await renderAsync(
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider>
          <NavigationContainer
            ref={navigation}
            initialState={{routes: [{name: 'Previous'}, {name: 'Current'}]}}>
            <UiProvider>
              <Stack.Navigator
                screenOptions={{headerShown: false, animation: 'none'}}>
                <Stack.Screen name="Previous">{() => null}</Stack.Screen>
                <Stack.Screen name="Current">{() => element}</Stack.Screen>
                <Stack.Screen name="Next">{() => null}</Stack.Screen>
              </Stack.Navigator>
            </UiProvider>
          </NavigationContainer>
        </SafeAreaProvider>
      </QueryClientProvider>
    </ServicesContext>,
  );
  // Completes the stack's opening transition.
  await act(() => jest.advanceTimersByTimeAsync(TRANSITION_DURATION_MS));
  return {services, navigation};
};
