import { useEffect, useState } from 'react';
import { onReconnect } from '@/api';

/** Whether the connection has come back since this failure. */
export function useHasReconnected(failure: unknown): boolean {
  const [outlasted, setOutlasted] = useState<unknown>();
  useEffect(() => (failure ? onReconnect(() => setOutlasted(failure)) : undefined), [failure]);
  return Boolean(failure) && outlasted === failure;
}
