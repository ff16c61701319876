import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { maskAmount, settleAmount } from './amountMask';
import type { FieldProps } from './FieldFrame';
import { TextBox } from './TextBox';
import { useCursor } from './useCursor';

interface TextFieldProps<Values extends FieldValues> extends FieldProps<Values>, TextInputProps {
  /** Rewrites the text as it is typed. A correction inside it is left as it is, for the schema to judge. */
  mask?: (text: string) => string;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  mask,
  ...rest
}: TextFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const text = String(value ?? '');
  const cursor = useCursor(text);
  return (
    <TextBox
      ref={ref}
      value={text}
      onChangeText={(typed) => onChange(mask && cursor.isAtEndOf(typed) ? mask(typed) : typed)}
      onSelectionChange={cursor.onSelectionChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

/** Whole dollars. The form holds the text, and the schema's `audAmount` reads it. */
export function AmountField<Values extends FieldValues>({ control, name, ...rest }: FieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const amount = typeof value === 'number' ? settleAmount(String(value)) : String(value ?? '');
  // During a correction the box keeps its commas where they were, while the form has the digits regrouped.
  const [correction, setCorrection] = useState<{ typed: string; amount: string }>();
  const text = correction?.amount === amount ? correction.typed : amount;
  const cursor = useCursor(text);
  const edit = (typed: string): void => {
    const masked = maskAmount(typed, text);
    setCorrection(cursor.isAtEndOf(typed) ? undefined : { typed, amount: masked });
    onChange(masked);
  };
  return (
    <TextBox
      ref={ref}
      inputMode="numeric"
      value={text}
      onChangeText={edit}
      onSelectionChange={cursor.onSelectionChange}
      onBlur={() => {
        setCorrection(undefined);
        if (settleAmount(amount) !== amount) onChange(settleAmount(amount));
        onBlur();
      }}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

/** Keyboard and autofill settings, to spread into a `TextField`. */
export const EMAIL_INPUT = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;
export const PASSWORD_INPUT = {
  secureTextEntry: true,
  autoComplete: 'current-password',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;
export const NEW_PASSWORD_INPUT = { ...PASSWORD_INPUT, autoComplete: 'new-password' } as const;
