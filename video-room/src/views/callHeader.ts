import {Hand, Users} from 'lucide';

import type {CallJoinResult} from '../../../src/services/api/generated/types.gen';
import type {Call} from '../call/Call';
import {formatElapsedTime} from '../call/formatElapsedTime';
import {texts} from '../i18n/texts';
import {createFlipCameraButton} from './controls';
import {bindStore, createElement, createIcon, createIconButton} from './dom';
import {showParticipantSheet} from './participantSheet';

const createParticipantsButton = (call: Call) => {
  const button = createIconButton(Users, texts.participants, () =>
    showParticipantSheet(call),
  );
  const badge = button.appendChild(
    createElement('span', 'hand', createIcon(Hand)),
  );
  bindStore(call.store, ({roster}) => {
    badge.hidden = !roster.participants.some(({handRaisedAt}) => handRaisedAt);
  });
  return button;
};

const createSubtitle = ({store}: Call, elapsedSeconds: number) => {
  const subtitle = createElement('p', 'secondary');
  const startTime = Date.now() - elapsedSeconds * 1000;
  const render = () => {
    const people = texts.people(store.getState().roster.participants.length);
    subtitle.textContent = `${people} · ${formatElapsedTime(Date.now() - startTime)}`;
  };
  bindStore(store, render);
  setInterval(render, 1000);
  return subtitle;
};

export const createCallHeader = (
  call: Call,
  {title, elapsedSeconds}: CallJoinResult,
): HTMLElement =>
  createElement(
    'header',
    'header',
    createElement(
      'div',
      'header-text',
      createElement('h1', 'ellipsis', title),
      createSubtitle(call, elapsedSeconds),
    ),
    createFlipCameraButton(call.localMedia),
    createParticipantsButton(call),
  );
