import { randomUUID } from 'expo-crypto';
import { dropUnshownReads, eraseReads, request } from '@/api';
import { currentUser } from '@/auth';
import { dropOfferDrafts } from '@/features/offers';
import { connection } from '@/socket';
import { cacheStore, draftStore, outboxStore } from '@/storage';
import { ChatEngine, type ChatPorts } from './engine';
import { showSeen } from './inboxCache';

let live: { memberId: string; engine: ChatEngine } | undefined;

// Not left to an effect's clean-up, which would run after the stores have been wiped.
currentUser.subscribe(() => {
  if (live?.memberId === currentUser.get()?.id) return;
  live?.engine.stop();
  live = undefined;
});

function devicePorts(memberId: string): ChatPorts {
  return {
    memberId,
    connection,
    call: request as ChatPorts['call'],
    stores: { outbox: outboxStore, history: cacheStore, drafts: draftStore },
    timers: {
      now: Date.now,
      after(ms, task) {
        const timer = setTimeout(task, ms);
        return () => clearTimeout(timer);
      },
    },
    newId: randomUUID,
    listener: {
      seen: showSeen,
      closed: (ids) => eraseReads(...ids),
      otherLeft(conversationId, otherId) {
        dropUnshownReads(conversationId, otherId);
        dropOfferDrafts(conversationId);
      },
    },
  };
}

/** The signed-in member's engine, which lasts as long as their session. */
export function engineOf(memberId: string): ChatEngine {
  live ??= { memberId, engine: new ChatEngine(devicePorts(memberId)) };
  return live.engine;
}
