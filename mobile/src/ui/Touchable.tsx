import type { ReactNode } from 'react';
import type { BareButtonProps } from './elementProps';
import { BareButton } from './elements';

// A phone only dims. There, a transition would hand every control's whole style to Reanimated, even in long lists.
const PRESSED = 'active:opacity-70 web:transition-[scale] web:duration-100 web:motion-safe:active:[scale:0.97]';

/** Everything that can be tapped: it has a role, is big enough for a thumb and shows the press. */
export function Touchable({ role = 'button', className = '', ...rest }: BareButtonProps): ReactNode {
  return <BareButton role={role} className={`min-h-11 min-w-11 ${PRESSED} ${className}`} {...rest} />;
}
