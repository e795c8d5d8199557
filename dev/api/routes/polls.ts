import {buildPoll} from '../fixtures/polls';
import {findRecord} from '../responses';
import type {Routes} from '../types';

export const pollsRoutes: Routes = {
  createPoll: ({path}) => buildPoll(path),
  nominatePollOption: ({path, records}) =>
    findRecord(records.polls, path.pollId),
  setPollVotes: ({path, records}) => findRecord(records.polls, path.pollId),
  closePoll: ({path, records}) =>
    Object.assign(findRecord(records.polls, path.pollId), {isClosed: true}),
  breakPollTie: ({path, body, records}) =>
    Object.assign(findRecord(records.polls, path.pollId), {
      winnerOptionId: body.optionId,
      tiedOptionIds: [],
    }),
};
