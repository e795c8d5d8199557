import './i18n/i18n';

import {GestureHandlerRootView} from 'react-native-gesture-handler';

import {ServicesContext} from './context/ServicesContext';
import {ThemeProvider} from './context/ThemeContext';
import {useAppStartup} from './hooks/useAppStartup';
import RootNavigator from './navigation/RootNavigator';
import type {DeviceServices} from './services/device/DeviceServices';

type Props = {services: DeviceServices};

/** An entry point renders this inside a safe-area provider. */
const App = ({services}: Props) => {
  const isReady = useAppStartup(services);

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <ThemeProvider>{isReady && <RootNavigator />}</ThemeProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
};

export default App;
