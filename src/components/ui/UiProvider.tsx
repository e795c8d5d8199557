import {useEffect, useMemo, type PropsWithChildren} from 'react';
import {Appearance, StatusBar, View} from 'react-native';
import {PaperProvider} from 'react-native-paper';

import {ReducedMotionProvider} from '../../context/ReducedMotionContext';
import {useAppTheme} from '../../context/ThemeContext';
import {useOverlayStore} from '../../stores/overlayStore';
import {usePreferencesStore} from '../../stores/preferencesStore';
import {createPaperTheme} from '../../theme/paperTheme';
import {flexStyles} from './flexStyles';
import ToastHost from './ToastHost';

/** Layers the app: its screens, then sheets and dialogs, then toasts. */
const UiProvider = ({children}: PropsWithChildren) => {
  const theme = useAppTheme();
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  const hasOverlay = useOverlayStore(state => state.openCount > 0);
  const preference = usePreferencesStore(state => state.theme);

  // System dialogs and pickers take their colors from this setting.
  useEffect(() => {
    Appearance.setColorScheme?.(
      preference === 'system' ? 'unspecified' : preference,
    );
  }, [preference]);

  return (
    <ReducedMotionProvider>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={paperTheme}>
        <View
          aria-hidden={hasOverlay}
          collapsable={false}
          style={flexStyles.fill}>
          {children}
        </View>
      </PaperProvider>
      <ToastHost />
    </ReducedMotionProvider>
  );
};

export default UiProvider;
