import { ASSIST_TOPICS, newRequestSchema, teamRoutes } from '@movematch/domain';
import type { ReactNode } from 'react';
import { request } from '@/api';
import { ChoiceField, DraftNotice, useSchemaForm, useSubmission } from '@/forms';
import { useTranslate } from '@/i18n';
import { Callout, Card } from '@/ui';
import { FormScreen, useFinishForm } from './FormScreen';
import { NoteFields } from './NoteFields';
import { changeTeam } from './changeTeam';

const DRAFT_KEY = 'team.assistance';

export function AssistanceScreen(): ReactNode {
  const t = useTranslate();
  const form = useSchemaForm(newRequestSchema, { kind: 'agentAssist', topics: [], note: '', phone: '' }, DRAFT_KEY);
  const finish = useFinishForm(DRAFT_KEY);
  const submission = useSubmission(form, async (body) => {
    await changeTeam(() => request(teamRoutes.submitRequest, { body }));
    finish(t('team.request.sent'));
  });
  return (
    <FormScreen title={t('team.kind.agentAssist')} submitLabel={t('team.assist.send')} submission={submission}>
      <DraftNotice form={form} />
      <Card>
        <ChoiceField
          control={form.control}
          name="topics"
          label={t('team.assist.topics')}
          hint={t('team.assist.topicsHint')}
          options={ASSIST_TOPICS.map((value) => ({ value, label: t(`team.topic.${value}`) }))}
          multiple
        />
        <NoteFields control={form.control} />
      </Card>
      <Callout icon="eye-outline" message={t('team.whatIsShared')} />
    </FormScreen>
  );
}
