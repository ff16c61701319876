import { DAY_MS } from '@movematch/domain';
import { and, desc, eq, inArray, lte, notInArray } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { networkOf } from '../../security/limits';
import { knownSources } from './tables';

/** Where a request comes from. */
export interface Source {
  ip: string;
  deviceId: string;
  /** False when its id has only just been made. */
  keepsCookies: boolean;
}

type SourceKind = (typeof knownSources.$inferSelect)['kind'];

const KEPT_OF_EACH_KIND = 10;
/** Stands in for a missing account, so that its look-up takes as long. */
const NOBODY = '00000000-0000-0000-0000-000000000000';

const fingerprintOf = (ctx: AppContext, userId: string, kind: SourceKind, name: string): string =>
  ctx.keys.sign('known-source', `${userId} ${kind} ${name}`);

/** What this member has signed in from before: the device itself, only its network, or neither. */
export async function recognise(
  ctx: AppContext,
  userId: string | undefined,
  { ip, deviceId }: Source,
): Promise<SourceKind | undefined> {
  const id = userId ?? NOBODY;
  const fingerprints = [fingerprintOf(ctx, id, 'device', deviceId), fingerprintOf(ctx, id, 'network', networkOf(ip))];
  const known = await ctx.db
    .select({ kind: knownSources.kind })
    .from(knownSources)
    .where(and(eq(knownSources.userId, id), inArray(knownSources.fingerprint, fingerprints)));
  return (known.find(({ kind }) => kind === 'device') ?? known[0])?.kind;
}

export async function remember(ctx: AppContext, userId: string, kind: SourceKind, name: string): Promise<void> {
  const { fingerprint, lastUsedAt } = knownSources;
  const now = ctx.clock.now();
  // At most one write a day, since a device is remembered at every refresh.
  const written = await ctx.db
    .insert(knownSources)
    .values({ userId, kind, fingerprint: fingerprintOf(ctx, userId, kind, name), lastUsedAt: now })
    .onConflictDoUpdate({
      target: [knownSources.userId, fingerprint],
      set: { lastUsedAt: now },
      setWhere: lte(lastUsedAt, new Date(now.getTime() - DAY_MS)),
    })
    .returning({ fingerprint });
  if (written.length === 0) return;

  const ofThisKind = and(eq(knownSources.userId, userId), eq(knownSources.kind, kind));
  const latest = ctx.db
    .select({ fingerprint })
    .from(knownSources)
    .where(ofThisKind)
    .orderBy(desc(lastUsedAt))
    .limit(KEPT_OF_EACH_KIND);
  await ctx.db.delete(knownSources).where(and(ofThisKind, notInArray(fingerprint, latest)));
}

/** For a request that has proved itself with the password or a reset code. */
export async function rememberSource(ctx: AppContext, userId: string, { ip, deviceId }: Source): Promise<void> {
  await remember(ctx, userId, 'device', deviceId);
  await remember(ctx, userId, 'network', networkOf(ip));
}
