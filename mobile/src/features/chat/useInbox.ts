import { chatRoutes, type Conversation, type Topic } from '@movematch/domain';
import { useEffect } from 'react';
import { onOwnChange, refreshTopics, usePages, useRead, type PagedRead } from '@/api';
import { useUser } from '@/auth';
import { useServerEvent } from '@/socket';
import { removeRow, showMessage, showReceipt } from './inboxCache';
import { engineOf } from './liveEngine';

/** Changes that add a line to a chat, or close it. */
const SHOWN_IN_CHATS: Topic[] = ['offers', 'viewings', 'details', 'sales', 'safety'];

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
    if (!isVerified) return undefined;
    const engine = engineOf(id);
    engine.start();
    // These go by HTTP, which can get through while the socket is down, or dead and not yet known to be.
    return onOwnChange(SHOWN_IN_CHATS, () => {
      engine.catchUp();
      void refreshTopics('conversations', 'notices');
    });
  }, [id, isVerified]);
}

/** The sum of the rows, or the server's count when there are more rows than have been read. */
export function useUnreadTotal(): number {
  const { items, query } = useInbox();
  const counted = useRead(chatRoutes.unread, {}, { enabled: query.hasNextPage }).data;
  if (query.hasNextPage && counted) return counted.unreadCount;
  return items.reduce((total, row) => total + row.unreadCount, 0);
}
