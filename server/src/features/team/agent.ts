import { contactKey, offersContact, type Contact, type SettlementAgent } from '@movematch/domain';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Work } from '../../db/transaction';
import { Refusal, theRow } from '../../errors';
import { refreshScreens } from '../../realtime/announce';
import { transactAs } from '../accounts';
import {
  closeRequest,
  openRequestsOf,
  requireRequest,
  requireStillOpen,
  requireVersion,
  toTeamRequest,
} from './requestRows';
import { settlementAgents } from './tables';

// A member has an agent, an open request to find one, or neither. Never both.

export async function readAgent(ctx: AppContext, memberId: string): Promise<SettlementAgent | null> {
  const [agent] = await ctx.db.select().from(settlementAgents).where(eq(settlementAgents.userId, memberId));
  return agent ?? null;
}

async function putAgent(work: Work, agent: SettlementAgent): Promise<SettlementAgent> {
  refreshScreens(work, [agent.userId], 'team');
  return work.db
    .insert(settlementAgents)
    .values(agent)
    .onConflictDoUpdate({ target: [settlementAgents.userId, settlementAgents.purpose], set: agent })
    .returning()
    .then(theRow);
}

export async function dropAgent(work: Work, memberId: string): Promise<void> {
  await work.db.delete(settlementAgents).where(eq(settlementAgents.userId, memberId));
  refreshScreens(work, [memberId], 'team');
}

export function removeAgent(ctx: AppContext, memberId: string): Promise<void> {
  return transactAs(ctx, { id: memberId, access: 'member' }, (work) => dropAgent(work, memberId));
}

export function saveOwnAgent(
  ctx: AppContext,
  memberId: string,
  { switchConfirmed, ...contact }: Contact & { switchConfirmed: boolean },
): Promise<SettlementAgent> {
  return transactAs(ctx, { id: memberId, access: 'member' }, async (work) => {
    const [search] = await openRequestsOf(work, memberId, 'settlementFind');
    if (search) {
      if (!switchConfirmed) throw new Refusal('switch_unconfirmed', 'We are still finding you a settlement agent.');
      await closeRequest(work, search, 'ownAgent');
    }
    // Correcting the phone number of an agent whom we found does not make them somebody else.
    const before = await readAgent(work, memberId);
    const source = before && contactKey(before) === contactKey(contact) ? before.source : 'own';
    return putAgent(work, { ...contact, userId: memberId, source });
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
    const agent = await readAgent(work, memberId);
    if (agent && row.contact && contactKey(agent) === contactKey(row.contact)) return agent;

    if (!offersContact(toTeamRequest(row))) requireStillOpen(row);
    requireVersion(row, version);
    if (row.kind !== 'settlementFind' || !row.contact) {
      throw new Refusal('no_contact_assigned', 'No settlement agent has been assigned to this request.');
    }
    const [search] = await openRequestsOf(work, memberId, 'settlementFind');
    if (agent || (search && search.id !== id)) {
      throw new Refusal('request_closed', 'You have made another choice since this request was closed.');
    }
    await closeRequest(work, row, 'agentChosen');
    return putAgent(work, { ...row.contact, userId: memberId, source: 'found' });
  });
}
