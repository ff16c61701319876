import { useEffect, type ReactNode } from 'react';
import { useFreshUser } from '@/auth';
import { useChatSync } from '@/features/chat';
import { useNotices } from '@/features/notices';
import { useOfferUpdates } from '@/features/offers';
import { useLiveConnection } from '@/socket';
import { dismissToast } from '@/ui';

/** What runs for as long as someone is signed in, whichever screen is open. */
export function BackgroundWork(): ReactNode {
  useFreshUser();
  useChatSync();
  useOfferUpdates();
  useLiveConnection();
  // A toast can name another member, so it must not outlast the session.
  useEffect(() => dismissToast, []);
  return <Notices />;
}

/** On its own, because it follows the address and so runs at every navigation. */
function Notices(): null {
  useNotices();
  return null;
}
