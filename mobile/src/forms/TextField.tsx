import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { maskAmount, settleAmount } from './amountMask';
import type { FieldProps } from './FieldFrame';
import { TextBox } from './TextBox';

interface TextFieldProps<Values extends FieldValues> extends FieldProps<Values>, TextInputProps {
  /** Rewrites the text as it is typed, given what was there before. */
  mask?: (text: string, previous: string) => string;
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
  return (
    <TextBox
      ref={ref}
      value={text}
      onChangeText={(typed) => onChange(mask ? mask(typed, text) : typed)}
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
  const text = typeof value === 'number' ? settleAmount(String(value)) : String(value ?? '');
  return (
    <TextBox
      ref={ref}
      inputMode="numeric"
      value={text}
      onChangeText={(typed) => onChange(maskAmount(typed, text))}
      onBlur={() => {
        if (settleAmount(text) !== text) onChange(settleAmount(text));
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
