import type { User } from '@movematch/domain';
import { createContext, use, type ReactNode } from 'react';
import { useObserved } from '@/lib';
import { currentUser } from './session';

const UserContext = createContext<User | null>(null);

/** Its children unmount on sign-out before they can render without a user. */
export function SignedIn({ children }: { children: ReactNode }): ReactNode {
  const user = useObserved(currentUser);
  return user ? (
    <UserContext key={user.id} value={user}>
      {children}
    </UserContext>
  ) : null;
}

export function useUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error('useUser needs <SignedIn> above it');
  return user;
}

/** For screens that anyone can open. */
export function useOptionalUser(): User | null {
  return useObserved(currentUser) ?? null;
}
