import { z } from 'zod';
import { defineRoutes } from '../api/route';
import { idParams, idSchema, queueQueryFields, pageSchema } from '../api/shapes';
import { choice } from '../values/text';
import { dataExportSchema } from './dataExport';
import { DELETION_STATUSES, deletionSchema, queuedDeletionSchema } from './deletion';

export const privacyRoutes = defineRoutes('privacy', {
  requestDeletion: {
    method: 'POST',
    path: '/me/deletion',
    access: 'account',
    summary: 'Close the account now and schedule the purge. It cannot be undone',
    query: z.object({ id: idSchema.optional() }),
    response: deletionSchema,
  },
  deletionReceipt: {
    method: 'GET',
    path: '/deletions/:id',
    access: 'public',
    summary: 'The dates of a deletion, by the random id that was sent with it. It names nobody',
    params: idParams,
    response: deletionSchema,
  },
  exportData: {
    method: 'GET',
    path: '/me/export',
    access: 'account',
    summary: 'Everything held about the member',
    response: dataExportSchema,
  },
});

export const privacyStaffRoutes = defineRoutes('admin', {
  deletions: {
    method: 'GET',
    path: '/admin/deletions',
    access: 'admin',
    summary: 'Deletion requests: those waiting soonest first, receipts newest first',
    query: z.object({ ...queueQueryFields, status: choice(DELETION_STATUSES).default('waiting') }),
    response: pageSchema(queuedDeletionSchema),
  },
  purgeNow: {
    method: 'POST',
    path: '/admin/deletions/:id/purge',
    access: 'admin',
    summary: 'Purge ahead of the due date. Audited, and safe to repeat',
    params: idParams,
    response: deletionSchema,
  },
});
