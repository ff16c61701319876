import type { ReactNode } from 'react';
import type { DateInputProps } from './DateInput';
import { boxClasses } from './FieldFrame';

export function DateInput({ label, value, onChange, onBlur, hasError }: DateInputProps): ReactNode {
  return (
    <input
      type="date"
      max="9999-12-31"
      aria-label={label}
      aria-invalid={hasError}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      onBlur={onBlur}
      className={`box-border w-full border-solid py-3 font-regular text-input text-ink [color-scheme:light_dark] ${boxClasses(hasError)}`}
    />
  );
}
