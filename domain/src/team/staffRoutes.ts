import { z } from 'zod';
import { userSchema } from '../accounts/user';
import { defineRoutes } from '../api/route';
import { doneSchema, idParams, queueQueryFields, pageSchema } from '../api/shapes';
import { QUEUE_COUNT_CAP } from '../moderation/staff';
import { choice } from '../values/text';
import { contactSchema } from './contacts';
import { moveOutlineSchema, offerOutlineSchema } from './move';
import { REQUEST_KINDS, REQUEST_STATUSES, staffChangeSchema, teamRequestSchema } from './requests';

const queuedRequestSchema = teamRequestSchema.extend({
  member: userSchema.pick({
    id: true,
    firstName: true,
    lastInitial: true,
    email: true,
    status: true,
    verificationStatus: true,
  }),
  move: moveOutlineSchema.nullable(),
  acceptedOffers: z.array(offerOutlineSchema),
});
export type QueuedRequest = z.infer<typeof queuedRequestSchema>;

const requestCountsSchema = z.record(z.enum(REQUEST_STATUSES), z.number());
export type RequestCounts = z.infer<typeof requestCountsSchema>;

const suggestedContactSchema = contactSchema.extend({ id: z.string() });
export type SuggestedContact = z.infer<typeof suggestedContactSchema>;

const requestFileSchema = queuedRequestSchema.extend({
  /** Contacts that staff assigned earlier, less any whom this member passed over. */
  suggestions: z.array(suggestedContactSchema),
});
export type RequestFile = z.infer<typeof requestFileSchema>;

export const teamStaffRoutes = defineRoutes('admin', {
  teamRequests: {
    method: 'GET',
    path: '/admin/team-requests',
    access: 'admin',
    summary: `Requests, oldest first, with counts by status up to ${QUEUE_COUNT_CAP}. Without a status, all open ones`,
    query: z.object({
      ...queueQueryFields,
      status: choice(REQUEST_STATUSES).optional(),
      kind: choice(REQUEST_KINDS).optional(),
    }),
    response: pageSchema(queuedRequestSchema).extend({ counts: requestCountsSchema }),
  },
  teamRequest: {
    method: 'GET',
    path: '/admin/team-requests/:id',
    access: 'admin',
    summary: 'One request, with contacts to suggest',
    params: idParams,
    response: requestFileSchema,
  },
  changeTeamRequest: {
    method: 'PUT',
    path: '/admin/team-requests/:id',
    access: 'admin',
    summary: 'Assign a contact or change the status, unless the request has changed since it was read',
    params: idParams,
    body: staffChangeSchema,
    response: requestFileSchema,
  },
  forgetTeamContact: {
    method: 'DELETE',
    path: '/admin/team-contacts/:id',
    access: 'admin',
    summary: 'Stop suggesting a contact. Members who were given them keep their copy',
    params: idParams,
    response: doneSchema,
  },
});
