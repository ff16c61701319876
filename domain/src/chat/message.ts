import { z } from 'zod';
import { instantSchema } from '../api/shapes';
import { wholeNumber } from '../values/numbers';
import { exactText } from '../values/text';

export const MAX_MESSAGE_LENGTH = 2000;

export const MESSAGE_KINDS = ['text', 'offer', 'system'] as const;

export const MAX_SEQ = 2 ** 31 - 1;
export const seqSchema = wholeNumber(0, MAX_SEQ);

const TYPE_A_MESSAGE = 'Type a message first.';

/** Never trimmed or normalised: a message arrives exactly as it was typed. */
export const messageTextSchema = exactText(MAX_MESSAGE_LENGTH, TYPE_A_MESSAGE).regex(/\S/, TYPE_A_MESSAGE);

export const messageSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  /** Its place in the conversation: from 1, with no gaps. */
  seq: z.number(),
  /** Null once the sender has been purged. The message is then a placeholder with no text. */
  senderId: z.string().nullable(),
  /** Null for messages that the server wrote. */
  clientId: z.string().nullable(),
  kind: z.enum(MESSAGE_KINDS),
  text: z.string().nullable(),
  /** The offer that a card shows, or that a system line is about. */
  offerId: z.string().nullable(),
  /** The viewing that a system line is about. */
  viewingId: z.string().nullish(),
  sentAt: instantSchema,
  /** When the recipient read it. */
  readAt: instantSchema.nullable(),
});
export type Message = z.infer<typeof messageSchema>;
