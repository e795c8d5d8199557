import type {RosterParticipant} from '../../../src/services/api/generated/types.gen';
import type {Call} from '../call/Call';
import {
  getOwnParticipant,
  isTalking,
  selectVisibleParticipants,
  type CallState,
} from '../call/callState';
import {texts} from '../i18n/texts';
import {bindStore, createElement} from './dom';
import {createTile, getOwnTileState, type Tile} from './tile';

const getRemoteTileState = (
  {remoteTracks}: CallState,
  participant: RosterParticipant,
) => {
  const video = remoteTracks.find(
    ({feedId, track}) =>
      feedId === participant.feedId && track.kind === 'video',
  );
  return {
    videoTrack: participant.isCameraOn && video ? video.track : null,
    isMicrophoneOn: participant.isMicrophoneOn,
  };
};

/** Tiles are kept between renders, because a recreated video element flickers. */
export const createTileGrid = ({store, localMedia}: Call): HTMLElement => {
  const grid = createElement('ul', 'tile-grid');
  const tilesByUserId = new Map<string, Tile>();

  const renderTile = (participant: RosterParticipant, index: number) => {
    const state = store.getState();
    const {user} = participant;
    const isOwn = user.id === state.ownUserId;
    const tile =
      tilesByUserId.get(user.id) ??
      createTile(user, isOwn ? texts.you : user.displayName);
    tilesByUserId.set(user.id, tile);
    if (grid.children.item(index) !== tile.element) {
      grid.insertBefore(tile.element, grid.children.item(index));
    }
    tile.update({
      ...(isOwn
        ? getOwnTileState(localMedia.store.getState())
        : getRemoteTileState(state, participant)),
      isTalking: isTalking(state, participant),
      isHandRaised: participant.handRaisedAt !== null,
    });
  };

  const render = () => {
    const state = store.getState();
    const participants = selectVisibleParticipants(state).concat(
      getOwnParticipant(state) ?? [],
    );
    for (const [userId, tile] of tilesByUserId) {
      if (!participants.some(({user}) => user.id === userId)) {
        tile.element.remove();
        tilesByUserId.delete(userId);
      }
    }
    participants.forEach(renderTile);
    grid.classList.toggle('two-columns', participants.length > 2);
  };

  bindStore(store, render);
  localMedia.store.subscribe(render);
  return grid;
};
