import { privacyRoutes, privacyStaffRoutes } from '@movematch/domain';
import { handle } from '../../http/endpoint';
import { exportData } from './dataExport';
import { purgeNow } from './purge';
import { listDeletions, toDeletion } from './queue';
import { readReceipt, requestDeletion } from './request';

export const endpoints = [
  handle(privacyRoutes.requestDeletion, ({ ctx, caller, query }) =>
    requestDeletion(ctx, caller.id, query.id).then(toDeletion),
  ),
  handle(privacyRoutes.deletionReceipt, ({ ctx, params }) => readReceipt(ctx, params.id).then(toDeletion)),
  handle(privacyRoutes.exportData, async ({ ctx, caller, reply }) => {
    const json = await exportData(ctx, caller.id);
    reply.type('application/json; charset=utf-8');
    return json;
  }),
  handle(privacyStaffRoutes.deletions, ({ ctx, query }) => listDeletions(ctx, query)),
  handle(privacyStaffRoutes.purgeNow, ({ ctx, caller, params }) =>
    purgeNow(ctx, caller.id, params.id).then(toDeletion),
  ),
];
