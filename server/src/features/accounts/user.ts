import type { NotificationSettings, User } from '@movematch/domain';
import { eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Work } from '../../db/transaction';
import { theRow } from '../../errors';
import { refreshScreens } from '../../realtime/announce';
import { profiles } from '../profile/tables';
import { transactAs } from './caller';
import { users } from './tables';

export async function readUser(ctx: AppContext, userId: string): Promise<User> {
  const { user, profileId } = await ctx.db
    .select({ user: users, profileId: profiles.propertyId })
    .from(users)
    .leftJoin(profiles, eq(profiles.userId, users.id))
    .where(eq(users.id, userId))
    .then(theRow);
  const { passwordHash, emailConfirmedAt, paused, suspendedAt, deletionRequestedAt, createdAt, ...shown } = user;
  // Accounts are the server's own, so the subject of a member's tokens is their id.
  return {
    ...shown,
    authSubject: user.id,
    emailConfirmed: emailConfirmedAt !== null,
    createdAt: createdAt.toISOString(),
    hasProfile: profileId !== null,
  };
}

export async function setNotifications(work: Work, id: string, change: Partial<NotificationSettings>): Promise<void> {
  const notifications = sql`${users.notifications} || ${JSON.stringify(change)}::text::jsonb`;
  await work.db.update(users).set({ notifications }).where(eq(users.id, id));
  refreshScreens(work, [id], 'account');
}

export function saveNotifications(ctx: AppContext, id: string, change: Partial<NotificationSettings>): Promise<User> {
  return transactAs(ctx, { id, access: 'member' }, async (work) => {
    await setNotifications(work, id, change);
    return readUser(work, id);
  });
}

export async function savePushToken(ctx: AppContext, id: string, pushToken: string | null): Promise<void> {
  await transactAs(ctx, { id, access: 'member' }, (work) =>
    work.db.update(users).set({ pushToken }).where(eq(users.id, id)),
  );
}
