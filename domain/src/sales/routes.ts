import { z } from 'zod';
import { defineRoutes } from '../api/route';
import { doneSchema, idParams, pageQueryFields, pageSchema } from '../api/shapes';
import { offerSchema } from '../offers/offer';
import { paragraph } from '../values/text';
import { MOVE_HALVES, moveSchema } from './move';
import { MAX_CALL_OFF_REASON_LENGTH, SALE_STEPS, saleSchema } from './sale';

export const callOffSchema = z.object({ reason: paragraph(MAX_CALL_OFF_REASON_LENGTH).nullish() });

const halfSchema = z.enum(MOVE_HALVES, 'Use selling or buying.');

const onSale = { access: 'verified', params: idParams, response: saleSchema } as const;
const onStep = {
  ...onSale,
  path: '/sales/:id/steps/:step',
  params: idParams.extend({ step: z.enum(SALE_STEPS, `Use one of ${SALE_STEPS.join(', ')}.`) }),
} as const;
const onHalf = {
  path: '/me/move/:half/done-elsewhere',
  access: 'member',
  params: z.object({ half: halfSchema }),
  response: moveSchema,
} as const;

export const saleRoutes = defineRoutes('sales', {
  list: {
    method: 'GET',
    path: '/me/sales',
    access: 'member',
    summary: 'My sales and purchases, newest first',
    query: z.object(pageQueryFields),
    response: pageSchema(saleSchema),
  },
  callOff: {
    ...onSale,
    method: 'POST',
    path: '/sales/:id/call-off',
    summary: "Say that a sale isn't going ahead, which changes no contract signed outside the app",
    body: callOffSchema,
  },
  choose: {
    ...onSale,
    method: 'POST',
    path: '/sales/:id/choose',
    summary: 'Keep this sale of my home, and call off any others',
  },
  tickStep: { ...onStep, method: 'PUT', summary: 'Tick a step of a sale. Ticking `settled` settles it' },
  untickStep: { ...onStep, method: 'DELETE', summary: 'Take a tick back' },
  offers: {
    method: 'GET',
    path: '/me/move/:half/offers',
    access: 'member',
    summary: 'The offers on my home (selling) or for my next one (buying), newest first, less those countered',
    params: onHalf.params,
    query: z.object(pageQueryFields),
    response: pageSchema(offerSchema).extend({
      /** Whatever the page: those that are open or agreed. */
      current: z.array(offerSchema),
    }),
  },
  move: { method: 'GET', path: '/me/move', access: 'member', summary: 'My sale and my purchase', response: moveSchema },
  markDoneElsewhere: { ...onHalf, method: 'PUT', summary: 'Say that I have sold, or found a home, outside the app' },
  unmarkDoneElsewhere: { ...onHalf, method: 'DELETE', summary: 'Take that back' },
  finishMove: {
    method: 'POST',
    path: '/me/move/finish',
    access: 'member',
    summary: 'End my move, once both halves are done',
    response: moveSchema,
  },
  startNewMove: {
    method: 'POST',
    path: '/me/move/restart',
    access: 'member',
    summary: 'After a move, clear my profile and photos. The next profile that I save is of a new home',
    response: doneSchema,
  },
});
