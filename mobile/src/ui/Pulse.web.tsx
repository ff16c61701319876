import type { ReactNode } from 'react';
import { Box } from './elements';

export function Pulse({ children }: { children: ReactNode }): ReactNode {
  return <Box className="gap-3 motion-safe:animate-pulse">{children}</Box>;
}
