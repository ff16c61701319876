import { chatRoutes, type Conversation, type Message, type Page, type ReadReceipt } from '@movematch/domain';
import type { InfiniteData } from '@tanstack/react-query';
import { isReading, keys, queryClient, refreshTopics } from '@/api';

type Inbox = InfiniteData<Page<Conversation>>;

const LIST_KEY = keys.pages(chatRoutes.list);

function findRow(id: string): Conversation | undefined {
  const pages = queryClient.getQueryData<Inbox>(LIST_KEY)?.pages;
  return pages?.flatMap(({ items }) => items).find((row) => row.id === id);
}

function changePages(change: (rows: Conversation[], pageIndex: number) => Conversation[]): void {
  queryClient.setQueryData<Inbox>(
    LIST_KEY,
    (inbox) =>
      inbox && { ...inbox, pages: inbox.pages.map((page, index) => ({ ...page, items: change(page.items, index) })) },
  );
  if (isReading('conversations')) void refreshTopics('conversations');
  else void queryClient.invalidateQueries({ queryKey: keys.route(chatRoutes.unread) });
}

function changeRow(id: string, change: Partial<Conversation>): void {
  changePages((rows) => rows.map((row) => (row.id === id ? { ...row, ...change } : row)));
}

/** Moves the conversation to the top without reading the list again, unless something was missed. */
export function showMessage(message: Message, myId: string): void {
  const row = findRow(message.conversationId);
  if (row && message.seq <= row.lastSeq) return;
  if (row?.lastSeq !== message.seq - 1) return void refreshTopics('conversations');

  const isUnread = message.senderId !== myId && message.seq > row.readSeq;
  const moved = {
    ...row,
    lastMessage: message,
    lastMessageAt: message.sentAt,
    lastSeq: message.seq,
    unreadCount: row.unreadCount + Number(isUnread),
  };
  changePages((rows, pageIndex) => [...(pageIndex === 0 ? [moved] : []), ...rows.filter(({ id }) => id !== row.id)]);
}

export function showReceipt({ conversationId, readerId, upTo, unreadCount }: ReadReceipt, myId: string): void {
  if (readerId !== myId) return;
  const row = findRow(conversationId);
  if (row && upTo < row.readSeq) return;
  changeRow(conversationId, { readSeq: upTo, unreadCount });
}

/** Clears the count at once, and also offline. */
export function showSeen(conversationId: string, upTo: number): void {
  if (upTo >= (findRow(conversationId)?.lastSeq ?? Infinity))
    changeRow(conversationId, { readSeq: upTo, unreadCount: 0 });
}

export function removeRow(conversationId: string): void {
  changePages((rows) => rows.filter(({ id }) => id !== conversationId));
}
