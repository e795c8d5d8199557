import {useWindowDimensions} from 'react-native';
import {
  SafeAreaInsetsContext,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import App from '../../src/App';
import type {DeviceServices} from '../../src/services/device/DeviceServices';

const MIN_NOTCHED_PHONE_HEIGHT_PX = 700;
const NOTCHED_PHONE_INSETS = {top: 47, bottom: 24, left: 0, right: 0};
const SMALL_PHONE_INSETS = {top: 20, bottom: 0, left: 0, right: 0};

type Props = {services: DeviceServices};

/** The app, with the safe-area insets of a phone of the window's size. */
const PreviewApp = ({services}: Props) => {
  const {height} = useWindowDimensions();
  const insets =
    height >= MIN_NOTCHED_PHONE_HEIGHT_PX
      ? NOTCHED_PHONE_INSETS
      : SMALL_PHONE_INSETS;

  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={insets}>
        <App services={services} />
      </SafeAreaInsetsContext>
    </SafeAreaProvider>
  );
};

export default PreviewApp;
