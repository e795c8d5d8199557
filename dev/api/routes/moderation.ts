import {findRecord, toPage} from '../responses';
import type {Routes} from '../types';

const isOpen = ({state}: {state: string}) => state === 'open';
const isAppealed = ({appealState}: {appealState: string | null}) =>
  appealState === 'open';

export const moderationRoutes: Routes = {
  countModerationQueue: ({records}) => ({
    groupCount: records.reportGroups.filter(isOpen).length,
    appealCount: records.sanctions.filter(isAppealed).length,
  }),
  listReportGroups: ({records}) => toPage(records.reportGroups.filter(isOpen)),
  getReportGroup: ({path, records}) =>
    findRecord(records.reportGroups, path.groupId),
  listGroupReports: ({records}) => toPage(records.groupReports),
  decideReportGroup: ({path, body, records}) => {
    const group = findRecord(records.reportGroups, path.groupId);
    group.state = body.decision === 'dismiss' ? 'dismissed' : 'actioned';
    group.decision = body.decision;
    return {sanctionIds: records.sanctions.map(({id}) => id)};
  },
  listUserSanctions: ({records}) => toPage(records.sanctions),
  listAppeals: ({records}) => toPage(records.sanctions.filter(isAppealed)),
  reverseSanction: () => undefined,
  rejectAppeal: ({path, records}) => {
    findRecord(records.sanctions, path.sanctionId).appealState = 'rejected';
  },
  listAuditEntries: ({records}) => toPage(records.auditEntries),
  addFlaggedTerm: ({body, records}) => {
    records.flaggedTerms.push(body.term);
  },
  deleteFlaggedTerm: ({query, records}) => {
    records.flaggedTerms = records.flaggedTerms.filter(
      term => term !== query.term,
    );
  },
};
