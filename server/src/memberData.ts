import type { DataExport } from '@movematch/domain';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { AppContext } from './context';
import type { Db } from './db/database';
import type { Work } from './db/transaction';

/**
 * One part of a member's export. It may read whole rows: the export's schema lets through only the fields that it names.
 * A list that can grow large comes as batches, so that it is never all in memory.
 */
export type ExportSection = (ctx: AppContext, memberId: string) => PromiseLike<unknown> | AsyncIterable<unknown[]>;

type MemberStep = (work: Work, memberId: string) => PromiseLike<unknown>;
type PairStep = (work: Work, pair: readonly [string, string]) => PromiseLike<unknown>;

/** What a feature does with the records that it holds about members. Each step runs under those members' locks. */
export interface MemberData {
  /** Its tables that hold what members typed. Their files are rewritten after a purge. */
  textTables?: PgTable[];
  exportSections?: Partial<Record<keyof DataExport, ExportSection>>;
  /** Their profile, photos, verification or standing has changed. */
  onChange?: MemberStep;
  /** The first member has hidden the second. */
  onHide?: PairStep;
  /** The first member has blocked the second. */
  onBlock?: PairStep;
  onSuspension?: MemberStep;
  /** Their sale has settled, or they have sold elsewhere. */
  onHomeSold?: MemberStep;
  /** They have found their next home elsewhere. */
  onBoughtElsewhere?: MemberStep;
  /** The member has tapped "We've moved". Their profile stays, out of matching. */
  onMoveEnded?: MemberStep;
  /** The member starts again with a new home, which must inherit nothing from the last. */
  onNewMove?: MemberStep;
  onDeletionRequest?: MemberStep;
  /** Follows every `onDeletionRequest`, so that a slow photo store holds up none of their announcements. */
  destroyFiles?: MemberStep;
  /** Blanks what the member wrote in rows that others keep. Foreign keys then delete or unlink the rest. */
  onPurge?: MemberStep;

  /** The keys of its files in the photo store. A backup holds these and no others. */
  storedFiles?: (db: Db) => Promise<string[]>;
  /** In restored data that no server is using, stops again what `newer` says has been stopped since the backup. */
  carryOver?: (ctx: AppContext, newer: Db) => Promise<void>;
  /** Ends every restore, with or without newer data. */
  onRestore?: (ctx: AppContext) => Promise<void>;
  /** Drops what only the lost secret key could read. */
  onKeyLost?: (work: Work) => PromiseLike<unknown>;
}

/** Features take their turns in the order of `FEATURES`, which is also the order in which locks are taken. */
export async function forEachFeature(
  ctx: AppContext,
  step: (feature: MemberData) => PromiseLike<unknown> | undefined,
): Promise<void> {
  for (const feature of ctx.memberData) await step(feature);
}
