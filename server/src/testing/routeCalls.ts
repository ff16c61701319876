import { randomUUID } from 'node:crypto';
import {
  accountRoutes as account,
  chatRoutes as chat,
  matchRoutes as match,
  offerRoutes as offer,
  privacyRoutes as privacy,
  privacyStaffRoutes,
  profileRoutes as profile,
  safetyRoutes as safety,
  staffRoutes,
  teamRoutes as team,
  teamStaffRoutes,
  verificationRoutes as verification,
  verificationStaffRoutes as checks,
  type ClientEvents,
  type Route,
} from '@movematch/domain';
import { FEATURES } from '../features';
import { issueResetCode } from '../features/accounts';
import type { ApiClient, LooseInput } from './client';
import { ASSIGNED_CONTACT } from './fullLife';
import { TEST_PASSWORD as password } from './members';
import { offerInput } from './offers';
import { profileInput } from './profiles';
import type { Scenes } from './scenes';

export const SERVED_ROUTES: Route[] = FEATURES.flatMap(({ endpoints }) => endpoints.map(({ route }) => route));
export const SERVED_EVENTS: string[] = FEATURES.flatMap(({ socketEvents = {} }) => Object.keys(socketEvents));

/** A call that will succeed once. */
export interface ReadyCall extends LooseInput {
  client: ApiClient;
}

/** A call with no `client` is made by staff, by a homeowner or by nobody, as the route's access suggests. */
type Prepare = (scenes: Scenes) => Partial<ReadyCall> | Promise<Partial<ReadyCall>>;

const sending = (body: unknown): Prepare => {
  return () => ({ body });
};

/** A call about whatever the scene has made. */
function about<Made extends { id: string; member?: ApiClient; other?: ApiClient }>(
  scene: (scenes: Scenes) => Promise<Made>,
): (caller: 'member' | 'other' | 'staff', body?: (made: Made) => unknown) => Prepare {
  return (caller, body) => async (scenes) => {
    const made = await scene(scenes);
    const client = caller === 'staff' ? scenes.stage.staff : made[caller];
    return { client, params: { id: made.id }, body: body?.(made) };
  };
}

const onMatch = about((scenes) => scenes.waitingMatch());
const onNewChat = about((scenes) => scenes.conversation());
const onChat = about((scenes) => scenes.openOffer());
const onOffer = about((scenes) => scenes.openOffer().then((made) => ({ ...made, id: made.offer.id })));
const onRequest = about((scenes) => scenes.assignedRequest());
const onCheck = about((scenes) => scenes.pendingCheck());
const onReport = about((scenes) => scenes.openReport());
const onMember = about((scenes) => scenes.stage.server.addMember());

const withRefreshToken: Prepare = async ({ stage }) => ({
  body: { refreshToken: (await stage.homeowner()).refreshToken },
});

const signingUp: Prepare = () => ({
  body: { email: `${randomUUID()}@example.com`, password, firstName: 'New', lastInitial: 'N', acceptedTerms: true },
});

const resettingPassword: Prepare = async ({ stage: { server } }) => {
  const { id, email } = await server.addMember();
  return { body: { email, password, code: (await issueResetCode(server.ctx, id)).code } };
};

const changingPassword: Prepare = async (scenes) => ({
  client: await scenes.newcomer(),
  body: { currentPassword: password, newPassword: password },
});

const addingPhoto: Prepare = async (scenes) => ({
  client: await scenes.withoutPhotos(),
  files: { photo: scenes.stage.photo },
});

const orderingPhotos: Prepare = async (scenes) => {
  const { member, id } = await scenes.photo();
  return { client: member, body: { ids: [id] } };
};

const fetchingPhoto: Prepare = async (scenes) => {
  const { member, id, url } = await scenes.photo();
  const { searchParams } = new URL(url, scenes.stage.server.url);
  return { client: member, params: { id, size: 'full' }, query: Object.fromEntries(searchParams) };
};

const submittingIdentity: Prepare = async (scenes) => ({
  client: await scenes.newcomer(false),
  body: { legalName: 'Invented Member', dob: '1950-01-01' },
  files: { idImage: scenes.stage.photo, selfie: scenes.stage.photo },
});

const unhiding: Prepare = async (scenes) => {
  const { member, id } = await scenes.waitingMatch();
  return { client: member, params: { id: (await member.call(match.hide, { params: { id } })).id } };
};

const reporting: Prepare = async (scenes) => {
  const { member, id } = await scenes.conversation();
  return { client: member, body: { conversationId: id, reason: 'Rude' } };
};

const blockingMember: Prepare = async (scenes) => {
  const { member, other } = await scenes.waitingMatch();
  return { client: member, params: { id: other.id } };
};

const leaving: Prepare = async (scenes) => ({ client: (await scenes.openOffer(await scenes.newcomer())).member });

const unlocking: Prepare = async (scenes) => {
  const { member, id } = await scenes.pendingCheck();
  await scenes.stage.staff.call(checks.rejectVerification, { params: { id }, body: { reason: 'Blurred' } });
  return { params: { id: member.id } };
};

const forgettingContact: Prepare = async (scenes) => {
  const params = await scenes.assignedRequest();
  const { suggestions } = await scenes.stage.staff.call(teamStaffRoutes.teamRequest, { params });
  return { params: { id: suggestions[0]?.id ?? randomUUID() } };
};

