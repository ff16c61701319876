import type { ReactNode } from 'react';
import type { Problem } from '@/api';
import { RowGroup, SupportRow } from '@/ui';

/** Staff can let in a member whom a limit or the mail server is keeping out. */
export function SupportIfStuck({ problem }: { problem: Problem | null }): ReactNode {
  if (problem?.code !== 'rate_limited' && problem?.code !== 'mail_unavailable') return null;
  return (
    <RowGroup>
      <SupportRow />
    </RowGroup>
  );
}
