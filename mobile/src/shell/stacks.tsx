import type { ReactNode } from 'react';
import { SignedIn } from '@/auth';
import { drawnAhead } from './DrawnAhead';
import { Stack } from './navigators';

/** Each screen draws its own header. */
export const NO_HEADER = { headerShown: false };

export function PlainStack(): ReactNode {
  return <Stack screenOptions={NO_HEADER} screenLayout={drawnAhead} />;
}

export function SignedInStack(): ReactNode {
  return (
    <SignedIn>
      <PlainStack />
    </SignedIn>
  );
}