const reinstating: Prepare = async (scenes) => {
  const member = await scenes.newcomer();
  await member.update({ suspendedAt: new Date() });
  return { params: { id: member.id } };
};

/** One that a small market's queue can fill, so that timings compare pages of the same size. */
const shortPage = (): LooseInput => ({ query: { limit: 20 } });

/** Routes that need no input are left out. */
const CALLS = new Map<Route, Prepare>([
  [account.signUp, signingUp],
  [account.signIn, ({ stage }) => ({ body: { email: stage.staff.email, password } })],
  [account.refresh, withRefreshToken],
  [account.signOut, withRefreshToken],
  [account.forgotPassword, ({ stage }) => ({ body: { email: stage.staff.email } })],
  [account.resetPassword, resettingPassword],
  [account.changePassword, changingPassword],
  [account.saveNotifications, sending({ offer: false })],
  [account.savePushToken, sending({ pushToken: 'token' })],

  [profile.save, () => ({ body: profileInput() })],
  [profile.setPaused, async (scenes) => ({ client: await scenes.newcomer(), body: { paused: true } })],
  [profile.addPhoto, addingPhoto],
  [profile.orderPhotos, orderingPhotos],
  [profile.removePhoto, about((scenes) => scenes.photo())('member')],
  [profile.photoFile, fetchingPhoto],
  [verification.submit, submittingIdentity],

  [match.detail, onMatch('other')],
  [match.connect, onMatch('other')],
  [match.withdraw, onMatch('member')],
  [match.hide, onMatch('other')],
  [match.unhide, unhiding],

  [chat.conversation, onChat('other')],
  [chat.messages, onChat('other')],
  [offer.list, onChat('other')],
  [offer.make, onNewChat('member', () => offerInput())],
  [offer.read, onOffer('other')],
  [offer.counter, onOffer('other', () => offerInput())],
  [offer.accept, onOffer('other')],
  [offer.decline, onOffer('other')],
  [offer.withdraw, onOffer('member')],

  [team.setFinance, sending({ mode: 'broker' })],
  [team.submitRequest, sending({ kind: 'settlementFind' })],
  [team.editRequest, onRequest('member', () => ({ note: 'Mornings' }))],
  [team.cancelRequest, onRequest('member')],
  [team.askForSomeoneElse, onRequest('member', ({ version }) => ({ version }))],
  [team.chooseAgent, onRequest('member', ({ version }) => ({ version }))],
  [team.saveAgent, sending(ASSIGNED_CONTACT)],

  [safety.blockConversation, onChat('other')],
  [safety.blockMember, blockingMember],
  [safety.report, reporting],
  [privacy.requestDeletion, leaving],

  [checks.verification, onCheck('staff')],
  [checks.identityImage, async (scenes) => ({ params: { id: (await scenes.pendingCheck()).id, image: 'selfie' } })],
  [checks.approveVerification, onCheck('staff')],
  [checks.rejectVerification, onCheck('staff', () => ({ reason: 'Blurred' }))],
  [checks.unlockVerification, unlocking],
  [teamStaffRoutes.teamRequest, onRequest('staff')],
  [
    teamStaffRoutes.changeTeamRequest,
    onRequest('staff', ({ version }) => ({ version, status: 'contactAssigned', contact: ASSIGNED_CONTACT })),
  ],
  [teamStaffRoutes.forgetTeamContact, forgettingContact],
  [staffRoutes.report, onReport('staff')],
  [staffRoutes.reportEvidence, onReport('staff')],
  [staffRoutes.dismissReport, onReport('staff')],
  [staffRoutes.suspendReported, onReport('staff')],
  [checks.verifications, shortPage],
  [teamStaffRoutes.teamRequests, shortPage],
  [staffRoutes.reports, shortPage],
  [privacyStaffRoutes.deletions, shortPage],
  [staffRoutes.members, () => ({ query: { search: 'M' } })],
  [staffRoutes.member, onMember('staff')],
  [staffRoutes.reinstateMember, reinstating],
  [staffRoutes.issueResetCode, onMember('staff')],
  [privacyStaffRoutes.purgeNow, about((scenes) => scenes.waitingDeletion())('staff')],
]);

function usualCaller({ access }: Route, { stage }: Scenes): ApiClient | Promise<ApiClient> {
  if (access === 'public') return stage.server.anonymous;
  return access === 'admin' ? stage.staff : stage.homeowner();
}

export async function prepareCall(route: Route, scenes: Scenes): Promise<ReadyCall> {
  const prepare = CALLS.get(route);
  if (!prepare && (route.params || route.body || route.files))
    throw new Error(`Add an example of ${route.method} ${route.path} to routeCalls.ts`);
  const call = await prepare?.(scenes);
  return { ...call, client: call?.client ?? (await usualCaller(route, scenes)) };
}

const FRAMES: Record<keyof ClientEvents, object> = {
  'message.send': { clientId: 'one', text: 'Hello' },
  'message.read': { upTo: 1 },
};

/** A socket frame that will be accepted from `client`. */
export async function prepareFrame(
  event: keyof ClientEvents,
  scenes: Scenes,
): Promise<{ client: ApiClient; frame: object }> {
  const { other, id } = await scenes.openOffer();
  return { client: other, frame: { ...FRAMES[event], conversationId: id } };
}
