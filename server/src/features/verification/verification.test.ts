import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { staffRoutes, verificationRoutes as routes, verificationStaffRoutes as staff } from '@movematch/domain';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { transact } from '../../db/transaction';
import { seal, unseal } from '../../security/sealing';
import { DATABASE_KINDS, plainJpeg, type TestMember, type TestServer } from '../../testing';
import { serveSuite } from '../../testing/suite';
import { destroyDueImages, storeImages } from './images';
import { destroyIdentityImages } from './index';
import { readVerifications } from './records';
import { verifications } from './tables';

const body = { legalName: 'Margaret Anne Thompson', dob: '1953-04-18' };
const files = { idImage: await plainJpeg('red'), selfie: await plainJpeg('blue') };

describe.each(DATABASE_KINDS)('verification on the %s database', (database) => {
  let server: TestServer;
  let admin: TestMember;
  serveSuite(database, (...started) => ([server, admin] = started));
  afterEach(() => vi.restoreAllMocks());

  const newcomer = () => server.addMember({ verified: false });
  const submit = async (member: TestMember) => ({ id: (await member.call(routes.submit, { body, files })).id! });
  const reject = (params: { id: string }, reason = 'Blurry') =>
    admin.call(staff.rejectVerification, { params, body: { reason } });

  function storedFiles(member: TestMember) {
    const folder = join(server.ctx.config.MEDIA_DIR, 'identity', member.id);
    if (!existsSync(folder)) return [];
    const entries = readdirSync(folder, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile());
    return entries.map((entry) => readFileSync(join(entry.parentPath, entry.name)));
  }

  test('a submission waits in the queue, and approval verifies the member at once', async () => {
    const member = await newcomer();
    const socket = await member.openSocket();
    expect(await member.call(routes.mine)).toEqual({ status: 'none', attemptsLeft: 3, locked: false });

    const typed = { legalName: '  Margaret  Anne Thompson ', dob: '18 April 1953' };
    const { id } = await member.call(routes.submit, { body: typed, files });
    await socket.next('changed', ({ topics }) => topics.includes('verification'));
    const { items } = await admin.call(staff.verifications);
    expect(items).toContainEqual(expect.objectContaining({ id, userId: member.id, status: 'pending' }));

    const decided = await admin.call(staff.approveVerification, { params: { id: id! } });
    expect(decided).toMatchObject({ status: 'verified', reviewedBy: admin.id, idImageRef: null, selfieRef: null });
    await socket.next('changed', ({ topics }) => topics.includes('verification'));
    expect(await member.call(routes.mine)).toMatchObject({ status: 'verified', ...body });
    expect(await member.refusal(routes.submit, { body, files })).toMatchObject({ code: 'already_verified' });
    socket.io.close();
  });

  test('three rejections lock further attempts until staff unlock', async () => {
    const member = await newcomer();
    for (const attemptsLeft of [2, 1, 0]) {
      const reason = `Reason ${attemptsLeft}`;
      await reject(await submit(member), reason);
      expect(await member.call(routes.mine)).toMatchObject({ status: 'rejected', reason, attemptsLeft });
    }
    const params = { id: member.id };
    expect(await member.refusal(routes.submit, { body, files })).toMatchObject({ code: 'verification_locked' });
    expect(await admin.call(staffRoutes.member, { params })).toMatchObject({ verificationLocked: true });
    expect(await admin.call(staffRoutes.member, { params: { id: admin.id } })).toMatchObject({
      verificationLocked: false,
    });

    await admin.call(staff.unlockVerification, { params });
    await submit(member);
    expect(await member.call(routes.mine)).toMatchObject({ status: 'pending', attemptsLeft: 3, reason: null });
    expect(await readVerifications(server.ctx, member.id)).toHaveLength(4);
  });

  test.each([
    ['dob', { body: { ...body, dob: `${new Date().getFullYear() - 17}-06-15` }, files }],
    ['dob', { body: { ...body, dob: '1953-02-30' }, files }],
    ['legalName', { body: { ...body, legalName: ' ' }, files }],
    ['selfie', { body, files: { idImage: files.idImage } }],
    ['selfie', { body, files: { ...files, selfie: Buffer.from('not a photo') } }],
  ])('a bad %s is named, and nothing is stored', async (field, input) => {
    const member = await newcomer();
    const refusal = await member.refusal(routes.submit, input);
    expect(Object.keys(refusal.fields ?? {})).toEqual([field]);
    expect(await member.call(routes.mine)).toMatchObject({ status: 'none' });
    expect(storedFiles(member)).toEqual([]);
  });

  test('a rejection needs a reason', async () => {
    const params = await submit(await newcomer());
    const refusal = await admin.refusal(staff.rejectVerification, { params, body: { reason: '  ' } });
    expect(refusal).toMatchObject({ status: 400, fields: { reason: expect.any(String) } });
  });

  test('details and images are unreadable at rest, and bound to their record', async () => {
    const member = await newcomer();
    const { id } = await submit(member);
    const [row] = await server.ctx.db.select().from(verifications).where(eq(verifications.id, id));
    expect(JSON.stringify(row) + Buffer.from(row!.sealedDetails, 'base64')).not.toMatch(/Thompson|1953-04-18/);
    expect(storedFiles(member)).toHaveLength(2);
    for (const file of storedFiles(member)) await expect(sharp(file).metadata()).rejects.toThrow();

    const sealed = seal(server.ctx.keys.for('identity'), 'here', Buffer.from('secret'));
    expect(() => unseal(server.ctx.keys.for('identity'), 'elsewhere', sealed)).toThrow();
  });

  test('only staff see an image, uncached and audited, and only until they decide', async () => {
    const member = await newcomer();
    const { id } = await submit(member);
    const params = { id, image: 'selfie' };
    expect(await member.refusal(staff.identityImage, { params })).toMatchObject({ status: 403 });
    expect(await server.anonymous.refusal(staff.identityImage, { params })).toMatchObject({ status: 401 });

    const response = await admin.send(staff.identityImage, { params });
    expect(response.headers.get('cache-control')).toBe('no-store');
    const { dominant } = await sharp(await response.arrayBuffer()).stats();
    expect(dominant.b).toBeGreaterThan(dominant.r);

    await reject({ id }, 'A private reason');
    expect(await admin.refusal(staff.identityImage, { params })).toMatchObject({ status: 404 });
    expect(storedFiles(member)).toEqual([]);
    const entries = (await admin.call(staffRoutes.auditLog)).items.filter((entry) => entry.recordId === id);
    expect(entries.map((entry) => entry.action)).toEqual(['verification.reject', 'verification.viewSelfie']);
    expect(entries[0]).toMatchObject({ staff: { id: admin.id }, member: { id: member.id } });
  });

  test('a list holds no legal name or birth date, and reading them is logged once a sitting', async () => {
    const params = await submit(await newcomer());
    expect(JSON.stringify(await admin.call(staff.verifications))).not.toMatch(/Thompson|1953/);
    const reads = async () =>
      (await admin.call(staffRoutes.auditLog)).items.filter(({ recordId }) => recordId === params.id);
    expect(await reads()).toEqual([]);

    const colleague = await server.addAdmin();
    for (const reader of [admin, admin, colleague])
      expect(await reader.call(staff.verification, { params })).toMatchObject(body);
    const action = 'verification.viewDetails';
    expect(await reads()).toMatchObject([colleague, admin].map(({ id }) => ({ action, staff: { id } })));
  });

  test('a check whose images are lost cannot be approved, only rejected', async () => {
    const member = await newcomer();
    const params = await submit(member);
    await server.ctx.media.delete(`identity/${member.id}/${params.id}/selfie`);
    expect(await admin.refusal(staff.approveVerification, { params })).toMatchObject({ code: 'images_unreadable' });
    expect(await reject(params)).toMatchObject({ status: 'rejected' });
  });

  test('staff cannot review or unlock themselves', async () => {
    const colleague = await server.addAdmin();
    const params = await submit(colleague);
    expect(await colleague.refusal(staff.approveVerification, { params })).toMatchObject({ status: 403 });
    expect(await colleague.refusal(staff.unlockVerification, { params: colleague })).toMatchObject({ status: 403 });
    expect(await admin.call(staff.approveVerification, { params })).toMatchObject({ status: 'verified' });
  });

  test('of two staff deciding at once, one wins and the other is told the outcome', async () => {
    const colleague = await server.addAdmin();
    const member = await newcomer();
    const params = await submit(member);
    const responses = await Promise.all([
      admin.send(staff.approveVerification, { params }),
      colleague.send(staff.rejectVerification, { params, body: { reason: 'Expired' } }),
    ]);
    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
    const { status } = await member.call(routes.mine);
    expect(status).toBe(responses[0].ok ? 'verified' : 'rejected');
    expect(await responses.find((response) => !response.ok)!.json()).toMatchObject({ details: { status } });
  });

  test('a double tap makes one submission and leaves one pair of images', async () => {
    const member = await newcomer();
    const responses = await Promise.all([1, 2].map(() => member.send(routes.submit, { body, files })));
    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
    expect(storedFiles(member)).toHaveLength(2);
  });

  test('a decision stands when the store fails, and the job destroys the images later', async () => {
    const member = await newcomer();
    const params = await submit(member);
    vi.spyOn(server.ctx.log, 'error').mockImplementation(() => {});
    vi.spyOn(server.ctx.media, 'deleteAll').mockRejectedValueOnce(new Error('The store is down'));
    await admin.call(staff.approveVerification, { params });
    expect(storedFiles(member)).toHaveLength(2);

    await destroyDueImages(server.ctx);
    expect(storedFiles(member)).toEqual([]);
  });

  test('an upload that is overtaken by a deletion request leaves no file', async () => {
    const member = await newcomer();
    const put = server.ctx.media.put.bind(server.ctx.media);
    vi.spyOn(server.ctx.media, 'put').mockImplementationOnce(async (...file) => {
      await member.update({ deletionRequestedAt: server.clock.now() });
      await put(...file);
    });
    expect(await member.refusal(routes.submit, { body, files })).toMatchObject({ status: 401 });
    expect(storedFiles(member)).toEqual([]);
  });

  test('destroying the images of a waiting check takes it out of the queue', async () => {
    const member = await newcomer();
    const params = await submit(member);
    await transact(server.ctx, (work) => destroyIdentityImages(work, member.id));
    expect(storedFiles(member)).toEqual([]);
    expect(await admin.refusal(staff.verification, { params })).toMatchObject({ status: 404 });
  });

  test('the queue pages oldest first', async () => {
    const all = await admin.call(staff.verifications);
    const first = await admin.call(staff.verifications, { query: { limit: 1 } });
    const rest = await admin.call(staff.verifications, { query: { cursor: first.nextCursor! } });
    const times = all.items.map((item) => item.submittedAt);
    expect(times).toEqual([...times].sort());
    expect([...first.items, ...rest.items]).toEqual(all.items);
  });

  test('images stranded by a crash are swept, and those of a waiting check are not', async () => {
    const [crashed, waiting] = [await newcomer(), await newcomer()];
    await submit(waiting);
    await storeImages(server.ctx, { id: crypto.randomUUID(), userId: crashed.id }, files);
    await destroyDueImages(server.ctx);
    expect(storedFiles(crashed)).toHaveLength(2);

    server.clock.advance(11 * 60_000);
    await destroyDueImages(server.ctx);
    expect(storedFiles(crashed)).toEqual([]);
    expect(storedFiles(waiting)).toHaveLength(2);
  });
});
