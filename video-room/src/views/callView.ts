import {MicOff, ShieldAlert} from 'lucide';

import type {CallJoinResult} from '../../../src/services/api/generated/types.gen';
import type {Call} from '../call/Call';
import {getOwnParticipant} from '../call/callState';
import {texts} from '../i18n/texts';
import {createAudioOutput} from './audioOutput';
import {createBanner, createPermissionBanners} from './banners';
import {createCallControls} from './callControls';
import {createCallHeader} from './callHeader';
import {bindStore, createElement, showView} from './dom';
import {createTileGrid} from './tileGrid';

const createMutedBanner = ({store}: Call) => {
  const banner = createBanner(MicOff, texts.youAreMuted);
  bindStore(store, state => {
    banner.hidden = !getOwnParticipant(state)?.isMuted;
  });
  return banner;
};

const createBlockedUserBanner = ({store}: Call, blockedUserIds: string[]) => {
  const message = new Text();
  const banner = createBanner(ShieldAlert, message);
  bindStore(store, ({roster}) => {
    const names = roster.participants
      .filter(({user}) => blockedUserIds.includes(user.id))
      .map(({user}) => user.displayName);
    banner.hidden = names.length === 0;
    message.data = texts.blockedUsersPresent(names.join(', '));
  });
  return banner;
};

const createEmptyRoomHint = ({store}: Call) => {
  const hint = createElement('p', 'secondary hint', texts.waitingForOthers);
  bindStore(store, ({roster}) => {
    hint.hidden = roster.participants.length > 1;
  });
  return hint;
};

export const showCallView = (call: Call, joinResult: CallJoinResult): void =>
  showView(
    'room',
    createCallHeader(call, joinResult),
    ...createPermissionBanners(call.localMedia, texts.listenOnly),
    createMutedBanner(call),
    createBlockedUserBanner(call, joinResult.blockedUserIds),
    createAudioOutput(call),
    createTileGrid(call),
    createEmptyRoomHint(call),
    createCallControls(call),
  );
