import {
  attemptsLeft,
  exactText,
  idSchema,
  MAX_MEMBER_SEARCH_LENGTH,
  type MemberRecord,
  type Page,
  type ParsedInput,
  type staffRoutes,
} from '@movematch/domain';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context';
import { notFound } from '../../errors';
import { decodeCursor, pageOf } from '../../http/cursors';
import { EMAIL_KEY, NAME_KEY, searchForm, users } from '../accounts/tables';
import { rejectionCount } from '../verification';

const KEYS = { name: NAME_KEY, email: EMAIL_KEY };
type SearchBy = keyof typeof KEYS;

const positionSchema = z.tuple([z.enum(['name', 'email']), exactText(MAX_MEMBER_SEARCH_LENGTH), idSchema]);
const HIGHEST_CHARACTER = '\u{10FFFF}';

async function selectMembers(
  ctx: AppContext,
  where: SQL | undefined,
  sortKey: SQL<string> = NAME_KEY,
  limit = 1,
): Promise<(MemberRecord & { sortKey: string })[]> {
  const { id, firstName, lastInitial, email, emailConfirmedAt, role, status, verificationStatus } = users;
  const shown = { id, firstName, lastInitial, email, emailConfirmedAt, role, status, verificationStatus };
  const rows = await ctx.db
    .select({
      ...shown,
      createdAt: users.createdAt,
      suspendedAt: users.suspendedAt,
      sortKey,
      rejections: rejectionCount,
    })
    .from(users)
    .where(where)
    .orderBy(sortKey, id)
    .limit(limit);
  return rows.map(({ rejections, emailConfirmedAt, ...row }) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    suspendedAt: row.suspendedAt?.toISOString() ?? null,
    emailConfirmed: emailConfirmedAt !== null,
    verificationLocked: attemptsLeft(rejections) === 0,
  }));
}

export async function readMemberRecord(ctx: AppContext, memberId: string): Promise<MemberRecord> {
  const [member] = await selectMembers(ctx, eq(users.id, memberId));
  if (!member) throw notFound('member');
  return member;
}

/** We keep only an initial, so "Margaret Thompson" and "Margaret T." both look for "Margaret T". */
function namePrefix(search: string): string {
  return search.replace(/\s+/g, ' ').replace(/ (\S)\S*$/u, ' $1');
}

/** By name, or by email when no name starts that way. Each page is one range of one index. */
export async function searchMembers(
  ctx: AppContext,
  { search, limit, cursor }: ParsedInput<typeof staffRoutes.members>['query'],
): Promise<Page<MemberRecord>> {
  const position = cursor === undefined ? undefined : decodeCursor(positionSchema, cursor);
  const pageBy = async (by: SearchBy): Promise<Page<MemberRecord>> => {
    const key = KEYS[by];
    const prefix = searchForm(sql`${by === 'name' ? namePrefix(search) : search}::text`);
    const startsWith = sql`${key} >= ${prefix} and ${key} < (${prefix} || ${HIGHEST_CHARACTER}::text)`;
    const beyond = position && sql`(${key}, ${users.id}) > (${position[1]}::text, ${position[2]}::uuid)`;
    const members = await selectMembers(ctx, and(startsWith, beyond), key, limit + 1);
    return pageOf(members, limit, (member) => [by, member.sortKey, member.id]);
  };

  if (position) return pageBy(position[0]);
  const byName = await pageBy('name');
  return byName.items.length > 0 ? byName : pageBy('email');
}
