import { readdirSync } from 'node:fs';
import {
  chatRoutes,
  DAY_MS,
  matchIdOf,
  matchRoutes,
  MAX_PHOTOS,
  profileRoutes as routes,
  safetyRoutes,
} from '@movematch/domain';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from 'vitest';
import { transact } from '../../db/transaction';
import {
  addHomeowner,
  connectPair,
  DATABASE_KINDS,
  plainJpeg,
  profileInput,
  startTestServer,
  tables,
  type TestMember,
  type TestServer,
} from '../../testing';
import { destroyPhotos } from './photos';

const small = await plainJpeg('teal', 60, 40);

describe.each(DATABASE_KINDS)('photos on %s', (database) => {
  let server: TestServer;
  beforeAll(async () => void (server = await startTestServer({ database })));
  afterAll(() => server.close());
  afterEach(() => void vi.restoreAllMocks());

  const upload = (member: TestMember, photo = small) => member.call(routes.addPhoto, { files: { photo } });
  const listed = async (member: TestMember) => (await member.call(routes.photos)).items;
  const open = (path: string) => fetch(server.url + path);
  const pathsOf = (member: TestMember) =>
    readdirSync(server.ctx.config.MEDIA_DIR, { recursive: true, encoding: 'utf8' }).filter((path) =>
      path.includes(member.id),
    );
  const filesOf = (member: TestMember) => pathsOf(member).filter((path) => path.endsWith('.jpg'));

  it('keeps the files of a photo that was saved although the reply to its commit was lost', async () => {
    const member = await server.addMember();
    const { db, log } = server.ctx;
    const commit = db.transaction.bind(db);
    vi.spyOn(log, 'child').mockReturnValue(log.child({}, { level: 'silent' }) as never);
    vi.spyOn(db, 'transaction').mockImplementationOnce(async (task) => {
      await commit(task);
      throw Object.assign(new Error('connection lost'), { code: 'ECONNRESET' });
    });
    expect((await member.refusal(routes.addPhoto, { files: { photo: small } })).status).toBe(503);
    const [photo] = await listed(member);
    expect((await open(photo!.url)).status).toBe(200);
  });

  it('takes a photo before the profile exists, and serves it in two sizes without a token', async () => {
    const member = await server.addMember({ verified: false });
    const photo = await upload(member, await plainJpeg('teal', 3000, 2000));
    const profile = await member.call(routes.save, { body: profileInput({}, server.clock.now()) });
    expect(profile.ownedProperty.photos).toEqual([photo]);

    const [full, thumb] = await Promise.all([open(photo.url), open(photo.thumbUrl)]);
    expect(await sharp(await full.arrayBuffer()).metadata()).toMatchObject({ format: 'jpeg', width: 1600 });
    expect(await sharp(await thumb.arrayBuffer()).metadata()).toMatchObject({ format: 'jpeg', width: 480 });
    expect(full.headers.get('cache-control')).toMatch(/^private, max-age=\d{6,7}, immutable$/);
  });

  it('refuses a file that is no image, naming the field and storing nothing', async () => {
    const member = await server.addMember();
    const refusal = await member.refusal(routes.addPhoto, { files: { photo: Buffer.from('A shopping list') } });
    expect(refusal.status).toBeLessThan(500);
    expect(refusal.fields).toHaveProperty('photo');
    expect(pathsOf(member)).toEqual([]);
  });

  it('keeps exactly ten of many simultaneous uploads, and no files of the rest', async () => {
    const member = await server.addMember();
    const send = () => member.send(routes.addPhoto, { files: { photo: small } });
    const statuses = (await Promise.all(Array.from({ length: MAX_PHOTOS + 4 }, send))).map(({ status }) => status);
    expect(statuses.sort()).toEqual([...Array(MAX_PHOTOS).fill(200), 409, 409, 409, 409]);
    expect(await listed(member)).toHaveLength(MAX_PHOTOS);
    expect(filesOf(member)).toHaveLength(2 * MAX_PHOTOS);
  });

  it('reorders, removes at once, and adds the next photo at the end', async () => {
    const member = await server.addMember();
    const [a, b, c] = [await upload(member), await upload(member), await upload(member)];
    expect((await member.call(routes.orderPhotos, { body: { ids: [c.id] } })).items).toEqual([c, a, b]);
    expect((await member.call(routes.removePhoto, { params: { id: c.id } })).items).toEqual([a, b]);
    expect([(await open(c.url)).status, (await open(c.thumbUrl)).status]).toEqual([404, 404]);
    expect(filesOf(member)).toHaveLength(4);

    const d = await upload(member);
    expect(await listed(member)).toEqual([a, b, d]);
  });

  it("lets nobody remove or reorder another member's photo", async () => {
    const [owner, other] = [await server.addMember(), await server.addMember()];
    const photo = await upload(owner);
    expect((await other.refusal(routes.removePhoto, { params: { id: photo.id } })).status).toBe(404);
    expect((await other.refusal(routes.orderPhotos, { body: { ids: [photo.id] } })).fields).toHaveProperty(['ids.0']);
    expect((await other.call(routes.orderPhotos, { body: { ids: [] } })).items).toEqual([]);
    expect(await listed(owner)).toEqual([photo]);
  });

  it('leaves nothing behind when a deletion overtakes the upload', async () => {
    const member = await server.addMember();
    const earlier = await upload(member);
    const put = server.ctx.media.put.bind(server.ctx.media);
    vi.spyOn(server.ctx.media, 'put').mockImplementationOnce(async (key, bytes) => {
      await transact(server.ctx, async (work) => {
        await work.db
          .update(tables.users)
          .set({ deletionRequestedAt: work.clock.now() })
          .where(eq(tables.users.id, member.id));
        await destroyPhotos(work, member.id);
      });
      return put(key, bytes);
    });

    expect((await member.refusal(routes.addPhoto, { files: { photo: small } })).status).toBe(401);
    expect(pathsOf(member)).toEqual([]);
    expect((await open(earlier.url)).status).toBe(404);
  });

  it('answers 503 and keeps no half of a photo when the store fails part-way', async () => {
    const member = await server.addMember();
    const put = server.ctx.media.put.bind(server.ctx.media);
    vi.spyOn(server.ctx.log, 'error').mockReturnValue();
    vi.spyOn(server.ctx.media, 'put').mockImplementationOnce(put).mockRejectedValueOnce(new Error('The disk is full'));

    expect((await member.refusal(routes.addPhoto, { files: { photo: small } })).status).toBe(503);
    expect(filesOf(member)).toEqual([]);
    expect(await listed(member)).toEqual([]);
  });

  it("stops the addresses that two members have for each other at a block, and nobody else's", async () => {
    const { a, b, conversationId } = await connectPair(server);
    const bystander = await addHomeowner(server);
    const own = [await upload(a), await upload(b)].map(({ url }) => url);
    const seenBy = async (viewer: TestMember, owner: TestMember) =>
      (await viewer.call(matchRoutes.detail, { params: { id: matchIdOf(viewer.id, owner.id) } })).property.photos[0]!
        .url;
    const statuses = (urls: string[]) => Promise.all(urls.map(async (url) => (await open(url)).status));
    const chat = await a.call(chatRoutes.conversation, { params: { id: conversationId } });
    const between = [await seenBy(a, b), await seenBy(b, a), chat.pinnedProperty!.thumbUrl!];
    const others = [...own, await seenBy(bystander, a), await seenBy(bystander, b)];
    expect(await statuses(between)).toEqual([200, 200, 200]);

    await a.call(safetyRoutes.blockMember, { params: { id: b.id } });
    expect(await statuses([...between, between[1]!.replace(b.id, bystander.id)])).toEqual([404, 404, 404, 403]);
    expect(await statuses(others)).toEqual([200, 200, 200, 200]);

    await a.update({ suspendedAt: server.clock.now() });
    expect(await statuses(others)).toEqual([200, 200, 404, 200]);
    await a.update({ suspendedAt: null });
    await bystander.update({ suspendedAt: server.clock.now() });
    expect(await statuses(others)).toEqual([200, 200, 404, 404]);
  });

  it('keeps an address for days, honours it for a week more, and refuses one that is altered or old', async () => {
    // A Thursday, when the weeks of the epoch begin.
    server.clock.set('2031-01-02T00:00:01Z');
    const member = await server.addMember();
    const [photo, another] = [await upload(member), await upload(member)];
    const later = async (days: number) => {
      server.clock.advance(days * DAY_MS);
      return (await listed(await member.signInAgain()))[0]!;
    };

    expect((await open(photo.url.replace(photo.id, another.id))).status).toBe(403);
    expect((await open(photo.url.replace('expires=1', 'expires=2'))).status).toBe(403);
    expect((await open(photo.url.split('?')[0]!)).status).toBe(403);
    expect(await later(6)).toEqual(photo);
    expect((await later(7)).url).not.toBe(photo.url);
    expect((await open(photo.url)).status).toBe(200);
    const fresh = await later(1);
    expect([(await open(photo.url)).status, (await open(fresh.url)).status]).toEqual([403, 200]);
  });
});
