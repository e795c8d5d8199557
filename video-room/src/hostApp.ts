import {DEFAULT_LANGUAGE, LANGUAGES} from '../../src/i18n/languages';
import type {
  PageMessage,
  PageOptions,
} from '../../src/services/videoRoomProtocol';

declare global {
  interface Window {
    ReactNativeWebView?: {postMessage(data: string): void};
  }
}

/** Reads the options that the app put in the URL fragment, then removes them from the URL. */
export const consumePageOptions = (): PageOptions => {
  const parameters = new URLSearchParams(window.location.hash.slice(1));
  const isSet = (name: keyof PageOptions) => parameters.get(name) === 'true';
  window.history.replaceState(null, '', window.location.pathname);
  return {
    ticket: parameters.get('ticket') ?? '',
    language:
      LANGUAGES.find(language => language === parameters.get('language')) ??
      DEFAULT_LANGUAGE,
    canUseMicrophone: isSet('canUseMicrophone'),
    canUseCamera: isSet('canUseCamera'),
    isMicrophoneOn: isSet('isMicrophoneOn'),
    isCameraOn: isSet('isCameraOn'),
    isRejoin: isSet('isRejoin'),
  };
};

/** Sends `message` to the app that embeds the page. No message holds a secret. */
export const postToApp = (message: PageMessage): void => {
  const data = JSON.stringify(message);
  if (window.ReactNativeWebView) {
    window.ReactNativeWebView.postMessage(data);
  } else {
    window.parent.postMessage(data, '*');
  }
};
