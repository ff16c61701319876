import type { ConnectRequest, ConnectSubject, Match } from '@movematch/domain';
import { toProblem } from '@/api';
import { i18n } from '@/i18n';
import { haptics } from '@/lib';
import { toast, toastFailure, toastProblem } from '@/ui';
import { choose, stageOf, type Choice } from './choices';
import { replaceMatch } from './savedMatches';

function attempt(id: string, choice: Choice, onSaved?: (match: Match) => void, body?: ConnectRequest): Promise<void> {
  return choose(id, choice, body).then(
    (match) => onSaved?.(match),
    (failure: unknown) => {
      if (toProblem(failure).code !== 'not_found')
        return toastProblem(failure, () => attempt(id, choice, onSaved, body));
      replaceMatch(id, null);
      toastFailure(i18n.t('matches.done.gone'));
    },
  );
}

/** Says nothing while the other member has yet to answer. */
export function announceConnection({ conversationId, owner }: Match, openChat: (id: string) => void): void {
  if (!conversationId) return;
  haptics.agreed();
  toast(i18n.t('matches.done.connected', { name: owner.firstName }), {
    label: i18n.t('matches.action.openChat'),
    onPress: () => openChat(conversationId),
  });
}

export function connect({ id }: Match, openChat: (id: string) => void, about?: ConnectSubject): Promise<void> {
  haptics.sent();
  return attempt(id, 'connect', (match) => announceConnection(match, openChat), { about });
}

export function withdraw({ id }: Match): Promise<void> {
  return attempt(id, 'withdraw', () => toast(i18n.t('matches.done.withdrawn')));
}

export function hide(match: Match): Promise<void> {
  const name = match.owner.firstName;
  if (stageOf(match) === 'waiting')
    toast(i18n.t('matches.done.hiddenWhileWaiting', { name }), {
      label: i18n.t('matches.action.withdraw'),
      onPress: () => withdraw(match),
    });
  else toast(i18n.t('matches.done.hidden', { name }), { label: i18n.t('common.undo'), onPress: () => unhide(match) });
  return attempt(match.id, 'hide');
}

export function unhide({ id }: Match): Promise<void> {
  return attempt(id, 'unhide', () => toast(i18n.t('matches.done.unhidden')));
}
