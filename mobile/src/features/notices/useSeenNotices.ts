import { noticeRoutes, type Topic } from '@movematch/domain';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { refreshTopics, request } from '@/api';
import { useIsAppInFront, useIsOnline } from '@/lib';
import { useServerEvent } from '@/socket';
import { useWaiting } from './useWaiting';

const ANSWERED_UNDER: Topic[] = ['offers', 'viewings', 'sales', 'matches', 'profile', 'verification'];

/** If this is lost, the member at worst gets a mail about something that they know. */
export function markSeen(ids: string[]): void {
  if (ids.length > 0) request(noticeRoutes.markSeen, { body: { ids } }).catch(() => undefined);
}

/** Keeps what waits for the member current, and reports a notice as seen once its screen is in front of them. */
export function useSeenNotices(): void {
  useServerEvent('offer.updated', () => void refreshTopics('notices'));
  useServerEvent('changed', ({ topics }) => {
    if (topics.some((topic) => ANSWERED_UNDER.includes(topic))) void refreshTopics('notices');
  });

  const pathname = usePathname();
  const [isOnline, isInFront] = [useIsOnline(), useIsAppInFront()];
  const inView = useWaiting().unseen.filter(({ screen }) => screen.split('?')[0] === pathname);
  const ids = inView.map(({ id }) => id).join();
  useEffect(() => {
    if (ids && isOnline && isInFront) markSeen(ids.split(','));
  }, [ids, isOnline, isInFront]);
}
