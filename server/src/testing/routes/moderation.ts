import { safetyRoutes, staffRoutes, type RouteInput } from '@movematch/domain';
import type { ApiClient } from '../client';
import type { Scenes } from '../scenes';
import { about, onChat, onMember, shortPage, type Prepare, type RouteCase } from './examples';
import { IN_CHAT, MEMBERS, OWNER, SIGNED_IN, STAFF, VERIFIED } from './outcomes';

const onReport = about((scenes) => scenes.openReport());

const reporting: Prepare = async (scenes) => {
  const { member, id } = await scenes.conversation();
  return { client: member, body: { conversationId: id, reason: 'Rude' } };
};

const blockingMember: Prepare = async (scenes) => {
  const { member, other } = await scenes.waitingMatch();
  return { client: member, params: { id: other.id } };
};

const reinstating: Prepare = async (scenes) => {
  const member = await scenes.newcomer();
  await member.update({ suspendedAt: new Date() });
  return { params: { id: member.id } };
};

const removingPhoto = async (
  scenes: Scenes,
): Promise<{ member: ApiClient } & RouteInput<typeof staffRoutes.removeMemberPhoto>> => {
  const { member, id: photoId } = await scenes.photo();
  return { member, params: { id: member.id, photoId }, body: { reason: 'It shows a street number.' } };
};

const readingRemoval: Prepare = async (scenes) => {
  const { member, ...removal } = await removingPhoto(scenes);
  await scenes.stage.staff.call(staffRoutes.removeMemberPhoto, removal);
  return { client: member, params: { id: removal.params.photoId } };
};

export const moderationCases: RouteCase[] = [
  // Being blocked stops neither a block nor a report.
  [safetyRoutes.blockConversation, { ...IN_CHAT, blocked: 'ok' }, onChat('other')],
  [safetyRoutes.blockMember, VERIFIED, blockingMember],
  [safetyRoutes.report, { ...IN_CHAT, blocked: 'ok' }, reporting],
  [safetyRoutes.pastConnections, MEMBERS],
  [safetyRoutes.photoRemovals, SIGNED_IN],
  [safetyRoutes.readPhotoRemoval, { ...OWNER, suspended: 'ok' }, readingRemoval],
  [staffRoutes.totals, STAFF],
  [staffRoutes.queueCounts, STAFF],
  [staffRoutes.reports, STAFF, shortPage],
  [staffRoutes.report, STAFF, onReport('staff')],
  [staffRoutes.reportEvidence, STAFF, onReport('staff')],
  [staffRoutes.dismissReport, STAFF, onReport('staff')],
  [staffRoutes.suspendReported, STAFF, onReport('staff')],
  [staffRoutes.members, STAFF, () => ({ query: { search: 'M' } })],
  [staffRoutes.member, STAFF, onMember('staff')],
  [staffRoutes.correctMemberName, STAFF, onMember('staff', () => ({ firstName: 'Corrected', lastInitial: 'C' }))],
  [staffRoutes.removeMemberPhoto, STAFF, removingPhoto],
  [staffRoutes.reinstateMember, STAFF, reinstating],
  [staffRoutes.issueResetCode, STAFF, onMember('staff')],
  [staffRoutes.auditLog, STAFF],
];
