import { useEffect, type ReactNode } from 'react';
import { useFreshUser } from '@/auth';
import { useChatSync } from '@/features/chat';
import { useForgetOldDetails } from '@/features/details';
import { useNotices, useSeenNotices } from '@/features/notices';
import { useOfferUpdates } from '@/features/offers';
import { useLiveConnection } from '@/socket';
import { dismissQuestion, dismissToast } from '@/ui';
import { usePhotoWork } from './usePhotoWork';

/** What runs for as long as someone is signed in, whichever screen is open. */
export function BackgroundWork(): ReactNode {
  useFreshUser();
  useChatSync();
  useOfferUpdates();
  useForgetOldDetails();
  useLiveConnection();
  usePhotoWork();
  // These can name another member, so they must not outlast the session.
  useEffect(() => dismissQuestion, []);
  useEffect(() => dismissToast, []);
  return <Notices />;
}

/** On its own, because it follows the address and so runs at every navigation. */
function Notices(): null {
  useNotices();
  useSeenNotices();
  return null;
}
