import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { SignedIn } from '@/auth';
import { inScreenFrame } from './ScreenFrame';

/** Each screen draws its own header. */
export const NO_HEADER = { headerShown: false };

export function PlainStack(): ReactNode {
  return <Stack screenOptions={NO_HEADER} screenLayout={inScreenFrame} />;
}

export function SignedInStack(): ReactNode {
  return (
    <SignedIn>
      <PlainStack />
    </SignedIn>
  );
}
