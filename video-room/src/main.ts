import './styles/base.css';
import './styles/controls.css';
import './styles/tiles.css';
import './styles/sheet.css';

import {
  createNetworkError,
  hasErrorCode,
  NETWORK_ERROR_CODE,
} from '../../src/services/api/ApiError';
import {darkColors} from '../../src/theme/colors';
import {Call} from './call/Call';
import {joinFromLobby, rejoinCall} from './call/joinCall';
import {consumePageOptions, postToApp} from './hostApp';
import {setLanguage} from './i18n/texts';
import {LocalMedia} from './media/LocalMedia';
import {connectSignaling, type SignalingSocket} from './signaling';
import {showCallView} from './views/callView';
import {showFailureView, showProgressView} from './views/statusViews';
import {keepScreenAwake} from './wakeLock';

const REJOIN_ERROR_CODES = [
  NETWORK_ERROR_CODE,
  'call_not_joined',
  'service_unavailable',
];

// The page lives for one ticket and one socket. To rejoin, the app loads it again.
const options = consumePageOptions();
const localMedia = new LocalMedia();
let socket: SignalingSocket | undefined;
let call: Call | undefined;
let hasFailed = false;

const handleFailure = (error: unknown): void => {
  // Closing the connections makes every pending request fail as well.
  if (hasFailed) {
    return;
  }
  hasFailed = true;
  call?.close();
  localMedia.stop();
  socket?.disconnect();
  if (socket && REJOIN_ERROR_CODES.some(code => hasErrorCode(error, code))) {
    showProgressView('reconnecting');
    postToApp({type: 'ticketRequested'});
  } else {
    showFailureView(error);
  }
};

const enterRoom = async (): Promise<void> => {
  showProgressView(options.isRejoin ? 'reconnecting' : 'connecting');
  socket = await connectSignaling(options.ticket);
  socket.on('disconnect', reason => handleFailure(createNetworkError(reason)));
  await localMedia.start(options);
  const joinResult = options.isRejoin
    ? await rejoinCall(socket)
    : await joinFromLobby(socket, localMedia);
  call = new Call(socket, localMedia, joinResult, handleFailure);
  showCallView(call, joinResult);
  keepScreenAwake();
  await call.start();
};

for (const [token, color] of Object.entries(darkColors)) {
  document.documentElement.style.setProperty(`--${token}`, color);
}
setLanguage(options.language);
enterRoom().catch(handleFailure);
