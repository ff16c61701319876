import { MAX_SAVED_NOTE_LENGTH, savedHomeRoutes, savedNoteSchema } from '@movematch/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useRead } from '@/api';
import { DraftNotice, SubmitButton, TextField, useSchemaForm, useSubmission } from '@/forms';
import { useTranslate } from '@/i18n';
import { goBack, useWhenInFront } from '@/lib';
import { draftStore } from '@/storage';
import { Card, homeTitle, NotLoaded, Screen, toast } from '@/ui';
import { findListedMatch } from '../savedMatches';
import { setSaved } from './actions';

export function SavedNoteScreen(): ReactNode {
  const t = useTranslate();
  const { matchId: id } = useLocalSearchParams<{ matchId: string }>();
  const query = useRead(savedHomeRoutes.savedHomes);
  // A home that was saved a moment ago is on its card before it is in the list.
  const listed = query.data?.items.find((home) => home.id === id);
  const match = listed?.match ?? findListedMatch(id);
  const note = listed?.note ?? match?.saved?.note;
  if (note !== undefined || query.data)
    return <NoteForm id={id} note={note ?? ''} subtitle={match && homeTitle(match.property)} />;
  return (
    <Screen back="/saved" title={t('matches.saved.myNote')}>
      <NotLoaded query={query} />
    </Screen>
  );
}

function NoteForm({ id, note, subtitle }: { id: string; note: string; subtitle: string | undefined }): ReactNode {
  const t = useTranslate();
  const whenInFront = useWhenInFront();
  const draftKey = `savedHome.${id}`;
  const form = useSchemaForm(savedNoteSchema, { note }, draftKey);
  const submission = useSubmission(form, async (saved) => {
    await setSaved(id, saved);
    draftStore.remove(draftKey);
    toast(t('matches.saved.noteSaved'));
    whenInFront(() => goBack('/saved'));
  });
  return (
    <Screen
      back="/saved"
      title={t('matches.saved.myNote')}
      subtitle={subtitle}
      footer={<SubmitButton label={t('common.save')} submission={submission} />}
    >
      <DraftNotice form={form} />
      <Card>
        <TextField
          control={form.control}
          name="note"
          label={t('matches.note.label')}
          hint={t('matches.saved.noteHint', { most: MAX_SAVED_NOTE_LENGTH })}
          multiline
        />
      </Card>
    </Screen>
  );
}
