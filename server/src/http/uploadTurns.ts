import pLimit, { type LimitFunction } from 'p-limit';
import { perServer, type AppContext } from '../context';

/** The app sends one at a time. The rest is room for retries while a dropped connection still holds its turn. */
const UPLOADS_AT_ONCE = 3;

const sendersAt = perServer(() => new Map<string, { inTurn: LimitFunction; uploads: number }>());

/** A sender's further uploads wait unread, so that nobody can fill the memory that all uploads share. */
export async function inUploadTurn<Result>(
  ctx: AppContext,
  senderId: string,
  task: () => Promise<Result>,
): Promise<Result> {
  const senders = sendersAt(ctx);
  const sender = senders.get(senderId) ?? { inTurn: pLimit(UPLOADS_AT_ONCE), uploads: 0 };
  senders.set(senderId, sender);
  sender.uploads++;
  try {
    return await sender.inTurn(task);
  } finally {
    if (--sender.uploads === 0) senders.delete(senderId);
  }
}
