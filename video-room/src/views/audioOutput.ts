import {VolumeX} from 'lucide';

import type {Call} from '../call/Call';
import {texts} from '../i18n/texts';
import {createBanner} from './banners';
import {bindStore, createElement} from './dom';

/** Plays every remote audio track, and offers a button when the web view refuses autoplay. */
export const createAudioOutput = ({store}: Call): HTMLElement => {
  // Janus reuses a departed participant's track for the next one, so the map stays small.
  const players = new Map<MediaStreamTrack, HTMLAudioElement>();
  const playAudio = (player: HTMLAudioElement) =>
    player.play().catch(() => {
      banner.hidden = false;
    });
  const banner = createBanner(VolumeX, texts.audioPaused, {
    label: texts.playAudio,
    onClick: () => {
      banner.hidden = true;
      players.forEach(playAudio);
    },
  });
  banner.hidden = true;
  const output = createElement('div', '', banner);

  bindStore(store, ({remoteTracks}) => {
    for (const {track} of remoteTracks) {
      if (track.kind === 'audio' && !players.has(track)) {
        const player = output.appendChild(createElement('audio', ''));
        player.srcObject = new MediaStream([track]);
        players.set(track, player);
        playAudio(player);
      }
    }
  });
  return output;
};
