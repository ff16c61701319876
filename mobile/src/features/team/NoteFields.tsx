import type { ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { TextField } from '@/forms';
import { useTranslate } from '@/i18n';

/** What a member may add to any request. */
export function NoteFields<Values extends FieldValues>({
  control,
}: {
  control: Control<Values, unknown, FieldValues>;
}): ReactNode {
  const t = useTranslate();
  return (
    <>
      <TextField
        control={control}
        name={'note' as Path<Values>}
        label={t('team.request.note')}
        hint={t('team.request.noteHint')}
        optional
        multiline
      />
      <TextField
        control={control}
        name={'phone' as Path<Values>}
        label={t('team.request.phone')}
        hint={t('team.request.phoneHint')}
        optional
        inputMode="tel"
        autoComplete="tel"
      />
    </>
  );
}
