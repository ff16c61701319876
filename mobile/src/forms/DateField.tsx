import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { DateInput, type DateInputProps } from './DateInput';
import { FieldFrame, type FieldProps } from './FieldFrame';

type DateFieldProps<Values extends FieldValues> = FieldProps<Values> &
  Pick<DateInputProps, 'mode' | 'opensAt' | 'asksYearFirst'>;

export function DateField<Values extends FieldValues>({
  control,
  name,
  mode,
  opensAt,
  asksYearFirst,
  ...labelling
}: DateFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame ref={ref} {...labelling} error={fieldState.error?.message}>
      <DateInput
        label={labelling.label}
        value={value ?? ''}
        onChange={onChange}
        onBlur={onBlur}
        hasError={fieldState.invalid}
        mode={mode}
        opensAt={opensAt}
        asksYearFirst={asksYearFirst}
      />
    </FieldFrame>
  );
}
