import {
  Mic,
  MicOff,
  SwitchCamera,
  Video,
  VideoOff,
  type IconNode,
} from 'lucide';

import {texts} from '../i18n/texts';
import type {LocalMedia} from '../media/LocalMedia';
import {
  bindStore,
  createButton,
  createElement,
  createIcon,
  createIconButton,
} from './dom';

export const createControl = (
  icon: IconNode,
  label: string,
  onClick: () => void,
): HTMLButtonElement =>
  createButton(
    'control',
    onClick,
    createIcon(icon),
    createElement('span', 'ellipsis', label),
  );

const setToggleState = (button: HTMLElement, isOn: boolean, icon: IconNode) => {
  button.ariaPressed = String(isOn);
  button.firstChild?.replaceWith(createIcon(icon));
};

/** The caller sets `disabled`, which in a call also depends on an admin's mute. */
export const createMicrophoneControl = (media: LocalMedia) => {
  const button = createControl(Mic, texts.microphone, () =>
    media.setMicrophoneOn(!media.store.getState().audioTrack),
  );
  bindStore(media.store, ({audioTrack}) =>
    setToggleState(button, !!audioTrack, audioTrack ? Mic : MicOff),
  );
  return button;
};

export const createCameraControl = (media: LocalMedia) => {
  const button = createControl(Video, texts.camera, () =>
    media.setCameraOn(!media.store.getState().videoTrack),
  );
  button.disabled = !media.store.getState().hasCamera;
  bindStore(media.store, ({videoTrack}) =>
    setToggleState(button, !!videoTrack, videoTrack ? Video : VideoOff),
  );
  return button;
};

export const createFlipCameraButton = (media: LocalMedia) => {
  const button = createIconButton(SwitchCamera, texts.flipCamera, () =>
    media.flipCamera(),
  );
  bindStore(media.store, ({videoTrack}) => {
    button.hidden = !videoTrack;
  });
  return button;
};
