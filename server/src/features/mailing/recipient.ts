import type { MailStatus, NotificationSettings, State, UserStatus } from '@movematch/domain';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { notFound } from '../../errors';
import { emitTo } from '../../realtime/announce';
import { users } from '../accounts/tables';
import { profiles, suburbs } from '../profile/tables';
import { mailRefusals } from './tables';

export interface Recipient {
  id: string;
  email: string;
  firstName: string;
  status: UserStatus;
  /** Of their home, if they have said. */
  state: State | null;
  notifications: NotificationSettings;
  mailStatus: MailStatus;
}

const hashOf = (ctx: AppContext, address: string): string => ctx.keys.sign('mail-refusal', address);

export async function findRecipient(ctx: AppContext, memberId: string): Promise<Recipient | undefined> {
  const { id, email, firstName, status, notifications, emailConfirmedAt } = users;
  const [row] = await ctx.db
    .select({
      id,
      email,
      firstName,
      status,
      notifications,
      emailConfirmedAt,
      state: suburbs.state,
      refused: mailRefusals.addressHash,
    })
    .from(users)
    .leftJoin(mailRefusals, eq(mailRefusals.userId, id))
    .leftJoin(profiles, eq(profiles.userId, id))
    .leftJoin(suburbs, eq(suburbs.id, profiles.suburbId))
    .where(eq(id, memberId));
  if (!row) return undefined;
  if (!ctx.mailer) return { ...row, mailStatus: 'off' };
  if (!row.emailConfirmedAt) return { ...row, mailStatus: 'unconfirmed' };
  return { ...row, mailStatus: row.refused === hashOf(ctx, row.email) ? 'refused' : 'on' };
}

export async function readMailStatus(ctx: AppContext, memberId: string): Promise<{ status: MailStatus }> {
  const recipient = await findRecipient(ctx, memberId);
  if (!recipient) throw notFound('member');
  return { status: recipient.mailStatus };
}

export async function stopMail(ctx: AppContext, { id, email }: Recipient): Promise<void> {
  const refusal = { addressHash: hashOf(ctx, email), refusedAt: ctx.clock.now() };
  await ctx.db
    .insert(mailRefusals)
    .values({ userId: id, ...refusal })
    .onConflictDoUpdate({ target: mailRefusals.userId, set: refusal });
  emitTo(ctx, [id], 'changed', { topics: ['account'] });
}

export async function resumeMail(ctx: AppContext, memberId: string): Promise<{ status: MailStatus }> {
  await ctx.db.delete(mailRefusals).where(eq(mailRefusals.userId, memberId));
  return readMailStatus(ctx, memberId);
}
