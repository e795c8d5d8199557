import {ArrowLeft, ShieldAlert} from 'lucide';

import type {CallLobby} from '../../../src/services/api/generated/types.gen';
import {postToApp} from '../hostApp';
import {texts} from '../i18n/texts';
import type {LocalMedia} from '../media/LocalMedia';
import {createBanner, createPermissionBanners} from './banners';
import {
  createCameraControl,
  createFlipCameraButton,
  createMicrophoneControl,
} from './controls';
import {
  bindStore,
  createButton,
  createElement,
  createIconButton,
  showView,
} from './dom';
import {createTile, getOwnTileState} from './tile';

const createHeader = (
  {title, participantCount}: CallLobby,
  media: LocalMedia,
) =>
  createElement(
    'header',
    'header',
    createIconButton(ArrowLeft, texts.back, () => postToApp({type: 'left'})),
    createElement(
      'div',
      'header-text',
      createElement('h1', 'ellipsis', title),
      createElement(
        'p',
        'secondary',
        participantCount
          ? texts.peopleInRoom(participantCount)
          : texts.emptyRoom,
      ),
    ),
    createFlipCameraButton(media),
  );

const createPreview = ({user}: CallLobby, media: LocalMedia) => {
  const tile = createTile(user, texts.you);
  bindStore(media.store, state => tile.update(getOwnTileState(state)));
  return createElement('ul', 'tile-grid', tile.element);
};

const createJoinButton = (label: string, onJoin: () => void) => {
  const handleClick = () => {
    button.disabled = true;
    button.textContent = texts.joining;
    onJoin();
  };
  const button = createButton('button primary join-button', handleClick, label);
  return button;
};

export const showLobbyView = (
  lobby: CallLobby,
  media: LocalMedia,
  onJoin: () => void,
): void => {
  const {hasMicrophone} = media.store.getState();
  const hasBlockedUsers = lobby.blockedUserNames.length > 0;
  const joinLabel = hasMicrophone ? texts.join : texts.joinAsListener;
  const microphone = createMicrophoneControl(media);
  microphone.disabled = !hasMicrophone;
  showView(
    'room',
    createHeader(lobby, media),
    ...createPermissionBanners(media, texts.willListenOnly),
    hasBlockedUsers &&
      createBanner(
        ShieldAlert,
        texts.blockedUsersPresent(lobby.blockedUserNames.join(', ')),
      ),
    createPreview(lobby, media),
    createElement('div', 'controls', microphone, createCameraControl(media)),
    createJoinButton(hasBlockedUsers ? texts.joinAnyway : joinLabel, onJoin),
  );
};
