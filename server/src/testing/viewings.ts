import {
  chatRoutes,
  detailsRoutes,
  plusDays,
  teamRoutes,
  todayIn,
  viewingRoutes,
  worksheetRoutes,
  type Viewing,
  type WallTime,
} from '@movematch/domain';
import type { ApiClient } from './client';

export { toShareRow } from '../features/details';
export { toWorksheetRow } from '../features/worksheet';

export const TEST_ADDRESS = '12 Invented Street';

export function viewingTime(daysAhead = 7, time = '10:30'): WallTime {
  return { date: plusDays(todayIn('NSW', new Date()), daysAhead), time };
}

/** The id of the home of the member that `client` is chatting with. */
export async function theirHomeId(client: ApiClient, conversationId: string): Promise<string> {
  const chat = await client.call(chatRoutes.conversation, { params: { id: conversationId } });
  return String([chat.pinnedProperty, chat.otherProperty].find((home) => home?.ownerId === chat.other?.id)?.id);
}

export async function askToView(visitor: ApiClient, conversationId: string, when = viewingTime()): Promise<Viewing> {
  const body = { ...when, homeId: await theirHomeId(visitor, conversationId) };
  return visitor.call(viewingRoutes.propose, { params: { id: conversationId }, body });
}

/** A confirmed viewing of the owner's home, as the owner reads it. */
export async function arrangeViewing(
  { visitor, owner, conversationId }: { visitor: ApiClient; owner: ApiClient; conversationId: string },
  { when = viewingTime(), address = TEST_ADDRESS }: { when?: WallTime; address?: string } = {},
): Promise<Viewing> {
  const { id, version } = await askToView(visitor, conversationId, when);
  return owner.call(viewingRoutes.accept, { params: { id }, body: { version, address } });
}

/** The part of a full life that is stored encrypted, and a viewing each way. */
export async function viewAndShare(
  { member, partner, conversationId }: { member: ApiClient; partner: ApiClient; conversationId: string },
  canary: (field: string) => string,
): Promise<void> {
  const address = canary('sealed address');
  await arrangeViewing({ visitor: partner, owner: member, conversationId }, { address });
  await arrangeViewing({ visitor: member, owner: partner, conversationId }, { address: "Partner's street" });
  const body = { legalName: canary('sealed contract name'), phone: '0491 570 006', agent: true };
  await member.call(detailsRoutes.change, { params: { id: conversationId }, body });
  await member.call(worksheetRoutes.save, { body: { loanOwingAud: 123_457 } });
  await member.call(teamRoutes.saveBuyingAgent, { body: { name: canary('buying agent'), firm: 'F', licence: '1' } });
}
