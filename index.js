// Installs crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';

import {useMemo} from 'react';
import {AppRegistry} from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import {name as appName} from './app.json';
import App from './src/App';
import {createNativeServices} from './src/native/createNativeServices';

/**
 * @param {{apiUrl: string}} initialProps `apiUrl` is the native build's
 * DERKENAR_API_URL, passed by MainActivity.kt and SceneDelegate.swift.
 */
const Root = ({apiUrl}) => {
  const services = useMemo(() => createNativeServices(apiUrl), [apiUrl]);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
};

AppRegistry.registerComponent(appName, () => Root);
