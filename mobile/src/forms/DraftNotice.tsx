import type { ReactNode } from 'react';
import { useTranslate } from '@/i18n';
import { Button, Callout } from '@/ui';
import type { ReopenedDraft } from './useSchemaForm';

/** Goes at the top of a form that keeps a draft, which could otherwise be taken for what is saved. */
export function DraftNotice({
  form: { reopenedDraft },
}: {
  form: { reopenedDraft: ReopenedDraft | undefined };
}): ReactNode {
  const t = useTranslate();
  if (!reopenedDraft) return null;
  const message = t(reopenedDraft.isUnanswered ? 'forms.draft.unanswered' : 'forms.draft.notice');
  return (
    <Callout tone="caution" icon="create-outline" message={message}>
      <Button kind="neutral" label={t('forms.draft.discard')} onPress={reopenedDraft.discard} />
    </Callout>
  );
}
