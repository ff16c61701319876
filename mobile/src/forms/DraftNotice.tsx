import type { ReactNode } from 'react';
import { useTranslate } from '@/i18n';
import { Button, Callout } from '@/ui';

/** Goes at the top of a form that keeps a draft, which could otherwise be taken for what is saved. */
export function DraftNotice({
  form: { discardDraft },
}: {
  form: { discardDraft: (() => void) | undefined };
}): ReactNode {
  const t = useTranslate();
  if (!discardDraft) return null;
  return (
    <Callout tone="caution" icon="create-outline" message={t('forms.draft.notice')}>
      <Button kind="neutral" label={t('forms.draft.discard')} onPress={discardDraft} />
    </Callout>
  );
}
