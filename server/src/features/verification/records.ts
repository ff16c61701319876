import {
  attemptsLeft,
  type CalendarDate,
  type IdentityDetails,
  type MyVerification,
  type Verification,
} from '@movematch/domain';
import { and, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { alias, QueryBuilder } from 'drizzle-orm/pg-core';
import type { AppContext } from '../../context';
import { theRow } from '../../errors';
import { sealJson, unsealJson } from '../../security/sealedJson';
import { users } from '../accounts/tables';
import { verifications } from './tables';

type VerificationRow = typeof verifications.$inferSelect;

export function sealDetails(ctx: AppContext, id: string, details: IdentityDetails): string {
  return sealJson(ctx.keys.for('identity'), id, details);
}

export function unsealDetails(ctx: AppContext, row: Pick<VerificationRow, 'id' | 'sealedDetails'>): IdentityDetails {
  return unsealJson(ctx.keys.for('identity'), row.id, row.sealedDetails);
}

export function withoutDetails(row: VerificationRow): Omit<Verification, keyof IdentityDetails> {
  return {
    id: row.id,
    userId: row.userId,
    status: row.status,
    reason: row.reason,
    submittedAt: row.submittedAt.toISOString(),
    reviewedAt: row.reviewedAt?.toISOString() ?? null,
  };
}

function toVerification(ctx: AppContext, row: VerificationRow): Verification {
  return { ...unsealDetails(ctx, row), ...withoutDetails(row) };
}

const earlier = alias(verifications, 'earlier');

/** A column for any query on `users`: that member's rejections since staff last unlocked them. */
export const rejectionCount: SQL<number> = sql`${new QueryBuilder({ casing: 'snake_case' })
  .select({ count: sql`count(*)` })
  .from(earlier)
  .where(and(eq(earlier.userId, users.id), eq(earlier.status, 'rejected'), isNull(earlier.unlockedAt)))}`.mapWith(
  Number,
);

export async function readMyVerification(ctx: AppContext, memberId: string): Promise<MyVerification> {
  const { status, rejections, latest } = await ctx.db
    .select({ status: users.verificationStatus, rejections: rejectionCount, latest: verifications })
    .from(users)
    .leftJoin(verifications, eq(verifications.userId, users.id))
    .where(eq(users.id, memberId))
    .orderBy(desc(verifications.submittedAt))
    .limit(1)
    .then(theRow);
  const left = attemptsLeft(rejections);
  return { ...(latest && toVerification(ctx, latest)), status, attemptsLeft: left, locked: left === 0 };
}

/** Every submission of a member's, decrypted, oldest first. */
export async function readVerifications(ctx: AppContext, memberId: string): Promise<Verification[]> {
  const rows = await ctx.db
    .select()
    .from(verifications)
    .where(eq(verifications.userId, memberId))
    .orderBy(verifications.submittedAt);
  return rows.map((row) => toVerification(ctx, row));
}

export async function readBirthDates(ctx: AppContext, memberId: string): Promise<CalendarDate[]> {
  return (await readVerifications(ctx, memberId)).map(({ dob }) => dob);
}
