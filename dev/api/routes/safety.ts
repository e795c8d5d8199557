import {buildReport} from '../fixtures/moderation';
import {findRecord, toPage} from '../responses';
import type {Routes} from '../types';

export const safetyRoutes: Routes = {
  listBlockedUsers: ({records}) => toPage(records.blockedUsers),
  blockUser: () => undefined,
  unblockUser: ({path, records}) => {
    records.blockedUsers = records.blockedUsers.filter(
      ({id}) => id !== path.userId,
    );
  },
  createReport: ({body}) => buildReport(body),
  getFlaggedTerms: ({records}) => ({terms: records.flaggedTerms}),
  listOwnSanctions: ({records}) => toPage(records.ownSanctions),
  appealSanction: ({path, body, records}) => {
    const sanction = findRecord(records.ownSanctions, path.sanctionId);
    sanction.appealState = 'open';
    sanction.appealText = body.text;
  },
};
