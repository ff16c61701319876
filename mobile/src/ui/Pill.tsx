import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PillProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  role?: 'checkbox' | 'radio' | 'button';
  icon?: IconName;
  trailing?: ReactNode;
  'aria-label'?: string;
}

/** A choice or filter: 36 high to the eye and 44 to the thumb. A tick shows selection without relying on colour. */
export function Pill({
  label,
  onPress,
  selected = false,
  role = 'checkbox',
  icon,
  trailing,
  ...rest
}: PillProps): ReactNode {
  const colour = selected ? 'action-ink' : 'second';
  const shownIcon = icon ?? (selected ? 'checkmark' : undefined);
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      className="max-w-full justify-center py-1"
      {...rest}
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-lg border px-3.5 py-1 ${selected ? 'border-action bg-action-tint' : 'border-outline bg-card'}`}
      >
        {shownIcon && <Icon name={shownIcon} size={16} colour={colour} />}
        <Text size="label" colour={colour} className="shrink">
          {label}
        </Text>
        {trailing}
      </View>
    </Touchable>
  );
}

/** A row of pills that scrolls from edge to edge. */
export function PillRail({ children }: { children: ReactNode }): ReactNode {
  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="gap-2 px-4 pb-2">
        {children}
      </ScrollView>
    </View>
  );
}

interface RadioRailProps<Option> {
  options: readonly Option[];
  labelOf: (option: Option) => string;
  selected: Option;
  onSelect: (option: Option) => void;
}

/** A rail on which exactly one option is chosen. */
export function RadioRail<Option extends string | undefined>(props: RadioRailProps<Option>): ReactNode {
  return (
    <PillRail>
      {props.options.map((option) => (
        <Pill
          key={String(option)}
          role="radio"
          label={props.labelOf(option)}
          selected={option === props.selected}
          onPress={() => props.onSelect(option)}
        />
      ))}
    </PillRail>
  );
}
