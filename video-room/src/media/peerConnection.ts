import {ApiError, createNetworkError} from '../../../src/services/api/ApiError';

/**
 * Calls `onFailure` with a network error when a working connection fails, and with
 * `media_unreachable` when it never worked, since rejoining would fail in the same way.
 */
export const createPeerConnection = (
  iceServers: RTCIceServer[],
  onFailure: (error: ApiError) => void,
): RTCPeerConnection => {
  const connection = new RTCPeerConnection({
    iceServers,
    bundlePolicy: 'max-bundle',
  });
  let hasConnected = false;
  connection.addEventListener('connectionstatechange', () => {
    hasConnected ||= connection.connectionState === 'connected';
    if (connection.connectionState === 'failed') {
      const message = 'RTCPeerConnection.connectionState is "failed"';
      onFailure(
        hasConnected
          ? createNetworkError(message)
          : new ApiError({status: 0, code: 'media_unreachable', message}),
      );
    }
  });
  return connection;
};
