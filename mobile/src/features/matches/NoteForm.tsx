import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { DraftNotice, SubmitButton, TextField, useSchemaForm, useSubmission } from '@/forms';
import { useTranslate } from '@/i18n';
import { goBack, useWhenInFront } from '@/lib';
import { draftStore } from '@/storage';
import { Card, Screen } from '@/ui';

interface NoteFormProps {
  title: string;
  subtitle?: string;
  back: Href;
  schema: z.ZodType<{ note: string }, { note: string }>;
  draftKey: string;
  note?: string;
  hint: string;
  submitLabel: string;
  send: (note: string) => Promise<void>;
}

/** A screen for writing one note, which is kept as a draft until it has been sent. */
export function NoteForm({
  schema,
  draftKey,
  note = '',
  hint,
  submitLabel,
  send,
  ...header
}: NoteFormProps): ReactNode {
  const t = useTranslate();
  const whenInFront = useWhenInFront();
  const form = useSchemaForm(schema, { note }, draftKey);
  const submission = useSubmission(form, async (typed) => {
    await send(typed.note);
    draftStore.remove(draftKey);
    whenInFront(() => goBack(header.back));
  });
  return (
    <Screen {...header} footer={<SubmitButton label={submitLabel} submission={submission} />}>
      <DraftNotice form={form} />
      <Card>
        <TextField control={form.control} name="note" label={t('matches.note.label')} hint={hint} multiline />
      </Card>
    </Screen>
  );
}
