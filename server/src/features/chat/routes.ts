import { chatRoutes, readFrameSchema, sendFrameSchema } from '@movematch/domain';
import { parseOrRefuse } from '../../errors';
import type { Feature } from '../../feature';
import { handle } from '../../http/endpoint';
import { countUnread, listConversations, readConversation } from './inbox';
import { listMessages } from './messages';
import { markRead } from './read';
import { sendText } from './send';

export const endpoints = [
  handle(chatRoutes.list, ({ ctx, caller, query }) => listConversations(ctx, caller.id, query)),
  handle(chatRoutes.unread, async ({ ctx, caller }) => ({ unreadCount: await countUnread(ctx, caller.id) })),
  handle(chatRoutes.conversation, ({ ctx, caller, params }) => readConversation(ctx, caller.id, params.id)),
  handle(chatRoutes.messages, ({ ctx, caller, params, query }) => listMessages(ctx, caller.id, params.id, query)),
];

export const socketEvents: Feature['socketEvents'] = {
  async 'message.send'(ctx, socket, frame) {
    socket.emit('message.ack', await sendText(ctx, socket.data.caller.id, parseOrRefuse(sendFrameSchema, frame)));
  },
  async 'message.read'(ctx, socket, frame) {
    await markRead(ctx, socket.data.caller.id, parseOrRefuse(readFrameSchema, frame));
  },
};
