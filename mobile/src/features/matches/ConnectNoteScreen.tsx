import { connectNoteSchema, MAX_CONNECT_NOTE_LENGTH, type ConnectSubject, type Match } from '@movematch/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Problem } from '@/api';
import { useOpenChat } from '@/features/chat';
import { DraftNotice, SubmitButton, TextField, useSchemaForm, useSubmission } from '@/forms';
import { useTranslate } from '@/i18n';
import { goBack, haptics, useWhenInFront } from '@/lib';
import { draftStore } from '@/storage';
import { Callout, Card, NotLoaded, Screen, toast } from '@/ui';
import { announceConnection } from './actions';
import { choose } from './choices';
import { HomeGone } from './HomeGone';
import { useMatch } from './useMatch';

export function ConnectNoteScreen(): ReactNode {
  const t = useTranslate();
  const { matchId, about } = useLocalSearchParams<{ matchId: string; about?: ConnectSubject }>();
  const { match, query } = useMatch(matchId);
  if (match) return <NoteForm match={match} about={about} />;
  return (
    <Screen back="/matches" title={t('matches.action.connectWithNote')}>
      {match === null ? <HomeGone /> : <NotLoaded query={query} />}
    </Screen>
  );
}

function NoteForm({ match: { id, owner }, about }: { match: Match; about: ConnectSubject | undefined }): ReactNode {
  const t = useTranslate();
  const name = owner.firstName;
  const openChat = useOpenChat();
  const whenInFront = useWhenInFront();
  const draftKey = `connect.${id}`;
  const form = useSchemaForm(connectNoteSchema, { note: '' }, draftKey);
  const submission = useSubmission(form, async ({ note }) => {
    haptics.sent();
    const match = await choose(id, 'connect', { about, note });
    // A Connect that was already waiting, perhaps from another device, keeps the note that it had.
    if (note && match.request && match.request.note !== note)
      throw new Problem('invalid_input', t('matches.note.alreadyAsked', { name }));
    draftStore.remove(draftKey);
    if (match.conversationId) announceConnection(match, openChat);
    else toast(t('matches.note.sent', { name }));
    whenInFront(() => goBack('/matches'));
  });

  return (
    <Screen
      back="/matches"
      title={t('matches.note.title', { name })}
      footer={<SubmitButton label={t('matches.action.connect')} submission={submission} />}
    >
      <DraftNotice form={form} />
      <Card>
        <TextField
          control={form.control}
          name="note"
          label={t('matches.note.label')}
          hint={t('matches.note.hint', { most: MAX_CONNECT_NOTE_LENGTH })}
          multiline
        />
      </Card>
      <Callout icon="eye-outline" message={t('matches.note.whoReads', { name })} />
    </Screen>
  );
}
