import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { TextField } from '@/forms';
import { useTranslate } from '@/i18n';
import { Pill, Text } from '@/ui';

interface ReasonFieldProps {
  form: UseFormReturn<{ reason: string }, unknown, { reason: string }>;
  /** Each fills in its text, which staff can then edit. */
  common: Record<string, { label: string; text: string }>;
}

/** A reason that a member will read. */
export function ReasonField({ form, common }: ReasonFieldProps): ReactNode {
  const t = useTranslate();
  const reason = useWatch({ control: form.control, name: 'reason' });
  return (
    <>
      <Text size="label">{t('admin.reason.common')}</Text>
      <View role="radiogroup" aria-label={t('admin.reason.common')} className="flex-row flex-wrap gap-x-2">
        {Object.values(common).map(({ label, text }) => (
          <Pill
            key={label}
            role="radio"
            label={label}
            selected={reason === text}
            onPress={() => form.setValue('reason', text, { shouldValidate: true })}
          />
        ))}
      </View>
      <TextField
        control={form.control}
        name="reason"
        label={t('admin.reason.label')}
        hint={t('admin.reason.hint')}
        multiline
      />
    </>
  );
}
