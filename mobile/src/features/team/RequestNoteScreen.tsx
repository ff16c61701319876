import { requestDetailsSchema, teamRoutes, type TeamRequest } from '@movematch/domain';
import type { ReactNode } from 'react';
import { request as call } from '@/api';
import { DraftNotice, useSchemaForm, useSubmission } from '@/forms';
import { useTranslate } from '@/i18n';
import { Callout, Card } from '@/ui';
import { FormScreen, useFinishForm, WithOpenRequest } from './FormScreen';
import { NoteFields } from './NoteFields';
import { changeTeam } from './changeTeam';

export function RequestNoteScreen(): ReactNode {
  const t = useTranslate();
  return (
    <WithOpenRequest title={t('team.request.noteTitle')}>{(request) => <NoteForm request={request} />}</WithOpenRequest>
  );
}

const detailsOf = ({ note, phone }: TeamRequest): { note: string; phone: string } => ({
  note: note ?? '',
  phone: phone ?? '',
});

function NoteForm({ request }: { request: TeamRequest }): ReactNode {
  const t = useTranslate();
  const { id, kind } = request;
  const draftKey = `team.note.${id}`;
  const form = useSchemaForm(requestDetailsSchema, detailsOf(request), draftKey);
  const finish = useFinishForm(draftKey);
  const submission = useSubmission(form, async () => {
    const newest = (await call(teamRoutes.overview)).latest[kind];
    const body = form.mergedInto(detailsOf(newest?.id === id ? newest : request));
    await changeTeam(() => call(teamRoutes.editRequest, { params: { id }, body }));
    finish(t('team.request.noteSaved'));
  });
  return (
    <FormScreen title={t('team.request.noteTitle')} submitLabel={t('common.save')} submission={submission}>
      <DraftNotice form={form} />
      <Card>
        <NoteFields control={form.control} />
      </Card>
      <Callout icon="eye-outline" message={t('team.whatIsShared')} />
    </FormScreen>
  );
}
