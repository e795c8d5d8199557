import {useIsFocused} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {StatusBar} from 'react-native';

import {ThemeProvider} from '../../context/ThemeContext';
import {useCallPermissions} from '../../hooks/useCallPermissions';
import type {ScreenProps} from '../../navigation/routes';
import type {DeviceState} from '../../services/videoRoomProtocol';
import RoomConnection from './RoomConnection';
import RoomProgress from './RoomProgress';

const VideoRoomScreen = ({route}: ScreenProps<'VideoRoom'>) => {
  const isFocused = useIsFocused();
  const permissions = useCallPermissions();
  const [attemptCount, setAttemptCount] = useState(0);
  const [deviceState, setDeviceState] = useState<DeviceState | null>(null);
  const handleReconnect = useCallback(
    () => setAttemptCount(count => count + 1),
    [],
  );

  return (
    <ThemeProvider scheme="dark">
      {isFocused && <StatusBar barStyle="light-content" />}
      {permissions ? (
        <RoomConnection
          // A new key loads the page again, with a new ticket.
          key={`${attemptCount}:${permissions.canUseMicrophone}:${permissions.canUseCamera}`}
          room={route.params}
          permissions={permissions}
          deviceState={deviceState}
          onDeviceStateChange={setDeviceState}
          onReconnect={handleReconnect}
        />
      ) : (
        <RoomProgress />
      )}
    </ThemeProvider>
  );
};

export default VideoRoomScreen;
