import type { ReactNode } from 'react';
import type { Control, Path } from 'react-hook-form';
import { TextField } from '@/forms';
import { useTranslate } from '@/i18n';

export function NameFields<Values extends { firstName: string; lastInitial?: string }>({
  control,
}: {
  control: Control<Values, unknown, unknown>;
}): ReactNode {
  const t = useTranslate();
  return (
    <>
      <TextField
        control={control}
        name={'firstName' as Path<Values>}
        label={t('account.name.first')}
        autoComplete="given-name"
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name={'lastInitial' as Path<Values>}
        label={t('account.name.initial')}
        hint={t('account.name.initialHint')}
        autoComplete="off"
        autoCapitalize="characters"
      />
    </>
  );
}
