import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { useUser } from '@/auth';
import { useTranslate } from '@/i18n';
import { Text } from '@/ui';
import type { Thread } from './engine';
import { previewOf } from './wording';

/** Tells a screen reader of each message that arrives while this is mounted. */
export function ArrivalAnnouncer({ thread, name }: { thread: Thread; name: string }): ReactNode {
  const t = useTranslate();
  const myId = useUser().id;
  const [count, setCount] = useState(0);

  useEffect(() => {
    let announcedSeq = thread.state.get().history.messages.at(-1)?.seq ?? 0;
    return thread.state.subscribe(() => {
      const newest = thread.state.get().history.messages.at(-1);
      if (!newest || newest.seq <= announcedSeq) return;
      announcedSeq = newest.seq;
      if (newest.senderId === myId) return;
      AccessibilityInfo.announceForAccessibility(t('chat.spoken', { name, text: previewOf(newest, myId) }));
      setCount((before) => before + 1);
    });
  }, [thread, name, myId, t]);

  // A browser has no call for announcing, and reads a live region when its text changes.
  if (Platform.OS !== 'web') return null;
  return (
    <Text aria-live="polite" className="h-0 overflow-hidden">
      {count > 0 && t('chat.arrived', { count, name })}
    </Text>
  );
}
