import type { ReactNode } from 'react';
import { Screen } from '@/ui';

export function MoveTeamScreen(): ReactNode {
  return (
    <Screen isTab title="MoveTeamScreen">
      {null}
    </Screen>
  );
}
