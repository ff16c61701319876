import type { PersonName, User } from '@movematch/domain';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Work } from '../../db/transaction';
import { Refusal } from '../../errors';
import { announceMemberChanged, refreshScreens, STAFF } from '../../realtime/announce';
import { spend } from '../../security/limits';
import { transactAs, type Member } from './caller';
import { LIMITS } from './limits';
import { users } from './tables';
import { readUser } from './user';

export function hasName(member: Member, { firstName, lastInitial }: PersonName): boolean {
  return member.firstName === firstName && member.lastInitial === lastInitial;
}

/** The member's row must already be locked. */
export async function setName(work: Work, userId: string, { firstName, lastInitial }: PersonName): Promise<void> {
  await work.db.update(users).set({ firstName, lastInitial }).where(eq(users.id, userId));
  await announceMemberChanged(work, userId);
  refreshScreens(work, [STAFF], 'admin');
}

/** Others trust the name beside a verified badge, so from then on only staff can change it. */
export function correctOwnName(ctx: AppContext, userId: string, name: PersonName): Promise<User> {
  return transactAs(ctx, { id: userId, access: 'member' }, async (work) => {
    if (!hasName(work.me, name)) {
      if (work.me.verificationStatus === 'verified')
        throw new Refusal(
          'name_verified',
          'Your name has been checked against your ID. Contact support to correct it.',
        );
      await spend(work, LIMITS.nameChanges, userId);
      await setName(work, userId, name);
    }
    return readUser(work, userId);
  });
}
