import type { TypedDetails } from '@movematch/domain';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Work } from '../../db/transaction';
import { refreshScreens } from '../../realtime/announce';
import { sealJson, unsealJson } from '../../security/sealedJson';
import { sharedDetails } from './tables';

/** From one member to another. */
export interface Direction {
  userId: string;
  recipientId: string;
}

/** A row of `shared_details`, decrypted. */
export interface Share extends Direction, TypedDetails {
  isAddressHeld: boolean;
  sharesAgent: boolean;
}

const NOTHING = { legalName: null, phone: null, address: null, isAddressHeld: false, sharesAgent: false };

/** Names both members, so that a sealed value opens for no other recipient. */
const placeOf = ({ userId, recipientId }: Direction): string => `${userId} ${recipientId}`;

export const goes = ({ userId, recipientId }: Direction): SQL | undefined =>
  and(eq(sharedDetails.userId, userId), eq(sharedDetails.recipientId, recipientId));

/** The last changed first. */
export async function loadShares(ctx: AppContext, where: SQL | undefined, limit?: number): Promise<Share[]> {
  const query = ctx.db.select().from(sharedDetails).where(where).orderBy(desc(sharedDetails.changedAt));
  return (await (limit ? query.limit(limit) : query)).map(({ sealedDetails, ...row }) => ({
    ...row,
    ...unsealJson<TypedDetails>(ctx.keys.for('shared-details'), placeOf(row), sealedDetails),
  }));
}

export async function readShare(ctx: AppContext, direction: Direction): Promise<Share> {
  return (await loadShares(ctx, goes(direction)))[0] ?? { ...direction, ...NOTHING };
}

/** Deletes shares, and has both members' apps drop their copies. */
export async function dropShares(work: Work, where: SQL | undefined): Promise<void> {
  const dropped = await work.db.delete(sharedDetails).where(where).returning();
  const members = new Set(dropped.flatMap(({ userId, recipientId }) => [userId, recipientId]));
  if (members.size > 0) refreshScreens(work, [...members], 'details');
}

export function toShareRow(
  ctx: AppContext,
  { legalName, phone, address, ...plain }: Share,
): typeof sharedDetails.$inferSelect {
  const sealedDetails = sealJson(ctx.keys.for('shared-details'), placeOf(plain), { legalName, phone, address });
  return { ...plain, sealedDetails, changedAt: ctx.clock.now() };
}

export async function writeShare(work: Work, share: Share): Promise<void> {
  const { userId, recipientId, legalName, phone, address, sharesAgent } = share;
  if (!(legalName || phone || address || sharesAgent)) return dropShares(work, goes(share));

  const row = toShareRow(work, share);
  await work.db
    .insert(sharedDetails)
    .values(row)
    .onConflictDoUpdate({ target: [sharedDetails.userId, sharedDetails.recipientId], set: row });
  refreshScreens(work, [userId, recipientId], 'details');
}

/** The address as the recipient may see it. */
export const visibleAddress = (share: Share): string | null => (share.isAddressHeld ? null : share.address);
