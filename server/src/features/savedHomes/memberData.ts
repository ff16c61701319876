import { eq, or } from 'drizzle-orm';
import type { MemberData } from '../../memberData';
import { dropSavedHomes, loadSavedHomes, savedBy } from './saving';
import { savedHomes } from './tables';

const { userId, ownerId } = savedHomes;

export const memberData: MemberData = {
  textTables: [savedHomes],
  exportSections: { savedHomes: loadSavedHomes },
  onBlock: (work, [one, other]) => dropSavedHomes(work, or(savedBy(one, other), savedBy(other, one))),
  onNewMove: (work, memberId) => dropSavedHomes(work, or(eq(userId, memberId), eq(ownerId, memberId))),
  onDeletionRequest: (work, memberId) => dropSavedHomes(work, eq(ownerId, memberId)),
};
