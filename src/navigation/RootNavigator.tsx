import {NavigationContainer} from '@react-navigation/native';
import {useMemo} from 'react';

import SafetyOverlays from '../components/safety/SafetyOverlays';
import UiProvider from '../components/ui/UiProvider';
import QueryProvider from '../context/QueryProvider';
import {useServices} from '../context/ServicesContext';
import {SocketProvider} from '../context/SocketContext';
import {useAppTheme} from '../context/ThemeContext';
import {selectIsOnboarded, useSessionStore} from '../stores/sessionStore';
import {createNavigationTheme} from '../theme/navigationTheme';
import AuthNavigator from './AuthNavigator';
import {createLinkingOptions} from './deepLinks';
import MainNavigator from './MainNavigator';
import PushHost from './PushHost';
import SessionEffects from './SessionEffects';

const RootNavigator = () => {
  const services = useServices();
  const theme = useAppTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const accountId = useSessionStore(state => state.user?.id);
  const isOnboarded = useSessionStore(selectIsOnboarded);
  const linking = useMemo(
    () => createLinkingOptions(services.apiUrl),
    [services],
  );

  return (
    <NavigationContainer
      linking={linking}
      theme={navigationTheme}
      onReady={() => services.hideSplashScreen()}>
      <QueryProvider key={accountId} accountId={accountId}>
        {isOnboarded ? (
          <SocketProvider>
            <UiProvider>
              <MainNavigator />
              <SafetyOverlays />
              <SessionEffects />
              <PushHost />
            </UiProvider>
          </SocketProvider>
        ) : (
          <UiProvider>
            <AuthNavigator isSignedIn={accountId !== undefined} />
          </UiProvider>
        )}
      </QueryProvider>
    </NavigationContainer>
  );
};

export default RootNavigator;
