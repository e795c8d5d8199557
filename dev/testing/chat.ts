import {fireEvent, screen} from '@testing-library/react-native';

import type {Message} from '../../src/services/api/generated/types.gen';
import {getClubChannel} from '../../src/services/chat/channels';
import {buildMessage} from '../api/fixtures/chat';
import {buildClub, buildMembership} from '../api/fixtures/clubs';
import type {FakeServices} from './createFakeServices';
import {pressButton} from './interactions';
import {api, renderApp, waitForSocket} from './renderApp';

export const CHAT_CLUB = buildClub({membership: buildMembership()});

export const CLUB_CHANNEL = getClubChannel(CHAT_CLUB);
export const CLUB_CHAT_LINK = `clubs/${CHAT_CLUB.id}?tab=chat`;

/** Appends a message to the club's chat on the stand-in server. */
export const storeMessage = (overrides: Partial<Message> = {}): Message => {
  const sequence = api.records.messages.length + 1;
  const message = buildMessage({channel: CLUB_CHANNEL, sequence, ...overrides});
  api.records.messages.push(message);
  return message;
};

export const announceChange = ({channel, id: messageId}: Message): void =>
  api.emit('message:changed', {channel, messageId, affectsUnreadCount: true});

export const findMessageInput = () => screen.findByLabelText('Write a message');

export const renderClubChat = async (): Promise<FakeServices> => {
  api.records.clubs.push(CHAT_CLUB);
  const services = await renderApp({link: CLUB_CHAT_LINK});
  await findMessageInput();
  await waitForSocket();
  return services;
};

export const sendText = async (text: string): Promise<void> => {
  fireEvent.changeText(await findMessageInput(), text);
  await pressButton('Send');
};

export const openMessageMenu = async (text: string): Promise<void> =>
  fireEvent(await screen.findByText(text), 'longPress');
