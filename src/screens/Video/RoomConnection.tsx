import {useEffect, useState} from 'react';

import {useServices} from '../../context/ServicesContext';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {REJOIN_RETRY_DELAY_MS, useRoomPageUrl} from '../../hooks/useVideo';
import {getLanguage} from '../../i18n/i18n';
import type {RouteParams} from '../../navigation/routes';
import {
  ApiError,
  createNetworkError,
  isRetryableError,
} from '../../services/api/ApiError';
import type {
  DevicePermissions,
  DeviceState,
  PageMessage,
} from '../../services/videoRoomProtocol';
import RoomError from './RoomError';
import RoomPage from './RoomPage';
import RoomProgress from './RoomProgress';

const PREVIEW_DEVICE_STATE = {isMicrophoneOn: true, isCameraOn: true};

type Props = {
  room: RouteParams['VideoRoom'];
  permissions: DevicePermissions;
  /** What a rejoin restores. Null while the user has not joined. */
  deviceState: DeviceState | null;
  onDeviceStateChange: (deviceState: DeviceState | null) => void;
  onReconnect: () => void;
};

/** One ticket and one load of the room's page. */
const RoomConnection = ({
  room,
  permissions,
  deviceState,
  onDeviceStateChange,
  onReconnect,
}: Props) => {
  const navigation = useAppNavigation();
  const services = useServices();
  const isRejoin = deviceState !== null;
  const pageUrl = useRoomPageUrl(room, {
    ...permissions,
    ...(deviceState ?? PREVIEW_DEVICE_STATE),
    language: getLanguage(),
    isRejoin,
  });
  const [pageError, setPageError] = useState<ApiError | null>(null);
  const error = pageError ?? pageUrl.error;
  const willRetry = isRejoin && isRetryableError(pageError);

  useEffect(() => {
    if (willRetry) {
      const timer = setTimeout(onReconnect, REJOIN_RETRY_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [willRetry, onReconnect]);

  const handleMessage = (message: PageMessage) => {
    switch (message.type) {
      case 'joined':
        return onDeviceStateChange(message.deviceState);
      case 'ticketRequested':
        return onReconnect();
      case 'settingsRequested':
        return services.permissions.openSettings();
      case 'refused':
        return setPageError(new ApiError({status: 0, ...message.error}));
      case 'left':
        return navigation.goBack();
    }
  };

  const handleRetry = () => {
    onDeviceStateChange(null);
    onReconnect();
  };

  if (error && !willRetry) {
    return <RoomError error={error} onRetry={handleRetry} />;
  }
  if (willRetry || pageUrl.data === undefined) {
    return <RoomProgress isRejoin={isRejoin} />;
  }
  return (
    <RoomPage
      url={pageUrl.data}
      hasJoined={isRejoin}
      onMessage={handleMessage}
      onError={() => setPageError(createNetworkError('The page did not load'))}
    />
  );
};

export default RoomConnection;
