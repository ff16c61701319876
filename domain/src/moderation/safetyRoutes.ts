import { z } from 'zod';
import { defineRoutes } from '../api/route';
import { doneSchema, idParams, pageQueryFields, pageSchema } from '../api/shapes';
import { photoRemovalSchema } from './listing';
import { newReportSchema, pastConnectionSchema, reportSchema } from './reports';

export const safetyRoutes = defineRoutes('safety', {
  blockConversation: {
    method: 'POST',
    path: '/conversations/:id/block',
    access: 'verified',
    summary: 'Block the other member of a conversation. Safe to repeat',
    params: idParams,
    response: doneSchema,
  },
  blockMember: {
    method: 'POST',
    path: '/members/:id/block',
    access: 'verified',
    summary: 'Block a member, connected or not. Safe to repeat',
    params: idParams,
    response: doneSchema,
  },
  report: {
    method: 'POST',
    path: '/reports',
    access: 'verified',
    summary: 'Report a member to staff, also after a block. Either id is enough',
    body: newReportSchema,
    response: reportSchema,
  },
  pastConnections: {
    method: 'GET',
    path: '/me/past-connections',
    access: 'member',
    summary: 'Everyone I have connected with who can still be reported, newest first',
    query: z.object(pageQueryFields),
    response: pageSchema(pastConnectionSchema),
  },
  photoRemovals: {
    method: 'GET',
    path: '/me/photo-removals',
    access: 'account',
    summary: 'Why staff removed photos of mine, until I have read it',
    response: pageSchema(photoRemovalSchema),
  },
  readPhotoRemoval: {
    method: 'POST',
    path: '/me/photo-removals/:id/read',
    access: 'account',
    summary: 'Mark one as read, and list the rest. Safe to repeat',
    params: idParams,
    response: pageSchema(photoRemovalSchema),
  },
});
