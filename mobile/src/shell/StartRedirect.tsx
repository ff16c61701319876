import type { User } from '@movematch/domain';
import { Redirect, type Href } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useOptionalUser } from '@/auth';
import { wantedScreen } from './linkAfterSignIn';

function startFor(user: User | null): Href {
  if (!user) return '/welcome';
  if (user.status === 'suspended') return '/suspended';
  if (user.role === 'admin') return '/admin';
  return user.hasProfile ? '/matches' : '/onboarding';
}

/** Where the app opens, and where a route that is guarded sends people. */
export function StartRedirect(): ReactNode {
  const user = useOptionalUser();
  const mayFollowLink = user !== null && (user.hasProfile || user.role === 'admin');
  // Read once and then forgotten, so that Back, or a link to a screen that is not theirs, leads to the usual start.
  const [link] = useState(() => (mayFollowLink ? wantedScreen.get() : null));
  useEffect(() => {
    if (user) wantedScreen.set(null);
  }, [user]);
  return <Redirect href={link ?? startFor(user)} />;
}
