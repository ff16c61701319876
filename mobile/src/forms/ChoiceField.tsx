import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Icon, Pill, Text, Touchable } from '@/ui';
import { FieldFrame, FieldNote, type FieldProps } from './FieldFrame';
import { FocusTarget } from './FocusTarget';

interface ChoiceFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: readonly { value: string | number; label: string }[];
  /** The form then holds a list. */
  multiple?: boolean;
}

export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  options,
  multiple = false,
  ...labelling
}: ChoiceFieldProps<Values>): ReactNode {
  const {
    field: { ref, value: held, onChange },
    fieldState,
  } = useController({ control, name });
  const chosen: unknown[] = multiple ? (held ?? []) : [held];
  const toggled = (value: unknown): unknown[] =>
    chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value];
  return (
    <FieldFrame ref={ref} {...labelling} error={fieldState.error?.message}>
      <View
        role={multiple ? 'group' : 'radiogroup'}
        aria-label={labelling.label}
        className="flex-row flex-wrap gap-x-2"
      >
        {options.map(({ value, label }) => (
          <Pill
            key={value}
            role={multiple ? 'checkbox' : 'radio'}
            label={label}
            selected={chosen.includes(value)}
            onPress={() => onChange(multiple ? toggled(value) : value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

export function TickField<Values extends FieldValues>({ control, name, label, hint }: FieldProps<Values>): ReactNode {
  const {
    field: { ref, value: held, onChange },
    fieldState,
  } = useController({ control, name });
  const isTicked = held === true;
  return (
    <FocusTarget ref={ref}>
      <Touchable
        role="checkbox"
        aria-checked={isTicked}
        onPress={() => onChange(!isTicked)}
        className="flex-row items-center gap-3 py-1"
      >
        <Icon name={isTicked ? 'checkbox' : 'square-outline'} size={28} colour={isTicked ? 'action' : 'second'} />
        <Text className="flex-1">{label}</Text>
      </Touchable>
      <FieldNote error={fieldState.error?.message} hint={hint} />
    </FocusTarget>
  );
}
