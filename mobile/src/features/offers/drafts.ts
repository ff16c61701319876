import { draftStore } from '@/storage';

export function offerDraftKey(conversationId: string, parentId = ''): string {
  return `offer/${conversationId}/${parentId}`;
}

/** A counter's draft starts from the other member's words, so it must not outlast them. */
export function dropOfferDrafts(conversationId: string): void {
  const prefix = offerDraftKey(conversationId);
  for (const key of draftStore.keys()) if (key.startsWith(prefix)) draftStore.remove(key);
}
