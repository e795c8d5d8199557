import type {RosterParticipant} from '../../../src/services/api/generated/types.gen';
import {
  applyRoster,
  applySpeakerChange,
  canModerate,
  isTalking,
  selectSubscription,
  selectVisibleParticipants,
  sortByRaisedHand,
  type CallState,
} from './callState';

const buildParticipant = (
  index: number,
  overrides: Partial<RosterParticipant> = {},
): RosterParticipant => ({
  user: {
    id: `user-${index}`,
    handle: `user_${index}`,
    displayName: `User ${index}`,
    avatarKey: null,
    avatarUrl: null,
    isDeleted: false,
  },
  feedId: `feed-${index}`,
  role: 'member',
  isMicrophoneOn: true,
  isCameraOn: true,
  isMuted: false,
  handRaisedAt: null,
  ...overrides,
});

const buildParticipants = (count: number) =>
  Array.from({length: count}, (_, index) => buildParticipant(index));

const buildState = (participants: RosterParticipant[]): CallState => ({
  ownUserId: 'user-0',
  roster: {version: 5, participants},
  remoteTracks: [],
  talkingFeedIds: [],
  recentSpeakerFeedIds: [],
});

const getVisibleFeedIds = (state: CallState) =>
  selectVisibleParticipants(state).map(({feedId}) => feedId);

it('shows five other participants in a room of 40', () => {
  const state = buildState(buildParticipants(40));

  expect(getVisibleFeedIds(state)).toEqual([
    'feed-1',
    'feed-2',
    'feed-3',
    'feed-4',
    'feed-5',
  ]);
});

it('keeps showing a speaker who has stopped talking', () => {
  const state = buildState(buildParticipants(40));

  const talking = applySpeakerChange(state, {
    feedId: 'feed-39',
    isTalking: true,
  });
  const silent = applySpeakerChange(talking, {
    feedId: 'feed-39',
    isTalking: false,
  });

  expect(getVisibleFeedIds(silent)).toContain('feed-39');
});

it('replaces the least recent speaker when a sixth one talks', () => {
  const state = {
    ...buildState(buildParticipants(40)),
    recentSpeakerFeedIds: [
      'feed-14',
      'feed-13',
      'feed-12',
      'feed-11',
      'feed-10',
    ],
  };

  const next = applySpeakerChange(state, {feedId: 'feed-20', isTalking: true});

  expect(getVisibleFeedIds(next)).toEqual([
    'feed-11',
    'feed-12',
    'feed-13',
    'feed-14',
    'feed-20',
  ]);
});

it('stops counting a participant as talking when their microphone turns off', () => {
  const state = {
    ...buildState(buildParticipants(2)),
    talkingFeedIds: ['feed-1'],
  };

  expect(isTalking(state, buildParticipant(1, {isMicrophoneOn: false}))).toBe(
    false,
  );
});

it('subscribes only to cameras that are on', () => {
  const state = buildState([
    ...buildParticipants(2),
    buildParticipant(2, {isCameraOn: false}),
  ]);

  expect(selectSubscription(state).videoFeedIds).toEqual(['feed-1']);
});

it.each([
  [2, 'high'],
  [3, 'low'],
])('with %i participants selects the %s layer', (count, expectedQuality) => {
  const state = buildState(buildParticipants(count));

  expect(selectSubscription(state).quality).toBe(expectedQuality);
});

it('ignores a roster that is older than the current one', () => {
  const state = buildState(buildParticipants(2));

  expect(applyRoster(state, {version: 4, participants: []})).toBe(state);
});

it('lists raised hands first, the earliest on top', () => {
  const participants = [
    buildParticipant(0),
    buildParticipant(1, {handRaisedAt: '2027-01-14T18:05:00Z'}),
    buildParticipant(2, {handRaisedAt: '2027-01-14T18:01:00Z'}),
  ];

  const feedIds = sortByRaisedHand(participants).map(({feedId}) => feedId);

  expect(feedIds).toEqual(['feed-2', 'feed-1', 'feed-0']);
});

it.each([
  ['admin', 'member', true],
  ['owner', 'admin', true],
  ['admin', 'owner', false],
  ['member', 'member', false],
] as const)('offers a %s moderation of a %s: %s', (ownRole, role, expected) => {
  const state = buildState([buildParticipant(0, {role: ownRole})]);

  expect(canModerate(state, buildParticipant(1, {role}))).toBe(expected);
});
