import { savedHomeRoutes, type Match } from '@movematch/domain';
import { router } from 'expo-router';
import { request } from '@/api';
import { i18n } from '@/i18n';
import { ask, toast, toastProblem } from '@/ui';
import { expecting } from '../choices';
import { storeSaved } from '../savedMatches';

/** Saves a home, with a note or keeping the one that it has. Null takes it off the list. */
export async function setSaved(id: string, saved: { note?: string } | null): Promise<void> {
  const params = { id };
  const shown: Match['saved'] = saved && { note: saved.note ?? '' };
  const outcome = { saved: shown };
  await expecting(id, outcome, async () => {
    await (saved
      ? request(savedHomeRoutes.saveHome, { params, body: saved })
      : request(savedHomeRoutes.unsaveHome, { params }));
    storeSaved(id, shown);
    return outcome;
  });
}

export const openNote = (id: string): void => router.push(`/saved/note/${id}`);

/** `isQuiet` is for a screen that offers the note itself. */
export function saveHome(id: string, isQuiet = false): Promise<void> {
  const addNote = { label: i18n.t('matches.saved.addNote'), onPress: () => openNote(id) };
  return setSaved(id, {}).then(
    () => (isQuiet ? undefined : toast(i18n.t('matches.saved.added'), addNote)),
    (failure: unknown) => toastProblem(failure, () => saveHome(id, isQuiet)),
  );
}

function remove(id: string): Promise<void> {
  return setSaved(id, null).then(
    () => toast(i18n.t('matches.saved.removed')),
    (failure: unknown) => toastProblem(failure, () => remove(id)),
  );
}

export async function unsaveHome(id: string, note: string): Promise<void> {
  const question = {
    title: i18n.t('matches.saved.removeQuestion'),
    message: i18n.t('matches.saved.removeLosesNote'),
    confirmLabel: i18n.t('matches.saved.remove'),
    destructive: true,
  };
  if (!note || (await ask(question))) await remove(id);
}
