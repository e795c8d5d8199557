import {Hand, PhoneOff} from 'lucide';

import type {Call} from '../call/Call';
import {getOwnParticipant} from '../call/callState';
import {postToApp} from '../hostApp';
import {texts} from '../i18n/texts';
import {sendRequest} from '../signaling';
import {
  createCameraControl,
  createControl,
  createMicrophoneControl,
} from './controls';
import {bindStore, createElement} from './dom';
import {showActionFailure, showActionSheet} from './sheet';

const leaveCall = () => postToApp({type: 'left'});

const showAdminLeaveSheet = ({socket}: Call) =>
  showActionSheet(texts.leaveTitle, texts.leaveMessage, [
    {label: texts.leave, onSelect: leaveCall},
    {
      label: texts.endForAll,
      isDestructive: true,
      onSelect: () =>
        sendRequest(socket, 'call:end', {}).catch(showActionFailure),
    },
  ]);

export const createCallControls = (call: Call): HTMLElement => {
  const {socket, store, localMedia} = call;
  const {hasMicrophone} = localMedia.store.getState();
  const getParticipant = () => getOwnParticipant(store.getState());

  const microphone = createMicrophoneControl(localMedia);
  const hand = createControl(Hand, texts.raiseHand, () =>
    sendRequest(socket, 'participant:update', {
      isHandRaised: !getParticipant()?.handRaisedAt,
    }).catch(showActionFailure),
  );
  const leave = createControl(PhoneOff, texts.leave, () =>
    getParticipant()?.role === 'member'
      ? leaveCall()
      : showAdminLeaveSheet(call),
  );
  hand.classList.add('hand-control');
  leave.classList.add('destructive');

  bindStore(store, () => {
    microphone.disabled = !hasMicrophone || !!getParticipant()?.isMuted;
    hand.ariaPressed = String(!!getParticipant()?.handRaisedAt);
  });
  const camera = createCameraControl(localMedia);
  return createElement('footer', 'controls', microphone, camera, hand, leave);
};
