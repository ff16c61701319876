import { DONE, safetyRoutes as safety, staffRoutes as staff } from '@movematch/domain';
import { handle } from '../../http/endpoint';
import { blockMember } from './blocking';
import { listPastConnections, partnerIn } from './connections';
import { readMemberRecord, searchMembers } from './directory';
import { readEvidence } from './evidence';
import { countQueues } from './queueCounts';
import { fileReport } from './reporting';
import { decideReport, listReports, readReport } from './reportQueue';
import { issueCodeFor, reinstate } from './standing';

export const endpoints = [
  handle(safety.blockConversation, async ({ ctx, caller, params }) => {
    await blockMember(ctx, caller.id, await partnerIn(ctx, caller.id, params.id));
    return DONE;
  }),
  handle(safety.blockMember, ({ ctx, caller, params }) => blockMember(ctx, caller.id, params.id).then(() => DONE)),
  handle(safety.report, ({ ctx, caller, body }) => fileReport(ctx, caller.id, body)),
  handle(safety.pastConnections, ({ ctx, caller, query }) => listPastConnections(ctx, caller.id, query)),

  handle(staff.queueCounts, ({ ctx }) => countQueues(ctx)),
  handle(staff.reports, ({ ctx, query }) => listReports(ctx, query)),
  handle(staff.report, ({ ctx, params }) => readReport(ctx, params.id)),
  handle(staff.reportEvidence, ({ ctx, caller, params, query }) => readEvidence(ctx, caller.id, params.id, query)),
  handle(staff.dismissReport, ({ ctx, caller, params }) => decideReport(ctx, caller.id, params.id, 'dismissed')),
  handle(staff.suspendReported, ({ ctx, caller, params }) => decideReport(ctx, caller.id, params.id, 'actioned')),
  handle(staff.members, ({ ctx, query }) => searchMembers(ctx, query)),
  handle(staff.member, ({ ctx, params }) => readMemberRecord(ctx, params.id)),
  handle(staff.reinstateMember, ({ ctx, caller, params }) => reinstate(ctx, caller.id, params.id)),
  handle(staff.issueResetCode, ({ ctx, caller, params }) => issueCodeFor(ctx, caller.id, params.id)),
];
