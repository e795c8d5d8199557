import {PhoneOff, Unlink, VideoOff, WifiOff, type IconNode} from 'lucide';

import {ApiError, NETWORK_ERROR_CODE} from '../../../src/services/api/ApiError';
import {postToApp} from '../hostApp';
import {texts} from '../i18n/texts';
import {createButton, createElement, createIcon, showView} from './dom';

const createCloseButton = () =>
  createButton('button', () => postToApp({type: 'left'}), texts.close);

export const showProgressView = (step: 'connecting' | 'reconnecting'): void => {
  const message = createElement('p', 'status-message', texts[step]);
  message.role = 'status';
  showView(
    'status',
    createElement('div', 'spinner'),
    message,
    createCloseButton(),
  );
};

const createActions = () =>
  createElement(
    'div',
    'status-actions',
    createButton(
      'button primary',
      () => postToApp({type: 'ticketRequested'}),
      texts.retry,
    ),
    createCloseButton(),
  );

const showStatusView = (icon: IconNode, title: string, message: string) => {
  const isEmbedded = !!window.ReactNativeWebView || window.parent !== window;
  const text = createElement(
    'div',
    '',
    createElement('h1', '', title),
    createElement('p', 'status-message', message),
  );
  text.role = 'alert';
  showView(
    'status',
    createElement('div', 'status-icon', createIcon(icon)),
    text,
    isEmbedded && createActions(),
  );
};

/** Explains a technical failure. A refusal by the server goes to the app, which has its text. */
export const showFailureView = (error: unknown): void => {
  if (
    !(error instanceof ApiError) ||
    [NETWORK_ERROR_CODE, 'media_unreachable'].includes(error.code)
  ) {
    console.error(error);
    showStatusView(WifiOff, texts.unreachableTitle, texts.unreachableMessage);
  } else if (error.code === 'video_unavailable') {
    showStatusView(VideoOff, texts.unavailableTitle, texts.unavailableMessage);
  } else if (error.code === 'video_ticket_invalid') {
    showStatusView(
      Unlink,
      texts.invalidTicketTitle,
      texts.invalidTicketMessage,
    );
  } else {
    const {code, message, suspendedUntil} = error;
    showStatusView(PhoneOff, texts.closedTitle, texts.closedMessage);
    postToApp({type: 'refused', error: {code, message, suspendedUntil}});
  }
};
