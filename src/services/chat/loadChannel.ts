import type {Socket} from 'socket.io-client';

import {limits} from '../api/generated/limits.gen';
import type {Channel} from '../api/generated/types.gen';
import {emitWithAck} from '../socket/socket';
import {addOlderMessages, getFirstSequence} from './channelUpdates';

/** Returns `channel` with its history read back to `firstSequence`. */
export const extendHistory = async (
  socket: Socket,
  channel: Channel,
  firstSequence: number,
): Promise<Channel> => {
  const beforeSequence = getFirstSequence(channel);
  if (!channel.hasOlder || beforeSequence <= firstSequence) {
    return channel;
  }
  const page = await emitWithAck(socket, 'message:history', {
    channel: channel.channel,
    beforeSequence,
    limit: Math.min(
      beforeSequence - firstSequence,
      limits.MessageHistoryRequest.limit.maximum,
    ),
  });
  return extendHistory(socket, addOlderMessages(channel, page), firstSequence);
};

/**
 * Joins the channel. Reading back to the first message on screen repairs every
 * message, deletion and reaction that was missed.
 */
export const loadChannel = async (
  socket: Socket,
  name: string,
  firstSequence = Infinity,
): Promise<Channel> => {
  const channel = await emitWithAck(socket, 'channel:join', {channel: name});
  return extendHistory(socket, channel, firstSequence);
};
