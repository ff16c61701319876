import { calendarDateSchema, formatDate } from '@movematch/domain';
import type { ReactNode } from 'react';
import { Text } from '@/ui';
import type { DateInputProps } from './DateInput';
import { boxClasses } from './FieldFrame';

/** A browser orders day and month by its own language, so the chosen date is also spelled out. */
export function DateInput({ mode = 'date', label, value, onChange, onBlur, hasError }: DateInputProps): ReactNode {
  const date = calendarDateSchema.safeParse(value).data;
  return (
    <div
      className={`box-border flex flex-wrap items-center justify-between gap-x-3 border-solid outline-2 focus-within:outline ${boxClasses(hasError)}`}
    >
      <input
        type={mode}
        max={mode === 'date' ? '9999-12-31' : undefined}
        aria-label={label}
        aria-invalid={hasError}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        onBlur={onBlur}
        className="min-h-11 min-w-0 border-none bg-transparent p-0 font-regular text-input text-second outline-none [color-scheme:light_dark]"
      />
      {date && (
        <Text weight="semibold" role="status">
          {formatDate(date)}
        </Text>
      )}
    </div>
  );
}
