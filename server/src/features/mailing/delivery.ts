import { NOTICE_RULES } from '@movematch/domain';
import { eq, inArray } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { isAddressRefused, type Mailer } from '../../mail';
import { users } from '../accounts/tables';
import { claimDueMail, settleMail } from '../notices';
import { notices } from '../notices/tables';
import { compose, type NamedNotice } from './compose';
import { findRecipient, stopMail, type Recipient } from './recipient';
import { isWorthMailing } from './relevance';

function settle(ctx: AppContext, named: NamedNotice[], mailedAt?: Date): Promise<void> {
  const ids = named.map(({ notice }) => notice.id);
  return settleMail(ctx, ids, mailedAt);
}

function isWanted({ status, notifications, mailStatus }: Recipient, { notice }: NamedNotice): boolean {
  if (!notice.formerEmail && mailStatus !== 'on') return false;
  const kind = NOTICE_RULES[notice.kind].switch;
  return !kind || (notifications[kind] !== false && (status === 'active' || status === 'paused'));
}

export interface Outgoing {
  mailer: Mailer;
  /** Resolves when the next mail may go. */
  takeTurn(): Promise<void>;
}

async function send(ctx: AppContext, out: Outgoing, recipient: Recipient, named: NamedNotice[]): Promise<boolean> {
  const to = named[0]?.notice.formerEmail ?? recipient.email;
  await out.takeTurn();
  try {
    await out.mailer.send({ to, ...(await compose(ctx, recipient, named)) });
  } catch (err) {
    ctx.log.warn({ err }, 'a mail was not accepted');
    if (!isAddressRefused(err)) return false;
    if (to === recipient.email) await stopMail(ctx, recipient);
    await settle(ctx, named);
    return true;
  }
  await settle(ctx, named, ctx.clock.now());
  return true;
}

/** Mails whatever is due for one member and still worth saying. Returns false if it has to be tried again. */
export async function deliverTo(ctx: AppContext, out: Outgoing, memberId: string): Promise<boolean> {
  const ids = await claimDueMail(ctx, memberId);
  const recipient = await findRecipient(ctx, memberId);
  if (!recipient) return true;
  const { firstName, lastInitial } = users;
  const claimed = await ctx.db
    .select({ notice: notices, other: { firstName, lastInitial }, isWorthIt: isWorthMailing(ctx.clock.now()) })
    .from(notices)
    .leftJoin(users, eq(users.id, notices.otherId))
    .where(inArray(notices.id, ids))
    .orderBy(notices.createdAt);
  const wanted = claimed.filter((one) => one.isWorthIt && isWanted(recipient, one));
  await settle(
    ctx,
    claimed.filter((one) => !wanted.includes(one)),
  );

  let isDone = true;
  for (const address of new Set(wanted.map(({ notice }) => notice.formerEmail))) {
    const forAddress = wanted.filter(({ notice }) => notice.formerEmail === address);
    isDone = (await send(ctx, out, recipient, forAddress)) && isDone;
  }
  return isDone;
}
