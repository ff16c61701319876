import { z } from 'zod';
import { defineRoutes } from '../api/route';
import { idParams, MAX_PAGE_SIZE, pageQueryFields, pageSchema, queryFlag } from '../api/shapes';
import { wholeNumber } from '../values/numbers';
import { conversationSchema } from './conversation';
import { messageSchema, seqSchema } from './message';

const messagesQuerySchema = z
  .object({
    ...pageQueryFields,
    limit: wholeNumber(1, MAX_PAGE_SIZE).default(50),
    after: seqSchema.optional(),
    before: seqSchema.optional(),
    latest: queryFlag.optional(),
  })
  .refine(({ after, before, latest }) => after === undefined || (before === undefined && !latest), {
    path: ['after'],
    error: 'Use after to page forwards, or before or latest to page back, but not both.',
  });
export type MessagesQuery = z.output<typeof messagesQuerySchema>;

export const chatRoutes = defineRoutes('conversations', {
  list: {
    method: 'GET',
    path: '/conversations',
    access: 'verified',
    summary: 'My conversations, the most recently active first',
    query: z.object(pageQueryFields),
    response: pageSchema(conversationSchema),
  },
  unread: {
    method: 'GET',
    path: '/conversations/unread',
    access: 'verified',
    summary: 'My unread messages in all conversations: exact up to 100, and at least 100 beyond',
    response: z.object({ unreadCount: z.number() }),
  },
  conversation: {
    method: 'GET',
    path: '/conversations/:id',
    access: 'verified',
    summary: 'One conversation',
    params: idParams,
    response: conversationSchema,
  },
  messages: {
    method: 'GET',
    path: '/conversations/:id/messages',
    access: 'verified',
    summary: 'Messages, oldest first in each page: forwards from the start or `after`, back from `latest` or `before`',
    params: idParams,
    query: messagesQuerySchema,
    response: pageSchema(messageSchema),
  },
});
