import { defineRoutes } from '../api/route';
import { idParams } from '../api/shapes';
import { briefSchema } from './brief';
import { conversationDetailsSchema, detailsChangeSchema } from './details';

export const detailsRoutes = defineRoutes('details', {
  read: {
    method: 'GET',
    path: '/conversations/:id/details',
    access: 'verified',
    summary: 'The legal names, phones, addresses and agents that the two members have shared with each other',
    params: idParams,
    response: conversationDetailsSchema,
  },
  change: {
    method: 'PUT',
    path: '/conversations/:id/details',
    access: 'verified',
    summary: 'Share details with the other member, or take them back. Safe to repeat',
    params: idParams,
    body: detailsChangeSchema,
    response: conversationDetailsSchema,
  },
  brief: {
    method: 'GET',
    path: '/conversations/:id/brief',
    access: 'verified',
    summary: 'What an agent needs of the active sales between the two members, and what is still missing',
    params: idParams,
    response: briefSchema,
  },
});
