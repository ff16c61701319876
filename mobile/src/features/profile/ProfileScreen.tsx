import type { ReactNode } from 'react';
import { Screen } from '@/ui';

export function ProfileScreen(): ReactNode {
  return (
    <Screen isTab title="ProfileScreen">
      {null}
    </Screen>
  );
}
