import {AudioLines, Hand, Mic, MicOff} from 'lucide';

import type {RosterParticipant} from '../../../src/services/api/generated/types.gen';
import {texts} from '../i18n/texts';
import type {LocalMediaState} from '../media/LocalMedia';
import {createAvatar} from './avatar';
import {createElement, createIcon} from './dom';

type TileState = {
  videoTrack: MediaStreamTrack | null;
  isMicrophoneOn: boolean;
  isMirrored?: boolean;
  isTalking?: boolean;
  isHandRaised?: boolean;
};

export type Tile = {element: HTMLElement; update(state: TileState): void};

export const createMicrophoneIcon = (isMicrophoneOn: boolean): SVGElement =>
  isMicrophoneOn
    ? createIcon(Mic, texts.microphoneOn)
    : createIcon(MicOff, texts.microphoneOff);

export const getOwnTileState = (media: LocalMediaState): TileState => ({
  videoTrack: media.videoTrack,
  isMicrophoneOn: media.audioTrack !== null,
  isMirrored: media.facingMode === 'user',
});

export const createTile = (
  user: RosterParticipant['user'],
  name: string,
): Tile => {
  const video = createElement('video', '');
  Object.assign(video, {autoplay: true, muted: true, playsInline: true});
  const status = createElement('span', 'tile-status');
  const hand = createElement(
    'span',
    'hand',
    createIcon(Hand, texts.handRaised),
  );
  const element = createElement(
    'li',
    'tile',
    createAvatar(user),
    video,
    hand,
    createElement(
      'p',
      'name-pill',
      status,
      createElement('span', 'ellipsis', name),
    ),
  );
  element.ariaLabel = name;
  let attachedTrack: MediaStreamTrack | null = null;

  const update = (state: TileState) => {
    if (state.videoTrack !== attachedTrack) {
      attachedTrack = state.videoTrack;
      video.srcObject = attachedTrack && new MediaStream([attachedTrack]);
    }
    video.hidden = attachedTrack === null;
    video.classList.toggle('mirrored', !!state.isMirrored);
    hand.hidden = !state.isHandRaised;
    element.classList.toggle('talking', !!state.isTalking);
    status.replaceChildren(
      state.isTalking
        ? createIcon(AudioLines, texts.talking)
        : createMicrophoneIcon(state.isMicrophoneOn),
    );
  };
  return {element, update};
};
