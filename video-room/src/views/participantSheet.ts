import {Ellipsis, Hand} from 'lucide';

import type {RosterParticipant} from '../../../src/services/api/generated/types.gen';
import type {Call} from '../call/Call';
import {canModerate, sortByRaisedHand} from '../call/callState';
import {texts} from '../i18n/texts';
import {sendRequest} from '../signaling';
import {createAvatar} from './avatar';
import {createElement, createIcon, createIconButton} from './dom';
import {showActionFailure, showActionSheet, showSheet} from './sheet';
import {createMicrophoneIcon} from './tile';

const confirmRemoval = ({socket}: Call, {user}: RosterParticipant) =>
  showActionSheet(user.displayName, texts.removeMessage, [
    {
      label: texts.confirmRemove,
      isDestructive: true,
      onSelect: () =>
        sendRequest(socket, 'participant:remove', {userId: user.id}).catch(
          showActionFailure,
        ),
    },
  ]);

const showModerationSheet = (call: Call, participant: RosterParticipant) => {
  const {user, isMuted} = participant;
  const muteAction = {
    label: isMuted ? texts.unmute : texts.mute,
    onSelect: () =>
      sendRequest(call.socket, 'participant:mute', {
        userId: user.id,
        isMuted: !isMuted,
      }).catch(showActionFailure),
  };
  const removeAction = {
    label: texts.remove,
    onSelect: () => confirmRemoval(call, participant),
  };
  const isOwn = user.id === call.store.getState().ownUserId;
  showActionSheet(
    user.displayName,
    false,
    isOwn ? [muteAction] : [muteAction, removeAction],
  );
};

const createRow = (call: Call, participant: RosterParticipant) => {
  const state = call.store.getState();
  const {user} = participant;
  const details = [
    user.id === state.ownUserId && texts.you,
    participant.role !== 'member' && texts.admin,
    participant.isMuted && texts.mutedByAdmin,
  ].filter(Boolean);
  return createElement(
    'li',
    'participant-row',
    createAvatar(user),
    createElement(
      'div',
      'participant-text',
      createElement('p', 'participant-name ellipsis', user.displayName),
      createElement('p', 'secondary', details.join(' · ')),
    ),
    participant.handRaisedAt !== null &&
      createElement('span', 'hand', createIcon(Hand, texts.handRaised)),
    createMicrophoneIcon(participant.isMicrophoneOn),
    canModerate(state, participant) &&
      createIconButton(
        Ellipsis,
        texts.participantOptions(user.displayName),
        () => showModerationSheet(call, participant),
      ),
  );
};

export const showParticipantSheet = (call: Call): void => {
  const list = createElement('ul', '');
  const render = () =>
    list.replaceChildren(
      ...sortByRaisedHand(call.store.getState().roster.participants).map(
        participant => createRow(call, participant),
      ),
    );
  render();
  const unsubscribe = call.store.subscribe(
    (state, previous) => state.roster !== previous.roster && render(),
  );
  showSheet(texts.participants, list).addEventListener('close', unsubscribe);
};
