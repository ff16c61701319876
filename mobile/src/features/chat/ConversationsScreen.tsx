import type { ReactNode } from 'react';
import { Screen } from '@/ui';

export function ConversationsScreen(): ReactNode {
  return (
    <Screen isTab title="ConversationsScreen">
      {null}
    </Screen>
  );
}
