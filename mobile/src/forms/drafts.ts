import { NoReply } from '@/api';
import { draftStore } from '@/storage';

export interface Draft {
  /** The fields that differ from what the form opened with. */
  edits: object;
  /** It was submitted and no answer came, perhaps because the app was closed. */
  isUnanswered: boolean;
}

// The mark is stored among the fields, so that it goes when the draft does.
type StoredDraft = { $unanswered?: true };

export function readDraft(key: string): Draft | undefined {
  const stored = draftStore.read<StoredDraft>(key);
  if (!stored) return undefined;
  const { $unanswered, ...edits } = stored;
  return { edits, isUnanswered: $unanswered === true };
}

export function saveDraft(key: string, edits: unknown, isUnanswered = readDraft(key)?.isUnanswered): void {
  if (edits) draftStore.write(key, { ...edits, $unanswered: isUnanswered || undefined });
  else draftStore.remove(key);
}

/** Marks the draft as unanswered from before `send` begins until the server is heard from. */
export async function sendingDraft(key: string | undefined, send: () => Promise<unknown>): Promise<unknown> {
  if (!key) return send();
  const mark = (isUnanswered: boolean): void => saveDraft(key, readDraft(key)?.edits, isUnanswered);
  const wasUnanswered = readDraft(key)?.isUnanswered ?? false;
  mark(true);
  return send().then(
    () => mark(false),
    (failure: unknown) => {
      mark(wasUnanswered || failure instanceof NoReply);
      throw failure;
    },
  );
}
