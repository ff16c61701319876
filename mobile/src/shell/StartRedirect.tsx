import type { User } from '@movematch/domain';
import { Redirect, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useOptionalUser } from '@/auth';

function startFor(user: User | null): Href {
  if (!user) return '/welcome';
  if (user.status === 'suspended') return '/suspended';
  if (user.role === 'admin') return '/admin';
  return user.hasProfile ? '/matches' : '/onboarding';
}

/** Where the app opens, and where a route that is guarded sends people. */
export function StartRedirect(): ReactNode {
  return <Redirect href={startFor(useOptionalUser())} />;
}
