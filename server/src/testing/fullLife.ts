import { randomUUID } from 'node:crypto';
import {
  accountRoutes,
  matchIdOf,
  matchRoutes,
  offerRoutes,
  profileRoutes,
  safetyRoutes,
  saleRoutes,
  savedHomeRoutes,
  staffRoutes,
  teamRoutes,
  teamStaffRoutes,
  verificationRoutes,
  verificationStaffRoutes,
  type Contact,
  type TeamRequest,
} from '@movematch/domain';
import { joinACircle } from './circles';
import type { ApiClient } from './client';
import { plainJpeg } from './images';
import { leaveMailRecords } from './mailRecords';
import { TEST_PASSWORD, TestMember } from './members';
import { offerInput } from './offers';
import { connectMembers, sendText } from './pairs';
import { addHomeowner, profileInput } from './profiles';
import { agreeSale } from './sales';
import type { TestServer } from './server';
import { viewAndShare } from './viewings';

export const CANARY = 'canary';

/** A member who has used every feature, with a string found nowhere else in every field that they can type in. */
export interface FullLife {
  member: TestMember;
  /** Has chatted and traded offers with them. Whatever this member wrote starts with "Partner's". */
  partner: TestMember;
  conversationId: string;
  /** Each string, by the field that it was typed in. */
  canaries: Record<string, string>;
}

type Canary = (field: string, shape?: (unique: string) => string) => string;

const asEmail = (unique: string): string => `${unique}@example.com`;
const asPhone = (unique: string): string => `04${String(parseInt(unique.slice(-12), 16)).slice(-10)}`;

export const ASSIGNED_CONTACT: Contact = {
  name: 'Invented Agent',
  firm: 'Example Settlements',
  licence: 'SA 123',
  phone: null,
  email: 'agent@example.com',
};

export function assignContact(admin: TestMember, { id, version }: TeamRequest): Promise<TeamRequest> {
  const body = { version, status: 'contactAssigned', contact: ASSIGNED_CONTACT };
  return admin.call(teamStaffRoutes.changeTeamRequest, { params: { id }, body });
}

export async function submitIdentity(member: ApiClient, legalName = 'Invented Member'): Promise<string> {
  const photo = await plainJpeg('grey', 300, 200);
  const files = { idImage: photo, selfie: photo };
  return String((await member.call(verificationRoutes.submit, { body: { legalName, dob: '1950-03-04' }, files })).id);
}

async function join(server: TestServer, admin: TestMember, canary: Canary): Promise<TestMember> {
  const account = { email: canary('email', asEmail), firstName: canary('firstName'), lastInitial: 'Q' };
  const body = { ...account, password: TEST_PASSWORD, acceptedTerms: true };
  const { user } = await server.anonymous.call(accountRoutes.signUp, { body });
  const member = await new TestMember(server, user.id, user.email).signInAgain();
  await member.call(accountRoutes.savePushToken, { body: { pushToken: canary('pushToken') } });

  for (const draft of ['first', 'second']) {
    const ownedProperty = { description: canary(`${draft} description`) };
    const wantedHome = { mustHaves: [canary(`${draft} mustHave`)] };
    await member.call(profileRoutes.save, { body: profileInput({ ownedProperty, wantedHome }, server.clock.now()) });
  }
  const files = { photo: await plainJpeg() };
  await member.call(profileRoutes.addPhoto, { files });
  const params = { id: member.id, photoId: (await member.call(profileRoutes.addPhoto, { files })).id };
  await admin.call(staffRoutes.removeMemberPhoto, { params, body: { reason: canary('photo reason') } });

  const rejected = { id: await submitIdentity(member, canary('first legalName')) };
  await admin.call(verificationStaffRoutes.rejectVerification, {
    params: rejected,
    body: { reason: canary('reason') },
  });
  const approved = { id: await submitIdentity(member, canary('second legalName')) };
  await admin.call(verificationStaffRoutes.approveVerification, { params: approved });
  const saved = await member.call(profileRoutes.read);
  const revalued = { ...saved, ownedProperty: { ...saved.ownedProperty, estValueAud: 1_240_000 } };
  await member.call(profileRoutes.save, { body: revalued });
  await admin.call(staffRoutes.issueResetCode, { params: { id: member.id } });
  return member;
}

