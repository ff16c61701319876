import { MAX_SAVED_NOTE_LENGTH, savedHomeRoutes, savedNoteSchema } from '@movematch/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useRead } from '@/api';
import { useTranslate } from '@/i18n';
import { homeTitle, NotLoaded, Screen, toast } from '@/ui';
import { NoteForm } from '../NoteForm';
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
  const header = { title: t('matches.saved.myNote'), back: '/saved' } as const;
  if (note === undefined && !query.data)
    return (
      <Screen {...header}>
        <NotLoaded query={query} />
      </Screen>
    );
  return (
    <NoteForm
      {...header}
      subtitle={match && homeTitle(match.property)}
      schema={savedNoteSchema}
      draftKey={`savedHome.${id}`}
      note={note}
      hint={t('matches.saved.noteHint', { most: MAX_SAVED_NOTE_LENGTH })}
      submitLabel={t('common.save')}
      send={(typed) => setSaved(id, { note: typed }).then(() => toast(t('matches.saved.noteSaved')))}
    />
  );
}
