import { savedHomeRoutes } from '@movematch/domain';
import { about, type RouteCase } from './examples';
import { IN_MATCH, VERIFIED } from './outcomes';

const onMatch = about((scenes) => scenes.waitingMatch());

const onSavedHome = about(async (scenes) => {
  const match = await scenes.waitingMatch();
  await match.other.call(savedHomeRoutes.saveHome, { params: { id: match.id } });
  return match;
});

export const savedHomesCases: RouteCase[] = [
  [savedHomeRoutes.savedHomes, VERIFIED],
  [savedHomeRoutes.saveHome, IN_MATCH, onMatch('other', () => ({ note: 'Ask about the roof' }))],
  // A block has already removed it, and removing is safe to repeat.
  [savedHomeRoutes.unsaveHome, { ...IN_MATCH, blocked: 'ok' }, onSavedHome('other')],
];
