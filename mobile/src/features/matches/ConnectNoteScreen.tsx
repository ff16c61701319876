import { connectNoteSchema, MAX_CONNECT_NOTE_LENGTH, type ConnectSubject, type Match } from '@movematch/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Problem } from '@/api';
import { useOpenChat } from '@/features/chat';
import { useTranslate } from '@/i18n';
import { haptics } from '@/lib';
import { NotLoaded, Screen, toast } from '@/ui';
import { announceConnection } from './actions';
import { choose } from './choices';
import { HomeGone } from './HomeGone';
import { NoteForm } from './NoteForm';
import { useMatch } from './useMatch';

export function ConnectNoteScreen(): ReactNode {
  const t = useTranslate();
  const { matchId, about } = useLocalSearchParams<{ matchId: string; about?: ConnectSubject }>();
  const { match, query } = useMatch(matchId);
  if (match) return <ConnectNote match={match} about={about} />;
  return (
    <Screen back="/matches" title={t('matches.action.connectWithNote')}>
      {match === null ? <HomeGone /> : <NotLoaded query={query} />}
    </Screen>
  );
}

function ConnectNote({ match: { id, owner }, about }: { match: Match; about: ConnectSubject | undefined }): ReactNode {
  const t = useTranslate();
  const name = owner.firstName;
  const openChat = useOpenChat();
  const send = async (note: string): Promise<void> => {
    haptics.sent();
    const match = await choose(id, 'connect', { about, note });
    // A Connect that was already waiting, perhaps from another device, keeps the note that it had.
    if (note && match.request && match.request.note !== note)
      throw new Problem('invalid_input', t('matches.note.alreadyAsked', { name }));
    if (match.conversationId) announceConnection(match, openChat);
    else toast(t('matches.note.sent', { name }));
  };
  return (
    <NoteForm
      title={t('matches.note.title', { name })}
      back="/matches"
      schema={connectNoteSchema}
      draftKey={`connect.${id}`}
      hint={t('matches.note.hint', { name, most: MAX_CONNECT_NOTE_LENGTH })}
      submitLabel={t('matches.action.connect')}
      send={send}
    />
  );
}
