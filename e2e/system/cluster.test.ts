import {
  accountRoutes,
  chatRoutes,
  matchIdOf,
  matchRoutes,
  offerRoutes,
  privacyRoutes,
  profileRoutes,
  safetyRoutes,
} from '@movematch/domain';
import {
  addHomeowner,
  ApiClient,
  connectPair,
  offerInput,
  plainJpeg,
  profileInput,
  sendText,
  trySend,
  type TestMember,
} from '@movematch/server/testing';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startCluster, TEST_S3_URL, type Cluster } from './cluster';

const SOON = { timeout: 30_000 };

describe.runIf(TEST_S3_URL)('two servers on one PostgreSQL and one bucket', () => {
  let cluster: Cluster;
  beforeAll(async () => void (cluster = await startCluster({ RATE_LIMIT_SCALE: '1' })));
  afterAll(() => cluster.close());

  const on = <Member extends ApiClient>(index: 0 | 1, member: Member) =>
    Object.assign(member, { baseUrl: cluster.servers[index].url });
  const pairApart = async () => {
    const { a, b, conversationId } = await connectPair(cluster.host);
    return {
      a: on(0, a),
      b: on(1, b),
      aSocket: await a.openSocket(),
      bSocket: await b.openSocket(),
      params: { id: conversationId },
    };
  };
  const ownersSeenBy = async (member: TestMember) =>
    (await member.call(matchRoutes.list, { query: { limit: 100 } })).items.map((match) => match.owner?.id);

  test('chat, read ticks, offers and a block reach the member on the other server', async () => {
    const { a, b, aSocket, bSocket, params } = await pairApart();
    const longest = '語'.repeat(2000);
    const { seq } = await sendText(aSocket, params.id, longest);
    expect((await bSocket.next('message.new')).text).toBe(longest);
    bSocket.io.emit('message.read', { conversationId: params.id, upTo: seq });
    expect(await aSocket.next('message.read')).toMatchObject({ readerId: b.id, upTo: seq });

    const offer = await a.call(offerRoutes.make, { params, body: offerInput() });
    await bSocket.next('offer.updated', ({ id }) => id === offer.id);
    await b.call(offerRoutes.accept, { params: { id: offer.id } });
    await aSocket.next('offer.updated', ({ status }) => status === 'accepted');

    await b.call(safetyRoutes.blockConversation, { params });
    expect(await aSocket.next('conversation.blocked')).toEqual({ conversationId: params.id });
    expect(await trySend(aSocket, params.id, 'Hello?')).toHaveProperty('code');
  });

  test('a sign-out on one server closes the socket on the other', async () => {
    const { a, aSocket } = await pairApart();
    await on(1, new ApiClient('')).call(accountRoutes.signOut, { body: { refreshToken: a.refreshToken } });
    await aSocket.next('session.ended');
    expect((await a.refusal(accountRoutes.me)).status).toBe(401);
  });

  test('the match index follows changes made on the other server, and two Connects make one conversation', async () => {
    const viewer = on(0, await addHomeowner(cluster.host));
    const other = on(
      1,
      await addHomeowner(cluster.host, {
        ownedProperty: { type: 'villa', suburb: 'Darwin City', state: 'NT', postcode: '0800' },
      }),
    );
    expect(await ownersSeenBy(viewer)).not.toContain(other.id);
    await other.call(profileRoutes.save, { body: profileInput() });
    await expect.poll(() => ownersSeenBy(viewer), SOON).toContain(other.id);

    const params = { id: matchIdOf(viewer.id, other.id) };
    await Promise.all([viewer, other].map((member) => member.call(matchRoutes.connect, { params })));
    expect((await viewer.call(chatRoutes.list)).items).toHaveLength(1);
  });

  test('wrong passwords count across both servers', async () => {
    const { email, password } = await cluster.host.addMember();
    for (let guess = 0; guess < 10; guess++)
      await on(guess % 2 ? 1 : 0, new ApiClient('')).refusal(accountRoutes.signIn, {
        body: { email, password: 'wrong' },
      });
    expect((await on(0, new ApiClient('')).refusal(accountRoutes.signIn, { body: { email, password } })).status).toBe(
      429,
    );
  });

  test('photos are shared, a failing store acknowledges nothing, and a deletion during the failure is finished later', async () => {
    const { a, b, aSocket, params } = await pairApart();
    const files = { photo: await plainJpeg() };
    const photo = await a.call(profileRoutes.addPhoto, { files });
    await b.call(profileRoutes.addPhoto, { files });
    expect((await fetch(b.baseUrl + photo.url)).status).toBe(200);

    cluster.photoStore.setCut(true);
    expect(await a.refusal(profileRoutes.addPhoto, { files })).toMatchObject({ status: 503, code: 'unavailable' });
    await sendText(aSocket, params.id, 'Chat needs no photo store');
    await b.call(privacyRoutes.requestDeletion);

    cluster.photoStore.setCut(false);
    await a.call(profileRoutes.addPhoto, { files });
    expect((await a.call(profileRoutes.read)).ownedProperty.photos).toHaveLength(2);
    const filesOf = async ({ id }: TestMember) => [
      ...(await cluster.host.ctx.media.listAll(`photos/${id}`, { recursive: true })).objects,
    ];
    expect(await filesOf(b)).not.toEqual([]);
    await cluster.host.runJobs();
    expect(await filesOf(b)).toEqual([]);
    expect(await filesOf(a)).not.toEqual([]);
  });

  test('SIGTERM lets an upload that is under way finish', async () => {
    const member = on(1, await addHomeowner(cluster.host));
    const socket = await member.openSocket();
    const form = new FormData();
    form.append('photo', new Blob([Uint8Array.from(await plainJpeg())]), 'home.jpg');
    const whole = new Response(form);
    const bytes = new Uint8Array(await whole.arrayBuffer());
    const { readable, writable } = new TransformStream();
    const writer = writable.getWriter();
    const headers = { authorization: `Bearer ${member.token}`, 'content-type': whole.headers.get('content-type')! };
    const upload = fetch(`${member.baseUrl}/api/me/photos`, {
      method: 'POST',
      headers,
      body: readable,
      duplex: 'half',
    } as RequestInit);
    await writer.write(bytes.subarray(0, 500));
    await member.call(accountRoutes.me);

    const stopped = cluster.servers[1].stop('SIGTERM');
    await expect.poll(() => socket.io.connected, SOON).toBe(false);
    await writer.write(bytes.subarray(500));
    await writer.close();
    expect((await upload).status).toBe(200);
    expect(await stopped).toBe(0);
    expect((await on(0, member).call(profileRoutes.read)).ownedProperty.photos).toHaveLength(1);
  });
});
