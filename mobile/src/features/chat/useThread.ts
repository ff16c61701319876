import type { Conversation } from '@movematch/domain';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useUser } from '@/auth';
import { useObserved } from '@/lib';
import type { ChatEngine, Thread, ThreadState } from './engine';
import { engineOf } from './liveEngine';

export function useEngine(): ChatEngine {
  const { id } = useUser();
  return useMemo(() => engineOf(id), [id]);
}

/** Holds the conversation open, and so up to date, for as long as its screen is. */
export function useThread(conversationId: string): Thread {
  const engine = useEngine();
  const thread = useMemo(() => engine.thread(conversationId), [engine, conversationId]);
  useEffect(() => thread.open(), [thread]);
  return thread;
}

/** One field at a time, so that a change draws only what shows it. */
export function useThreadField<Field extends keyof ThreadState>({ state }: Thread, field: Field): ThreadState[Field] {
  return useSyncExternalStore(state.subscribe, () => state.get()[field]);
}

/** Null until it is known, and once it is blocked. */
export function useChatSummary(conversationId: string): Conversation | null {
  return useThreadField(useThread(conversationId), 'conversation');
}

/** Puts text in the outbox, as if it had been typed in the chat. */
export function useSendText(conversationId: string): (text: string) => void {
  const { outbox } = useEngine();
  return (text) => outbox.add(conversationId, text);
}

/** How many messages exist only on this device. */
export function useUnsentCount(): number {
  return useObserved(useEngine().outbox.unsent).length;
}