async function gatherTeam(member: TestMember, admin: TestMember, canary: Canary): Promise<void> {
  const body = { kind: 'settlementFind', note: canary('note'), phone: canary('phone', asPhone) };
  const { id, version } = await assignContact(admin, await member.call(teamRoutes.submitRequest, { body }));
  await member.call(teamRoutes.askForSomeoneElse, { params: { id }, body: { version, reason: canary('someoneElse') } });
  const agent = { name: canary('agent'), firm: canary('firm'), licence: canary('licence') };
  const reachAt = { phone: canary('agent phone', asPhone), email: canary('agent email', asEmail) };
  await member.call(teamRoutes.saveAgent, { body: { ...agent, ...reachAt } });
  await member.call(teamRoutes.submitRequest, { body: { kind: 'broker', note: null, phone: null } });
}

async function negotiate({ member, partner, conversationId }: FullLife, canary: Canary): Promise<void> {
  const [mine, theirs] = [await member.openSocket(), await partner.openSocket()];
  await sendText(mine, conversationId, canary('message'), canary('message clientId'));
  await sendText(theirs, conversationId, "Partner's message");
  theirs.io.emit('message.read', { conversationId, upTo: 2 });
  await mine.next('message.read');
  for (const socket of [mine, theirs]) socket.io.close();

  const body = offerInput({ conditions: "Partner's conditions" });
  const { id } = await partner.call(offerRoutes.make, { params: { id: conversationId }, body });
  const words = { conditions: canary('conditions'), swapNote: canary('swapNote'), clientId: canary('offer clientId') };
  const counter = await member.call(offerRoutes.counter, { params: { id }, body: offerInput(words) });
  await partner.call(offerRoutes.accept, { params: { id: counter.id } });
  const purchase = { id: await agreeSale(member, partner, conversationId), step: 'viewed' } as const;
  await member.call(saleRoutes.tickStep, { params: purchase });
  await member.call(saleRoutes.callOff, { params: purchase, body: { reason: canary('call-off reason') } });
  await member.call(offerRoutes.make, { params: { id: conversationId }, body: offerInput() });
}

async function saveEachOthersHomes({ member, partner }: FullLife, canary: Canary): Promise<void> {
  const params = { id: matchIdOf(member.id, partner.id) };
  await member.call(savedHomeRoutes.saveHome, { params, body: { note: canary('saved note') } });
  await partner.call(savedHomeRoutes.saveHome, { params, body: { note: "Partner's private note" } });
}

async function fallOut(server: TestServer, member: TestMember, admin: TestMember, canary: Canary): Promise<void> {
  const [foe, critic] = [await addHomeowner(server), await addHomeowner(server)];
  const withMember = ({ id }: TestMember): { id: string } => ({ id: matchIdOf(id, member.id) });
  await member.call(matchRoutes.connect, { params: withMember(foe), body: { note: canary('connect note') } });
  await critic.call(matchRoutes.connect, { params: withMember(critic), body: { note: "Partner's note" } });
  await critic.call(matchRoutes.withdraw, { params: withMember(critic) });
  await member.call(safetyRoutes.report, { body: { reportedId: foe.id, reason: canary('report') } });
  await member.call(safetyRoutes.blockMember, { params: { id: foe.id } });
  await critic.call(matchRoutes.hide, { params: withMember(critic) });
  const body = { reportedId: member.id, reason: "Partner's complaint" };
  await admin.call(staffRoutes.dismissReport, { params: await critic.call(safetyRoutes.report, { body }) });
  await critic.call(safetyRoutes.blockMember, { params: { id: member.id } });
}

export async function liveFullLife(server: TestServer, admin: TestMember): Promise<FullLife> {
  const canaries: FullLife['canaries'] = {};
  const canary: Canary = (field, shape = String) => (canaries[field] = shape(CANARY + randomUUID().slice(-12)));

  const member = await join(server, admin, canary);
  const partner = await addHomeowner(server, { firstName: "Partner's name" });
  const life = { member, partner, conversationId: await connectMembers(server, partner.id, member.id), canaries };
  await joinACircle(server, member);
  await gatherTeam(member, admin, canary);
  await negotiate(life, canary);
  await viewAndShare(life, canary);
  await saveEachOthersHomes(life, canary);
  await fallOut(server, member, admin, canary);
  await leaveMailRecords(server.ctx, member.id, canary('former email', asEmail));
  return life;
}
