import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import {useContext, type PropsWithChildren} from 'react';
import {Portal} from 'react-native-paper';

import {ThemeProvider, useAppTheme} from '../../context/ThemeContext';

/** Renders above the navigator, with the calling screen's navigation and theme. */
const ScreenPortal = ({children}: PropsWithChildren) => {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const {isDark} = useAppTheme();

  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <ThemeProvider scheme={isDark ? 'dark' : 'light'}>
            {children}
          </ThemeProvider>
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
};

export default ScreenPortal;
