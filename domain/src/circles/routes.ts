import { z } from 'zod';
import { defineRoutes } from '../api/route';
import { idParams, instantSchema, pageSchema } from '../api/shapes';
import { CIRCLE_STATUSES, circleHomeSchema, circleSchema } from './circle';

const oneCircle = { access: 'verified', params: idParams, response: circleSchema } as const;
const choiceSchema = z.object({ joinsCircles: z.boolean('Use true or false.') });

export const circleRecordsSchema = choiceSchema.extend({
  memberships: z.array(
    z.object({
      circleId: z.string(),
      status: z.enum(CIRCLE_STATUSES),
      home: circleHomeSchema,
      joinedAt: instantSchema.nullable(),
    }),
  ),
});

export const circleRoutes = defineRoutes('matches', {
  circles: {
    method: 'GET',
    path: '/circles',
    access: 'verified',
    summary: 'Up to 20 circles: those under way, then the best that I could start',
    response: pageSchema(circleSchema),
  },
  formedCircles: {
    method: 'GET',
    path: '/me/circles',
    access: 'member',
    summary: 'The circles of mine that have formed, with no search for others',
    response: pageSchema(circleSchema).extend(choiceSchema.shape),
  },
  chooseCircles: {
    method: 'PUT',
    path: '/me/circles',
    access: 'member',
    summary: 'Take part in circles, or leave them all',
    body: choiceSchema,
    response: choiceSchema,
  },
  circle: { ...oneCircle, method: 'GET', path: '/circles/:id', summary: 'One of my circles' },
  joinCircle: {
    ...oneCircle,
    method: 'POST',
    path: '/circles/:id/join',
    summary: 'Say that I am interested. The last to join opens the chats. Safe to repeat',
  },
  leaveCircle: {
    ...oneCircle,
    method: 'POST',
    path: '/circles/:id/leave',
    summary: 'Leave or decline, which breaks the circle. Safe to repeat',
  },
});
