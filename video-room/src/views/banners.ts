import {Headphones, VideoOff, type IconNode} from 'lucide';

import {postToApp} from '../hostApp';
import {texts} from '../i18n/texts';
import type {LocalMedia} from '../media/LocalMedia';
import {
  bindStore,
  createButton,
  createElement,
  createIcon,
  type Child,
} from './dom';

export const createBanner = (
  icon: IconNode,
  message: Child,
  action?: {label: string; onClick: () => void},
): HTMLElement => {
  const banner = createElement(
    'div',
    'banner',
    createIcon(icon),
    createElement('p', '', message),
    !!action && createButton('', action.onClick, action.label),
  );
  banner.role = 'alert';
  return banner;
};

/** Says which device is missing and leads to the system settings. */
export const createPermissionBanners = (
  media: LocalMedia,
  listenOnlyMessage: string,
): HTMLElement[] => {
  const action = {
    label: texts.openSettings,
    onClick: () => postToApp({type: 'settingsRequested'}),
  };
  const listenOnly = createBanner(Headphones, listenOnlyMessage, action);
  const noCamera = createBanner(VideoOff, texts.cameraUnavailable, action);
  bindStore(media.store, ({hasMicrophone, hasCamera}) => {
    listenOnly.hidden = hasMicrophone;
    noCamera.hidden = hasCamera || !hasMicrophone;
  });
  return [listenOnly, noCamera];
};
