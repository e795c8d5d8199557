import type {Page} from '@playwright/test';

import type {
  CallJoinResult,
  CallLobby,
  RosterParticipant,
  UserSummary,
} from '../../../src/services/api/generated/types.gen';
import {API_URL} from '../../support/stack';
import {lengthenText} from './longestText';

export type RoomScript = {
  participantCount?: number;
  ownState?: Partial<RosterParticipant>;
  hasBlockedUser?: boolean;
  hasLongestText?: boolean;
  isUnavailable?: boolean;
};

const TITLE = 'Ocak buluşması';
const NAMES = [
  'Elif Aydın',
  'Mert Kaya',
  'Zeynep Er',
  'Deniz Ak',
  'İrem Şahin',
  'Barış Öz',
  'Ayşe Demir',
];
const ENGINE_HANDSHAKE = {
  sid: 'engine',
  upgrades: [],
  pingInterval: 600_000,
  pingTimeout: 600_000,
};

const buildUser = (index: number): UserSummary => ({
  id: `user-${index}`,
  handle: `user_${index}`,
  displayName: NAMES[index] ?? '',
  avatarKey: null,
  avatarUrl: null,
  isDeleted: false,
});

const buildParticipant = (index: number): RosterParticipant => ({
  user: buildUser(index),
  feedId: `feed-${index}`,
  role: index < 2 ? 'admin' : 'member',
  isMicrophoneOn: index < 2,
  isCameraOn: false,
  isMuted: index === 4,
  handRaisedAt: index === 3 ? '2027-01-14T18:00:00Z' : null,
});

const buildAcknowledgements = (script: RoomScript): Record<string, object> => {
  const {participantCount = 6, ownState, hasBlockedUser} = script;
  const participants = Array.from({length: participantCount}, (_, index) => ({
    ...buildParticipant(index),
    ...(index === 0 && ownState),
  }));
  const lobby: CallLobby = {
    title: TITLE,
    user: buildUser(0),
    participantCount: participantCount - 1,
    blockedUserNames: hasBlockedUser ? [buildUser(5).displayName] : [],
  };
  const joinResult: CallJoinResult = {
    title: TITLE,
    userId: 'user-0',
    elapsedSeconds: 724,
    roster: {version: 1, participants},
    blockedUserIds: hasBlockedUser ? ['user-5'] : [],
    iceServers: [],
  };
  return {
    'call:preview': script.isUnavailable
      ? {error: {code: 'video_unavailable'}}
      : {data: lobby},
    'call:join': {data: joinResult},
    'call:heartbeat': {data: joinResult.roster},
  };
};

/** Answers the room's ticket and signaling, so that a full room needs no Janus and no media. */
export const scriptVideoRoom = async (page: Page, script: RoomScript) => {
  const acknowledgements = buildAcknowledgements(script);
  const replacer = script.hasLongestText ? lengthenText : undefined;
  const roomUrl = `${API_URL}/video-rooms/${crypto.randomUUID()}`;
  await page.route('**/video-tickets', route =>
    route.fulfill({json: {roomUrl, ticket: 'ticket'}}),
  );
  await page.addInitScript(
    'RTCPeerConnection.prototype.createOffer = () => new Promise(() => {})',
  );
  await page.routeWebSocket(/socket\.io/, socket => {
    const sendPacket = (prefix: string, data: unknown) =>
      socket.send(prefix + JSON.stringify(data, replacer));
    sendPacket('0', ENGINE_HANDSHAKE);
    socket.onMessage(message => {
      const [, id, name = ''] =
        String(message).match(/^42\/video,(\d+)\["([^"]+)"/) ?? [];
      if (id) {
        sendPacket(`43/video,${id}`, [acknowledgements[name] ?? {data: null}]);
        sendPacket('42/video,', [
          'media:speaker',
          {feedId: 'feed-1', isTalking: true},
        ]);
      } else if (String(message).startsWith('40/video')) {
        sendPacket('40/video,', {sid: 'socket'});
      }
    });
  });
};
