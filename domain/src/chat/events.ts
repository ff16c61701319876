import { z } from 'zod';
import type { ErrorBody, ErrorCode } from '../api/errors';
import { clientIdSchema, idSchema } from '../api/shapes';
import { messageTextSchema, seqSchema, type Message } from './message';

const NEEDS_OBJECT = 'Send an object.';

export const sendFrameSchema = z.object(
  { clientId: clientIdSchema, conversationId: idSchema, text: messageTextSchema },
  NEEDS_OBJECT,
);
export type SendFrame = z.output<typeof sendFrameSchema>;

const readMarkerSchema = z.union(
  [seqSchema, idSchema, z.iso.datetime({ offset: true })],
  'Give the seq, id or sentAt of the last message read.',
);

export const readFrameSchema = z.object({ conversationId: idSchema, upTo: readMarkerSchema }, NEEDS_OBJECT);
export type ReadFrame = z.output<typeof readFrameSchema>;

/** The message is committed. A repeat of its `clientId` gets the same acknowledgement. */
export interface MessageAck extends Pick<Message, 'id' | 'conversationId' | 'seq' | 'sentAt'> {
  clientId: string;
}

/** Goes to both members when a read marker moves. */
export interface ReadReceipt extends ReadFrame {
  /** Always a seq, however the reader named the message. */
  upTo: number;
  readerId: string;
  readAt: string;
  /** What the reader still has unread in this conversation. */
  unreadCount: number;
}

/** The answer to a frame that was not accepted. It carries the frame's ids when they were well formed. */
export interface FrameRefusal extends ErrorBody {
  clientId?: string;
  conversationId?: string;
}

const RETRYABLE: readonly ErrorCode[] = ['rate_limited', 'unavailable', 'server_error'];

/** Whether to send the same frame again later. Every other refusal is final. */
export function isRetryable(refusal: Pick<FrameRefusal, 'code'>): boolean {
  return RETRYABLE.includes(refusal.code);
}

export interface ChatClientEvents {
  'message.send': (frame: SendFrame) => void;
  'message.read': (frame: ReadFrame) => void;
}

export interface ChatServerEvents {
  /** Goes to every device of both members. It can repeat or overtake another, so merge by `seq`. */
  'message.new': (message: Message) => void;
  'message.ack': (ack: MessageAck) => void;
  'message.read': (receipt: ReadReceipt) => void;
  'message.error': (refusal: FrameRefusal) => void;
  'conversation.blocked': (block: { conversationId: string }) => void;
}
