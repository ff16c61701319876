import { matchRoutes, type ConnectRequest, type Match } from '@movematch/domain';
import { refreshTopics, request, resendingIfLost } from '@/api';
import { observable, useObserved } from '@/lib';
import { addToView, replaceMatch } from './savedMatches';

interface Outcome {
  iConnected?: boolean;
  isHidden?: boolean;
  saved?: Match['saved'];
}

const OUTCOMES = {
  connect: { iConnected: true, isHidden: false },
  withdraw: { iConnected: false },
  hide: { isHidden: true },
  unhide: { isHidden: false },
} satisfies Record<string, Outcome>;

export type Choice = keyof typeof OUTCOMES;
type Expectations = Readonly<Record<string, Outcome | undefined>>;

// Laid over the saved matches, not written into them, so that a read already under way cannot undo a tap.
const expected = observable<Expectations>({});
let lastRequest: Promise<unknown> = Promise.resolve();

const afterDrawing = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

/** Shows the outcome at once, and takes it back if `send` fails. It must be safe to repeat, for a lost reply. */
export async function expecting<Result extends object>(
  id: string,
  change: Outcome,
  send: () => Promise<Result>,
): Promise<Result> {
  const outcome = { ...expected.get()[id], ...change };
  expected.set({ ...expected.get(), [id]: outcome });
  const stopExpecting = (): void => {
    const { [id]: latest, ...others } = expected.get();
    if (latest === outcome) expected.set(others);
  };

  // In turn, so that a quick Undo cannot overtake its Hide.
  const sent = lastRequest.then(afterDrawing).then(() => resendingIfLost(send));
  lastRequest = sent.catch(stopExpecting);
  try {
    return await sent;
  } finally {
    void refreshTopics('matches').then(stopExpecting);
  }
}

export function choose(id: string, choice: Choice, body?: ConnectRequest): Promise<Match> {
  const params = { id };
  const chosen = expecting(id, OUTCOMES[choice], async () => {
    const match = await (choice === 'connect'
      ? request(matchRoutes.connect, { params, body })
      : request(matchRoutes[choice], { params }));
    replaceMatch(id, match);
    return match;
  });
  // A view shows only the cards that belong in it, so a refusal takes this back too.
  if (choice === 'connect' || choice === 'hide') addToView(choice === 'hide' ? 'hidden' : 'waiting', id);
  return chosen;
}

export function useExpectedChoices(): Expectations {
  return useObserved(expected);
}

export function withChoices(match: Match, expectations: Expectations): Match {
  const outcome = expectations[match.id];
  if (!outcome) return match;
  const { iConnected = match.iConnected, isHidden = match.status === 'hidden', saved = match.saved } = outcome;
  const status = isHidden ? 'hidden' : match.conversationId ? 'connected' : 'suggested';
  return { ...match, iConnected, saved, status };
}

/** `connecting` lasts from my tap until the server names our conversation. */
export type Stage = 'suggested' | 'incoming' | 'waiting' | 'connecting' | 'connected';

export function stageOf({ conversationId, iConnected, theyConnected }: Match): Stage {
  if (conversationId) return 'connected';
  if (iConnected) return theyConnected ? 'connecting' : 'waiting';
  return theyConnected ? 'incoming' : 'suggested';
}
