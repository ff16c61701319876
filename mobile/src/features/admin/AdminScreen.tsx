import type { ReactNode } from 'react';
import { Screen } from '@/ui';

export function AdminScreen(): ReactNode {
  return (
    <Screen isTab title="AdminScreen">
      {null}
    </Screen>
  );
}
