import type { ChatClientEvents, ChatServerEvents } from '../chat/events';
import type { OfferServerEvents } from '../offers/events';
import type { Topic } from './route';

/** Something worth telling a member about while the app is open. */
export interface Notice {
  kind: 'message' | 'offer' | 'connect';
  fromName: string;
  conversationId?: string;
  matchId?: string;
}

export interface ServerEvents extends ChatServerEvents, OfferServerEvents {
  /** What the member has cached under these topics is out of date. */
  changed: (change: { topics: Topic[] }) => void;
  notice: (notice: Notice) => void;
  /** Sent just before the server closes the socket of a session that has ended. */
  'session.ended': () => void;
}

export type ClientEvents = ChatClientEvents;
