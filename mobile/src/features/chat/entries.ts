import type { Message } from '@movematch/domain';
import { isSameDay } from 'date-fns/isSameDay';
import type { ThreadState, Unsent } from './engine';

export type Delivery = 'sending' | 'sent' | 'read' | 'notSent';

/** One row of a chat. It is flat, so that a row which has not changed is not drawn again. */
export interface Entry extends Pick<Message, 'text' | 'offerId' | 'sentAt'> {
  /** My messages keep their `clientId` as they go from the outbox to the history. */
  id: string;
  kind: Message['kind'] | 'erased';
  /** Null for the other member's messages. */
  delivery: Delivery | null;
  refusal?: string;
  /** Set on the newest line about a viewing, which is drawn as its card. */
  viewingId?: string;
  startsDay: boolean;
  /** Messages just before this one have not been fetched yet. */
  followsGap: boolean;
}

type Undated = Omit<Entry, 'startsDay'>;

/** Newest first, as an inverted list wants them. */
export function toTimeline(
  { history, otherReadSeq }: Pick<ThreadState, 'history' | 'otherReadSeq'>,
  unsent: Unsent[],
  myId: string,
): Entry[] {
  const newestAbout = new Map(history.messages.map(({ viewingId, id }) => [viewingId, id]));
  const stored = history.messages.map(
    ({ id, seq, senderId, clientId, kind, text, offerId, viewingId, sentAt }, index): Undated => {
      const isMine = senderId === myId;
      return {
        id: (isMine && clientId) || id,
        kind: senderId === null ? 'erased' : kind,
        delivery: isMine ? (seq <= otherReadSeq ? 'read' : 'sent') : null,
        followsGap: seq > (history.messages[index - 1]?.seq ?? history.marker) + 1,
        viewingId: viewingId && senderId && newestAbout.get(viewingId) === id ? viewingId : undefined,
        text,
        offerId,
        sentAt,
      };
    },
  );
  const storedIds = new Set(stored.map(({ id }) => id));
  const waiting = unsent
    .filter(({ clientId }) => !storedIds.has(clientId))
    .map(({ clientId, text, queuedAt, refusal }): Undated => ({
      id: clientId,
      kind: 'text',
      delivery: refusal ? 'notSent' : 'sending',
      followsGap: false,
      offerId: null,
      sentAt: queuedAt,
      text,
      refusal,
    }));

  // A message that waited overnight sits below newer ones, and must not bring yesterday back.
  let latest: string | undefined;
  const dated = [...stored, ...waiting].map((entry) => {
    const startsDay = latest === undefined || (entry.sentAt > latest && !isSameDay(entry.sentAt, latest));
    if (startsDay) latest = entry.sentAt;
    return { ...entry, startsDay };
  });
  return dated.reverse();
}
