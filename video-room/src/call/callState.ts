import type {
  CallRoster,
  SubscribeMediaRequest,
  RosterParticipant,
  SpeakerChange,
} from '../../../src/services/api/generated/types.gen';
import type {RemoteTrack} from '../media/Subscriber';

/** With the user's own tile, the grid holds six. */
const MAX_REMOTE_TILES = 5;

export type CallState = {
  ownUserId: string;
  roster: CallRoster;
  remoteTracks: RemoteTrack[];
  talkingFeedIds: string[];
  /** Everyone who has spoken, the most recent first. */
  recentSpeakerFeedIds: string[];
};

export const getOwnParticipant = ({
  roster,
  ownUserId,
}: CallState): RosterParticipant | undefined =>
  roster.participants.find(({user}) => user.id === ownUserId);

/** Rosters from different server processes can arrive out of order. */
export const applyRoster = (state: CallState, roster: CallRoster): CallState =>
  roster.version > state.roster.version ? {...state, roster} : state;

export const applySpeakerChange = (
  state: CallState,
  change: SpeakerChange,
): CallState => {
  const {feedId} = change;
  const isOtherFeed = (id: string) => id !== feedId;
  const talkingFeedIds = state.talkingFeedIds.filter(isOtherFeed);
  if (!change.isTalking) {
    return {...state, talkingFeedIds};
  }
  return {
    ...state,
    talkingFeedIds: [feedId, ...talkingFeedIds],
    recentSpeakerFeedIds: [
      feedId,
      ...state.recentSpeakerFeedIds.filter(isOtherFeed),
    ],
  };
};

/** Janus never reports that a released microphone stopped, since it then gets no packets. */
export const isTalking = (
  state: CallState,
  participant: RosterParticipant,
): boolean =>
  participant.isMicrophoneOn &&
  state.talkingFeedIds.includes(participant.feedId);

const getRank = (state: CallState, participant: RosterParticipant): number => {
  const {recentSpeakerFeedIds} = state;
  if (isTalking(state, participant)) {
    return -1;
  }
  if (recentSpeakerFeedIds.includes(participant.feedId)) {
    return recentSpeakerFeedIds.indexOf(participant.feedId);
  }
  return recentSpeakerFeedIds.length + (participant.isCameraOn ? 0 : 1);
};

/**
 * Chooses current speakers, then recent ones, then those with a camera on. The result is in
 * joining order, so that tiles do not move whenever the speaker changes.
 */
export const selectVisibleParticipants = (
  state: CallState,
): RosterParticipant[] => {
  const others = state.roster.participants.filter(
    ({user}) => user.id !== state.ownUserId,
  );
  const selected = [...others]
    .sort((left, right) => getRank(state, left) - getRank(state, right))
    .slice(0, MAX_REMOTE_TILES);
  return others.filter(participant => selected.includes(participant));
};

/** Janus does not adapt to a subscriber's bandwidth, so small tiles ask for the low layer. */
export const selectSubscription = (state: CallState): SubscribeMediaRequest => {
  const visibleParticipants = selectVisibleParticipants(state);
  return {
    videoFeedIds: visibleParticipants
      .filter(({isCameraOn}) => isCameraOn)
      .map(({feedId}) => feedId),
    quality: visibleParticipants.length > 1 ? 'low' : 'high',
  };
};

/** Raised hands come first, in the order in which they were raised. */
export const sortByRaisedHand = (
  participants: RosterParticipant[],
): RosterParticipant[] => {
  const getSortKey = ({handRaisedAt}: RosterParticipant) =>
    handRaisedAt ? Date.parse(handRaisedAt) : Number.MAX_SAFE_INTEGER;
  return [...participants].sort(
    (left, right) => getSortKey(left) - getSortKey(right),
  );
};

/** Decides whether to offer the actions; the server authorizes each one. */
export const canModerate = (
  state: CallState,
  target: RosterParticipant,
): boolean => {
  const isAdmin = (getOwnParticipant(state)?.role ?? 'member') !== 'member';
  const isOwn = target.user.id === state.ownUserId;
  return isAdmin && target.role !== 'owner' && (!isOwn || target.isMuted);
};
