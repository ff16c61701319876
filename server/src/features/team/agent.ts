import { contactKey, offersContact, type AgentPurpose, type Contact, type SettlementAgent } from '@movematch/domain';
import { and, eq, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Work } from '../../db/transaction';
import { Refusal, theRow } from '../../errors';
import { refreshScreens } from '../../realtime/announce';
import { transactAs } from '../accounts';
import { sharedDetails } from '../details/tables';
import {
  closeRequest,
  openRequestsOf,
  requireRequest,
  requireStillOpen,
  requireVersion,
  toTeamRequest,
  type RequestRow,
} from './requestRows';
import { settlementAgents } from './tables';

// For each purpose, a member has an agent, an open request to find one, or neither. Never both.

const isAgentOf = (memberId: string, purpose: AgentPurpose): SQL | undefined =>
  and(eq(settlementAgents.userId, memberId), eq(settlementAgents.purpose, purpose));

export async function readAgent(
  ctx: AppContext,
  memberId: string,
  purpose: AgentPurpose = 'main',
): Promise<SettlementAgent | null> {
  const [agent] = await ctx.db.select().from(settlementAgents).where(isAgentOf(memberId, purpose));
  return agent ?? null;
}

async function openSearch(work: Work, memberId: string, purpose: AgentPurpose): Promise<RequestRow | undefined> {
  return (await openRequestsOf(work, memberId, 'settlementFind')).find((search) => search.purpose === purpose);
}

/** Also tells those with whom the member shares their agent. */
async function announceAgent(work: Work, memberId: string): Promise<void> {
  const recipients = await work.db
    .select({ id: sharedDetails.recipientId })
    .from(sharedDetails)
    .where(and(eq(sharedDetails.userId, memberId), eq(sharedDetails.sharesAgent, true)));
  refreshScreens(work, [memberId], 'team');
  if (recipients.length > 0) refreshScreens(work, [memberId, ...recipients.map(({ id }) => id)], 'details');
}

async function putAgent(work: Work, agent: typeof settlementAgents.$inferSelect): Promise<SettlementAgent> {
  await announceAgent(work, agent.userId);
  return work.db
    .insert(settlementAgents)
    .values(agent)
    .onConflictDoUpdate({ target: [settlementAgents.userId, settlementAgents.purpose], set: agent })
    .returning()
    .then(theRow);
}

export async function dropAgent(work: Work, memberId: string, purpose: AgentPurpose): Promise<void> {
  await work.db.delete(settlementAgents).where(isAgentOf(memberId, purpose));
  await announceAgent(work, memberId);
}

export function removeAgent(ctx: AppContext, memberId: string, purpose: AgentPurpose): Promise<void> {
  return transactAs(ctx, { id: memberId, access: 'member' }, (work) => dropAgent(work, memberId, purpose));
}

export function saveOwnAgent(
  ctx: AppContext,
  memberId: string,
  purpose: AgentPurpose,
  { switchConfirmed, ...contact }: Contact & { switchConfirmed: boolean },
): Promise<SettlementAgent> {
  return transactAs(ctx, { id: memberId, access: 'member' }, async (work) => {
    const search = await openSearch(work, memberId, purpose);
    if (search) {
      if (!switchConfirmed) throw new Refusal('switch_unconfirmed', 'We are still finding you a settlement agent.');
      await closeRequest(work, search, 'ownAgent');
    }
    // Correcting the phone number of an agent whom we found does not make them somebody else.
    const before = await readAgent(work, memberId, purpose);
    const source = before && contactKey(before) === contactKey(contact) ? before.source : 'own';
    return putAgent(work, { ...contact, userId: memberId, purpose, source });
  });
}

export function chooseAssignedAgent(
  ctx: AppContext,
  memberId: string,
  id: string,
  version: number,
): Promise<SettlementAgent> {
  return transactAs(ctx, { id: memberId, access: 'member' }, async (work) => {
    const row = await requireRequest(work, id, memberId);
    const agent = await readAgent(work, memberId, row.purpose);
    if (agent && row.contact && contactKey(agent) === contactKey(row.contact)) return agent;

    if (!offersContact(toTeamRequest(row))) requireStillOpen(row);
    requireVersion(row, version);
    if (row.kind !== 'settlementFind' || !row.contact) {
      throw new Refusal('no_contact_assigned', 'No settlement agent has been assigned to this request.');
    }
    const search = await openSearch(work, memberId, row.purpose);
    if (agent || (search && search.id !== id)) {
      throw new Refusal('request_closed', 'You have made another choice since this request was closed.');
    }
    await closeRequest(work, row, 'agentChosen');
    return putAgent(work, { ...row.contact, userId: memberId, purpose: row.purpose, source: 'found' });
  });
}
