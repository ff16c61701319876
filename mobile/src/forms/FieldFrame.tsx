import type { ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslate } from '@/i18n';
import { Text, useAnnouncement } from '@/ui';
import { FocusTarget, type FocusTargetProps } from './FocusTarget';

export interface Labelling {
  label: string;
  hint?: string;
  optional?: boolean;
}

/** What every field takes: its place in the form, and its words. */
export interface FieldProps<Values extends FieldValues> extends Labelling {
  control: Control<Values, unknown, unknown>;
  name: Path<Values>;
}

export function boxClasses(hasError: boolean): string {
  return `min-h-12 rounded-md border bg-field px-4 ${hasError ? 'border-danger' : 'border-outline focus:border-action web:outline-action'}`;
}

/** Always takes up its line, so that an error appearing moves nothing. */
export function FieldNote({ error, hint }: { error?: string; hint?: string }): ReactNode {
  useAnnouncement(error);
  return (
    <Text size="detail" colour={error ? 'danger' : 'second'} role={error ? 'alert' : undefined} className="min-h-5">
      {error ?? hint}
    </Text>
  );
}

export function FieldFrame({
  label,
  hint,
  optional,
  error,
  children,
  ...target
}: Labelling & Omit<FocusTargetProps, 'className'> & { error?: string }): ReactNode {
  const t = useTranslate();
  return (
    <FocusTarget {...target} className="gap-1">
      <Text size="label">{optional ? t('common.optional', { label }) : label}</Text>
      {children}
      <FieldNote error={error} hint={hint} />
    </FocusTarget>
  );
}
