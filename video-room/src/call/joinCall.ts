import {hasErrorCode} from '../../../src/services/api/ApiError';
import type {CallJoinResult} from '../../../src/services/api/generated/types.gen';
import type {LocalMedia} from '../media/LocalMedia';
import {sendRequest, type SignalingSocket} from '../signaling';
import {showLobbyView} from '../views/lobbyView';

export const rejoinCall = (socket: SignalingSocket): Promise<CallJoinResult> =>
  sendRequest(socket, 'call:join', {isRejoin: true, acceptsBlockedUsers: true});

/** Shows the pre-join preview, and again with a warning if a blocked user joined meanwhile. */
export const joinFromLobby = async (
  socket: SignalingSocket,
  localMedia: LocalMedia,
): Promise<CallJoinResult> => {
  const lobby = await sendRequest(socket, 'call:preview', {});
  await new Promise<void>(onJoin => showLobbyView(lobby, localMedia, onJoin));
  try {
    return await sendRequest(socket, 'call:join', {
      isRejoin: false,
      acceptsBlockedUsers: lobby.blockedUserNames.length > 0,
    });
  } catch (error) {
    if (hasErrorCode(error, 'blocked_user_in_call')) {
      return joinFromLobby(socket, localMedia);
    }
    throw error;
  }
};
