import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FoldToggleProps {
  label: string;
  isOpen: boolean;
  onChange: (isOpen: boolean) => void;
}

/** Shows or puts away the long part of something, in place. */
export function FoldToggle({ label, isOpen, onChange }: FoldToggleProps): ReactNode {
  return (
    <Touchable
      aria-expanded={isOpen}
      onPress={() => onChange(!isOpen)}
      className="max-w-full flex-row items-center gap-1 self-start"
    >
      <Text weight="semibold" colour="action-ink" className="shrink">
        {label}
      </Text>
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} colour="action-ink" />
    </Touchable>
  );
}
