import { transact } from '../db/transaction';
import { openConversation } from '../features/chat';
import { addMember, type MemberHost, type TestMember } from './members';

export interface ConnectedPair {
  /** Connected first, so the conversation pins `b`'s home. */
  a: TestMember;
  b: TestMember;
  conversationId: string;
}

/** Two verified members, Alex and Blair, in a new conversation. */
export async function connectPair(host: MemberHost): Promise<ConnectedPair> {
  const a = await addMember(host, { firstName: 'Alex' });
  const b = await addMember(host, { firstName: 'Blair' });
  const conversationId = await transact(host.ctx, (work) =>
    openConversation(work, { memberIds: [a.id, b.id], pinnedOwnerId: b.id }),
  );
  return { a, b, conversationId };
}
