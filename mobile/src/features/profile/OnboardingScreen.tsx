import type { ReactNode } from 'react';
import { Screen } from '@/ui';

export function OnboardingScreen(): ReactNode {
  return (
    <Screen isTab title="OnboardingScreen">
      {null}
    </Screen>
  );
}
