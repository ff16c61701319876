import { defineRoutes } from '../api/route';
import { worksheetChangeSchema, worksheetSchema } from './worksheet';

export const worksheetRoutes = defineRoutes('worksheet', {
  read: {
    method: 'GET',
    path: '/me/worksheet',
    access: 'member',
    summary: 'My private figures for selling and buying',
    response: worksheetSchema,
  },
  save: {
    method: 'PUT',
    path: '/me/worksheet',
    access: 'member',
    summary: 'Save the figures of my sale, and of buying one home. Safe to repeat',
    body: worksheetChangeSchema,
    response: worksheetSchema,
  },
});
