import { z } from 'zod';
import { nameSchema } from '../accounts/routes';
import { defineRoutes } from '../api/route';
import {
  doneSchema,
  idParams,
  idSchema,
  instantSchema,
  pageQueryFields,
  pageSchema,
  queueQueryFields,
} from '../api/shapes';
import { choice, paragraph } from '../values/text';
import { removalReasonSchema } from './listing';
import { evidenceSchema, reportedNoteSchema, REPORT_STATUSES, reportFileSchema, reportReviewSchema } from './reports';
import {
  auditEntrySchema,
  MAX_MEMBER_SEARCH_LENGTH,
  memberFileSchema,
  memberRecordSchema,
  queueCountsSchema,
  totalsSchema,
} from './staff';

export const staffRoutes = defineRoutes('admin', {
  queueCounts: {
    method: 'GET',
    path: '/admin/queues',
    access: 'admin',
    summary: 'How much is waiting in each queue, counted up to 100',
    response: queueCountsSchema,
  },
  totals: {
    method: 'GET',
    path: '/admin/totals',
    access: 'admin',
    summary: 'Totals from members to completed moves, as they were at `countedAt`',
    response: totalsSchema,
  },
  reports: {
    method: 'GET',
    path: '/admin/reports',
    access: 'admin',
    summary: 'Reports: those open oldest first, those decided newest first',
    query: z.object({ ...queueQueryFields, status: choice(REPORT_STATUSES).default('open') }),
    response: pageSchema(reportReviewSchema),
  },
  report: {
    method: 'GET',
    path: '/admin/reports/:id',
    access: 'admin',
    summary: "One report, with the reported member's home and photos",
    params: idParams,
    response: reportFileSchema,
  },
  reportEvidence: {
    method: 'GET',
    path: '/admin/reports/:id/messages',
    access: 'admin',
    summary:
      'The reported conversation, newest first, and on the first page any notes sent with a Connect. Each view is audited',
    params: idParams,
    query: z.object(pageQueryFields),
    response: pageSchema(evidenceSchema).extend({ connectNotes: z.array(reportedNoteSchema) }),
  },
  dismissReport: {
    method: 'POST',
    path: '/admin/reports/:id/dismiss',
    access: 'admin',
    summary: 'Close a report without action',
    params: idParams,
    response: reportReviewSchema,
  },
  suspendReported: {
    method: 'POST',
    path: '/admin/reports/:id/suspend',
    access: 'admin',
    summary: 'Suspend the reported member and close the report',
    params: idParams,
    response: reportReviewSchema,
  },
  members: {
    method: 'GET',
    path: '/admin/members',
    access: 'admin',
    summary: 'Members whose name or email starts with `search`, whatever its accents',
    query: z.object({ ...pageQueryFields, search: paragraph(MAX_MEMBER_SEARCH_LENGTH).default('') }),
    response: pageSchema(memberRecordSchema),
  },
  member: {
    method: 'GET',
    path: '/admin/members/:id',
    access: 'admin',
    summary: 'One member, with their home and photos',
    params: idParams,
    response: memberFileSchema,
  },
  correctMemberName: {
    method: 'PUT',
    path: '/admin/members/:id/name',
    access: 'admin',
    summary: "Correct a member's name",
    params: idParams,
    body: nameSchema,
    response: memberRecordSchema,
  },
  removeMemberPhoto: {
    method: 'POST',
    path: '/admin/members/:id/photos/:photoId/remove',
    access: 'admin',
    summary: 'Remove a photo, with a reason that the member reads. Safe to repeat',
    params: idParams.extend({ photoId: idSchema }),
    body: removalReasonSchema,
    response: doneSchema,
  },
  reinstateMember: {
    method: 'POST',
    path: '/admin/members/:id/reinstate',
    access: 'admin',
    summary: 'Lift a suspension. Safe to repeat',
    params: idParams,
    response: memberRecordSchema,
  },
  issueResetCode: {
    method: 'POST',
    path: '/admin/members/:id/reset-code',
    access: 'admin',
    summary: 'Issue a password reset code for a member who is not staff',
    params: idParams,
    response: z.object({ code: z.string(), expiresAt: instantSchema }),
  },
  auditLog: {
    method: 'GET',
    path: '/admin/audit',
    access: 'admin',
    summary: 'What staff did, newest first',
    query: z.object(pageQueryFields),
    response: pageSchema(auditEntrySchema),
  },
});
