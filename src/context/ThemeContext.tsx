import {createContext, useContext, type PropsWithChildren} from 'react';
import {useColorScheme} from 'react-native';

import {usePreferencesStore} from '../stores/preferencesStore';
import {darkTheme, lightTheme, type AppTheme} from '../theme/themes';

const ThemeContext = createContext<AppTheme>(darkTheme);

type Props = PropsWithChildren<{
  /** Overrides the user's preference for a subtree, such as the video room. */
  scheme?: 'dark' | 'light';
}>;

export const ThemeProvider = ({scheme, children}: Props) => {
  const preference = usePreferencesStore(state => state.theme);
  const systemScheme = useColorScheme();
  const preferredScheme = preference === 'system' ? systemScheme : preference;
  const theme =
    (scheme ?? preferredScheme) === 'light' ? lightTheme : darkTheme;

  return <ThemeContext value={theme}>{children}</ThemeContext>;
};

export const useAppTheme = (): AppTheme => useContext(ThemeContext);
