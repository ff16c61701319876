import type { ReactNode } from 'react';
import { Screen } from '@/ui';

export function MatchesScreen(): ReactNode {
  return (
    <Screen isTab title="MatchesScreen">
      {null}
    </Screen>
  );
}
