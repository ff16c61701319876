import type { Match } from '@movematch/domain';
import { toProblem } from '@/api';
import { i18n } from '@/i18n';
import { toast, toastFailure } from '@/ui';
import { choose, type Choice } from './choices';
import { replaceMatch } from './savedMatches';

async function attempt({ id }: Match, choice: Choice): Promise<Match | undefined> {
  try {
    return await choose(id, choice);
  } catch (error) {
    const { code, message } = toProblem(error);
    if (code === 'not_found') replaceMatch(id, null);
    toastFailure(code === 'not_found' ? i18n.t('matches.done.gone') : message);
    return undefined;
  }
}

export async function connect(match: Match, openChat: (id: string) => void): Promise<void> {
  const conversationId = (await attempt(match, 'connect'))?.conversationId;
  if (!conversationId) return;
  toast(i18n.t('matches.done.connected', { name: match.owner.firstName }), {
    label: i18n.t('matches.action.openChat'),
    onPress: () => openChat(conversationId),
  });
}

export async function withdraw(match: Match): Promise<void> {
  if (await attempt(match, 'withdraw')) toast(i18n.t('matches.done.withdrawn'));
}

export async function hide(match: Match): Promise<void> {
  toast(i18n.t('matches.done.hidden', { name: match.owner.firstName }), {
    label: i18n.t('common.undo'),
    onPress: () => unhide(match),
  });
  await attempt(match, 'hide');
}

export async function unhide(match: Match): Promise<void> {
  if (await attempt(match, 'unhide')) toast(i18n.t('matches.done.unhidden'));
}
