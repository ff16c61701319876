import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslate } from '@/i18n';
import { useIsOnline } from '@/lib';
import { Text, useAnnouncement } from '@/ui';
import { useEngine } from './useThread';

// Longer than a reconnection takes, so that a brief gap passes without comment.
const OVERDUE_AFTER_MS = 5000;

/** Explains a message that stays "Sending" on a device that is online. Offline, the screen's strip does. */
export function WaitingNote({ conversationId }: { conversationId: string }): ReactNode {
  const { outbox } = useEngine();
  const nextToGo = useSyncExternalStore(
    outbox.unsent.subscribe,
    () => outbox.inConversation(conversationId).find(({ refusal }) => !refusal)?.clientId,
  );
  return useIsOnline() && nextToGo ? <OnceOverdue key={nextToGo} /> : null;
}

function OnceOverdue(): ReactNode {
  const t = useTranslate();
  const [isOverdue, setIsOverdue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsOverdue(true), OVERDUE_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  const note = isOverdue ? t('chat.composer.waiting') : undefined;
  useAnnouncement(note);
  if (!note) return null;
  return (
    <Text size="detail" colour="second" role="alert">
      {note}
    </Text>
  );
}
