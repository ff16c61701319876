// Runs in its own process: the real server, and the staff and other members that a test needs.
import {
  circleRoutes,
  detailsRoutes,
  matchIdOf,
  matchRoutes,
  offerRoutes,
  verificationRoutes,
  verificationStaffRoutes,
  viewingRoutes,
  type Role,
} from '@movematch/domain';
import {
  addCircle,
  addHomeowner,
  connectMembers,
  firstCircleOf,
  offerInput,
  plainJpeg,
  sendText,
  startTestServer,
} from '@movematch/server/testing';

const server = await startTestServer();
const staff = await server.addAdmin();
const neighbour = await addHomeowner(server, { firstName: 'Blair' });
const neighbourSocket = await neighbour.openSocket();

const commands = {
  url: () => server.url,
  jpeg: async () => [...(await plainJpeg())],
  advanceClock: (ms: number) => server.clock.advance(ms),
  async addAccount(role: Role) {
    const { email, password } = await server.addMember({ role });
    return { email, password };
  },
  /** A member with homes to choose from, and a chat with the neighbour above one with someone else. */
  async addEstablishedMember() {
    const [{ id, email, password }, other] = [await addHomeowner(server), await addHomeowner(server)];
    for (let stranger = 0; stranger < 2; stranger++) await addHomeowner(server);
    await connectMembers(server, id, other.id);
    return { email, password, conversationId: await connectMembers(server, id, neighbour.id) };
  },
  async addSeller() {
    const { email, password } = await addHomeowner(server);
    return { email, password };
  },
  /** Ada, who is the last of three still to join. */
  async addMemberInvitedToCircle() {
    const [ada, ...others] = await addCircle(server);
    for (const other of others) await other.call(circleRoutes.joinCircle, { params: await firstCircleOf(other) });
    return { email: ada!.email, password: ada!.password };
  },
  async addApplicant(legalName: string) {
    const applicant = await server.addMember({ verified: false, firstName: 'Pat' });
    const files = { idImage: await plainJpeg(), selfie: await plainJpeg() };
    await applicant.call(verificationRoutes.submit, { body: { legalName, dob: '1953-04-18' }, files });
  },
  async approveVerification() {
    const [waiting] = (await staff.call(verificationStaffRoutes.verifications)).items;
    const params = { id: waiting!.id };
    const verification = await staff.call(verificationStaffRoutes.verification, { params });
    await staff.call(verificationStaffRoutes.approveVerification, { params });
    return verification;
  },
  neighbourConnects: (memberId: string) =>
    neighbour.call(matchRoutes.connect, { params: { id: matchIdOf(neighbour.id, memberId) } }),
  neighbourSays: (conversationId: string, text: string) => sendText(neighbourSocket, conversationId, text),
  neighbourHears: () =>
    neighbourSocket.next('message.new', ({ kind, senderId }) => kind === 'text' && senderId !== neighbour.id),
  async neighbourConfirms(address: string) {
    const { id, version } = (await neighbour.call(viewingRoutes.upcoming)).items[0]!;
    return neighbour.call(viewingRoutes.accept, { params: { id }, body: { version, address } });
  },
  neighbourOffers: (id: string) => neighbour.call(offerRoutes.make, { params: { id }, body: offerInput() }),
  neighbourReadsDetails: async (id: string) => (await neighbour.call(detailsRoutes.read, { params: { id } })).theirs,
  async neighbourAccepts(conversationId: string) {
    const [offer] = (await neighbour.call(offerRoutes.list, { params: { id: conversationId } })).items;
    return neighbour.call(offerRoutes.accept, { params: { id: offer!.id } });
  },
};

export type Commands = typeof commands;

process.on('message', async ([name, ...args]: [keyof Commands, ...unknown[]]) => {
  try {
    process.send!({ result: await Reflect.apply(commands[name], undefined, args) });
  } catch (error) {
    process.send!({ failure: String(error) });
  }
});
// Also when the test's process dies.
process.on('disconnect', () => void server.close().finally(() => process.exit()));
process.send!({});
