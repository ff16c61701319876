import { DONE, safetyRoutes as safety, staffRoutes as staff } from '@movematch/domain';
import { handle } from '../../http/endpoint';
import { blockMember } from './blocking';
import { listPastConnections, partnerIn } from './connections';
import { readMemberRecord, searchMembers } from './directory';
import { readEvidence } from './evidence';
import { readListing } from './listing';
import { correctMemberName } from './names';
import { listUnreadRemovals, markRemovalRead, removeMemberPhoto } from './photoRemovals';
import { countQueues } from './queueCounts';
import { fileReport } from './reporting';
import { decideReport, listReports, readReport } from './reportQueue';
import { issueCodeFor, reinstate } from './standing';
import { readTotals } from './totals';

export const endpoints = [
  handle(safety.blockConversation, async ({ ctx, caller, params }) => {
    await blockMember(ctx, caller.id, await partnerIn(ctx, caller.id, params.id));
    return DONE;
  }),
  handle(safety.blockMember, ({ ctx, caller, params }) => blockMember(ctx, caller.id, params.id).then(() => DONE)),
  handle(safety.report, ({ ctx, caller, body }) => fileReport(ctx, caller.id, body)),
  handle(safety.pastConnections, ({ ctx, caller, query }) => listPastConnections(ctx, caller.id, query)),
  handle(safety.photoRemovals, ({ ctx, caller }) => listUnreadRemovals(ctx, caller.id)),
  handle(safety.readPhotoRemoval, ({ ctx, caller, params }) => markRemovalRead(ctx, caller.id, params.id)),

  handle(staff.totals, ({ ctx }) => readTotals(ctx)),
  handle(staff.queueCounts, ({ ctx }) => countQueues(ctx)),
  handle(staff.reports, ({ ctx, query }) => listReports(ctx, query)),
  handle(staff.report, async ({ ctx, caller, params }) => {
    const report = await readReport(ctx, params.id);
    return { ...report, ...(await readListing(ctx, caller.id, report.reportedId)) };
  }),
  handle(staff.reportEvidence, ({ ctx, caller, params, query }) => readEvidence(ctx, caller.id, params.id, query)),
  handle(staff.dismissReport, ({ ctx, caller, params }) => decideReport(ctx, caller.id, params.id, 'dismissed')),
  handle(staff.suspendReported, ({ ctx, caller, params }) => decideReport(ctx, caller.id, params.id, 'actioned')),
  handle(staff.members, ({ ctx, query }) => searchMembers(ctx, query)),
  handle(staff.member, async ({ ctx, caller, params }) => ({
    ...(await readMemberRecord(ctx, params.id)),
    ...(await readListing(ctx, caller.id, params.id)),
  })),
  handle(staff.correctMemberName, ({ ctx, caller, params, body }) =>
    correctMemberName(ctx, caller.id, params.id, body),
  ),
  handle(staff.removeMemberPhoto, ({ ctx, caller, params, body }) =>
    removeMemberPhoto(ctx, caller.id, params, body.reason).then(() => DONE),
  ),
  handle(staff.reinstateMember, ({ ctx, caller, params }) => reinstate(ctx, caller.id, params.id)),
  handle(staff.issueResetCode, ({ ctx, caller, params }) => issueCodeFor(ctx, caller.id, params.id)),
];
