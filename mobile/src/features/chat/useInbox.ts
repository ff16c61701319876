import { chatRoutes, type Conversation } from '@movematch/domain';
import { useEffect } from 'react';
import { usePages, useRead, type PagedRead } from '@/api';
import { useUser } from '@/auth';
import { useServerEvent } from '@/socket';
import { removeRow, showMessage, showReceipt } from './inboxCache';
import { engineOf } from './liveEngine';

export function useIsVerified(): boolean {
  return useUser().verificationStatus === 'verified';
}

export function useInbox(): PagedRead<Conversation> {
  const { status } = useUser();
  return usePages(chatRoutes.list, {}, { enabled: useIsVerified() && status !== 'suspended' });
}

/** Keeps chats live, and saved for reading offline, whichever screen is open. */
export function useChatSync(): void {
  const { id } = useUser();
  const isVerified = useIsVerified();
  useInbox();
  useServerEvent('message.new', (message) => showMessage(message, id));
  useServerEvent('message.read', (receipt) => showReceipt(receipt, id));
  useServerEvent('conversation.blocked', ({ conversationId }) => removeRow(conversationId));
  useEffect(() => {
    if (isVerified) engineOf(id).start();
  }, [id, isVerified]);
}

/** The sum of the rows, or the server's count when there are more rows than have been read. */
export function useUnreadTotal(): number {
  const { items, query } = useInbox();
  const counted = useRead(chatRoutes.unread, {}, { enabled: query.hasNextPage }).data;
  if (query.hasNextPage && counted) return counted.unreadCount;
  return items.reduce((total, row) => total + row.unreadCount, 0);
}
