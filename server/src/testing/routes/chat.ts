import { chatRoutes } from '@movematch/domain';
import { onChat, type RouteCase } from './examples';
import { IN_CHAT, VERIFIED } from './outcomes';

export const chatCases: RouteCase[] = [
  [chatRoutes.list, VERIFIED],
  [chatRoutes.unread, VERIFIED],
  [chatRoutes.conversation, IN_CHAT, onChat('other')],
  [chatRoutes.messages, IN_CHAT, onChat('other')],
];
