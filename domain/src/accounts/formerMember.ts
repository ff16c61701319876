import type { User } from './user';

/** Null for a "Former member": one who has asked for deletion, or has been purged and so is passed as nothing. */
export function unlessFormer<Member extends Pick<User, 'status'>>(member: Member | null | undefined): Member | null {
  return member && member.status !== 'deletionRequested' ? member : null;
}
