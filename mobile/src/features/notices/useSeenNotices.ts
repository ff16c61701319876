import { noticeRoutes, type Topic } from '@movematch/domain';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { refreshTopics, request } from '@/api';
import { useIsAppInFront, useIsOnline } from '@/lib';
import { useServerEvent } from '@/socket';
import { useWaiting } from './useWaiting';

const ANSWERED_UNDER: Topic[] = ['offers', 'viewings', 'sales', 'matches', 'profile', 'verification'];

/** Reports notices as seen while the app is in front. If that is lost, the member at worst gets a mail about one. */
export function useMarkSeen(inView: { id: string }[]): void {
  const [isOnline, isInFront] = [useIsOnline(), useIsAppInFront()];
  const ids = inView.map(({ id }) => id).join();
  useEffect(() => {
    if (ids && isOnline && isInFront)
      request(noticeRoutes.markSeen, { body: { ids: ids.split(',') } }).catch(() => undefined);
  }, [ids, isOnline, isInFront]);
}

/** Keeps what waits for the member current, and reports a notice as seen once its screen is in front of them. */
export function useSeenNotices(): void {
  useServerEvent('offer.updated', () => void refreshTopics('notices'));
  useServerEvent('changed', ({ topics }) => {
    if (topics.some((topic) => ANSWERED_UNDER.includes(topic))) void refreshTopics('notices');
  });

  const pathname = usePathname();
  useMarkSeen(useWaiting().unseen.filter(({ screen }) => screen.split('?')[0] === pathname));
}
