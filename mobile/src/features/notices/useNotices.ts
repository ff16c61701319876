import { accountRoutes, type Notice } from '@movematch/domain';
import { router, usePathname, type Href } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { request } from '@/api';
import { useUser } from '@/auth';
import { useOpenChat } from '@/features/chat';
import { useTranslate } from '@/i18n';
import { useIsOnline } from '@/lib';
import { useServerEvent } from '@/socket';
import { dismissToast, toast } from '@/ui';
import { LocalPushGateway, type PushGateway } from './pushGateway';

const localGateway = new LocalPushGateway();
const gateway: PushGateway = localGateway;

function screenFor({ conversationId, matchId }: Notice): Extract<Href, string> {
  if (conversationId) return `/chat/${conversationId}`;
  return matchId ? `/property/${matchId}` : '/matches';
}

async function registerDevice(storedToken: string | null): Promise<void> {
  const pushToken = await gateway.register();
  if (pushToken !== storedToken) await request(accountRoutes.savePushToken, { body: { pushToken } });
}

/** Shows each notice as a toast that opens its screen. The server has already applied the member's toggles. */
export function useNotices(): void {
  const t = useTranslate();
  const { pushToken, status } = useUser();
  const pathname = usePathname();
  const openChat = useOpenChat();
  const noticedScreen = useRef<string>(undefined);

  useServerEvent('notice', (notice) => localGateway.emit(notice));

  const show = useEffectEvent((notice: Notice) => {
    const screen = screenFor(notice);
    if (notice.conversationId && screen === pathname) return;
    const kind = notice.kind === 'connect' && notice.conversationId ? 'connected' : notice.kind;
    const onPress = (): void => (notice.conversationId ? openChat(notice.conversationId) : router.push(screen));
    noticedScreen.current = screen;
    toast(t(`notices.${kind}`, { name: notice.fromName }), { label: t('notices.open'), onPress });
  });
  useEffect(() => gateway.onReceive((notice) => show(notice)), []);

  // A member who gets there by another way has no more use for the notice, and it covers the pinned home.
  useEffect(() => {
    if (pathname !== noticedScreen.current) return;
    noticedScreen.current = undefined;
    dismissToast();
  }, [pathname]);

  const isOnline = useIsOnline();
  useEffect(() => {
    // Nothing depends on the token, so a failure waits for the next start or reconnection.
    if (isOnline && status !== 'suspended') registerDevice(pushToken).catch(() => undefined);
  }, [isOnline, status, pushToken]);
}
